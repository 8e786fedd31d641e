import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bari: CityDefinition = {
  placeId: '3182351',
  terrain: ['coast'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter', 'ferry'],
  landmarks: {
    sanNicola: {
      lat: 41.13,
      lon: 16.87,
      name: {
        en: 'Basilica of St Nicholas',
        it: 'Basilica di San Nicola',
        es: 'Basílica de San Nicolás',
        fr: 'Basilique Saint-Nicolas',
        de: 'Basilika San Nicola',
        pt: 'Basílica de São Nicolau',
      },
    },
    petruzzelli: {lat: 41.124, lon: 16.873, name: {en: 'Teatro Petruzzelli'}},
  },
  neighborhoods: [
    {name: 'Bari Vecchia', lat: 41.129, lon: 16.869, character: 'oldTown'},
    {name: 'Murat', lat: 41.122, lon: 16.869, character: 'nightlife'},
    {name: 'Madonnella', lat: 41.12, lon: 16.883, character: 'waterfront'},
  ],
};

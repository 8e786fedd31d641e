import type {CityDefinition} from '@veduta/atlas/listedCity';

export const padua: CityDefinition = {
  placeId: '3171728',
  terrain: ['river'],
  houseKits: ['mediterranean'],
  streetLife: ['bicycle', 'blueTram'],
  landmarks: {
    stAnthonyBasilica: {
      lat: 45.401,
      lon: 11.881,
      name: {
        en: 'Basilica of St Anthony',
        it: 'Basilica di Sant’Antonio',
        es: 'Basílica de San Antonio',
        fr: 'Basilique Saint-Antoine',
        de: 'Basilika des heiligen Antonius',
        pt: 'Basílica de Santo Antônio',
      },
    },
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 45.407, lon: 11.875, character: 'oldTown'},
    {name: 'Portello', lat: 45.41, lon: 11.892, character: 'nightlife'},
    {name: 'Città Giardino', lat: 45.396, lon: 11.87, character: 'leafy'},
  ],
};

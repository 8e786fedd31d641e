import type {CityDefinition} from '@veduta/atlas/listedCity';

export const galway: CityDefinition = {
  placeId: '2964180',
  terrain: ['coast', 'river'],
  houseKits: ['british'],
  streetLife: ['sailboat'],
  landmarks: {
    cathedral: {
      lat: 53.275,
      lon: -9.058,
      name: {en: 'Galway Cathedral', es: 'Catedral de Galway', pt: 'Catedral de Galway', fr: 'Cathédrale de Galway', de: 'Kathedrale von Galway', it: 'Cattedrale di Galway'},
    },
  },
  neighborhoods: [
    {name: 'Latin Quarter', lat: 53.271, lon: -9.054, character: 'oldTown'},
    {name: 'Claddagh', lat: 53.268, lon: -9.058, character: 'waterfront'},
    {name: 'West End', lat: 53.27, lon: -9.06, character: 'nightlife'},
    {name: 'Salthill', lat: 53.261, lon: -9.08, character: 'waterfront'},
  ],
};

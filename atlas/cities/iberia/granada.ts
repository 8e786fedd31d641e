import type {CityDefinition} from '@veduta/atlas/listedCity';

export const granada: CityDefinition = {
  placeId: '2517117',
  terrain: ['mountains'],
  houseKits: ['whitewashed', 'mediterranean'],
  landmarks: {
    alhambra: {lat: 37.177, lon: -3.59, name: {en: 'Alhambra'}},
    cathedral: {
      lat: 37.176,
      lon: -3.599,
      name: {en: 'Granada Cathedral', es: 'Catedral de Granada', pt: 'Catedral de Granada', fr: 'Cathédrale de Grenade', de: 'Kathedrale von Granada', it: 'Cattedrale di Granada'},
    },
  },
  neighborhoods: [
    {name: 'Centro', lat: 37.176, lon: -3.599, character: 'oldTown'},
    {name: 'Albaicín', lat: 37.182, lon: -3.593, character: 'oldTown'},
    {name: 'Realejo', lat: 37.172, lon: -3.594, character: 'nightlife'},
  ],
};

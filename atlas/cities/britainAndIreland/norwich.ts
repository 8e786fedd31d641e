import type {CityDefinition} from '@veduta/atlas/listedCity';

export const norwich: CityDefinition = {
  placeId: '2641181',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    cathedral: {
      lat: 52.632,
      lon: 1.301,
      name: {en: 'Norwich Cathedral', es: 'Catedral de Norwich', pt: 'Catedral de Norwich', fr: 'Cathédrale de Norwich', de: 'Kathedrale von Norwich', it: 'Cattedrale di Norwich'},
    },
    castle: {lat: 52.629, lon: 1.296, name: {en: 'Norwich Castle', es: 'Castillo de Norwich', fr: 'Château de Norwich', it: 'Castello di Norwich', pt: 'Castelo de Norwich'}},
  },
  neighborhoods: [
    {name: 'The Lanes', lat: 52.63, lon: 1.292, character: 'oldTown'},
    {name: 'Riverside', lat: 52.624, lon: 1.306, character: 'waterfront'},
    {name: 'Golden Triangle', lat: 52.624, lon: 1.275, character: 'leafy'},
  ],
};

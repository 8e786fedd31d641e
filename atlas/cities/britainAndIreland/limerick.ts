import type {CityDefinition} from '@veduta/atlas/listedCity';

export const limerick: CityDefinition = {
  placeId: '2962943',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    kingJohnsCastle: {
      lat: 52.67,
      lon: -8.626,
      name: {en: 'King John’s Castle', es: 'Castillo del Rey Juan', fr: 'Château du roi Jean', it: 'Castello di Re Giovanni', pt: 'Castelo do Rei João'},
    },
  },
  neighborhoods: [
    {name: 'Newtown Pery', lat: 52.661, lon: -8.629, character: 'oldTown'},
    {name: 'King’s Island', lat: 52.67, lon: -8.623, character: 'waterfront'},
  ],
};

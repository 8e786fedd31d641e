import type {CityDefinition} from '@veduta/atlas/listedCity';

export const murcia: CityDefinition = {
  placeId: '2513416',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean', 'ensanche'],
  landmarks: {
    cathedral: {
      lat: 37.984,
      lon: -1.129,
      name: {en: 'Murcia Cathedral', es: 'Catedral de Murcia', fr: 'Cathédrale de Murcie', de: 'Kathedrale von Murcia', it: 'Cattedrale di Murcia', pt: 'Catedral de Múrcia'},
    },
  },
  neighborhoods: [
    {name: 'Centro', lat: 37.985, lon: -1.129, character: 'oldTown'},
    {name: 'El Carmen', lat: 37.978, lon: -1.131, character: 'waterfront'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const burgos: CityDefinition = {
  placeId: '3127461',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean', 'ensanche'],
  landmarks: {
    cathedral: {
      lat: 42.341,
      lon: -3.704,
      name: {en: 'Burgos Cathedral', es: 'Catedral de Burgos', pt: 'Catedral de Burgos', fr: 'Cathédrale de Burgos', de: 'Kathedrale von Burgos', it: 'Cattedrale di Burgos'},
    },
  },
};

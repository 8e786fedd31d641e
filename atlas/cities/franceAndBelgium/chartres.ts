import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chartres: CityDefinition = {
  placeId: '3026467',
  terrain: ['river'],
  houseKits: ['haussmann'],
  landmarks: {
    cathedral: {
      lat: 48.448,
      lon: 1.488,
      name: {
        en: 'Chartres Cathedral',
        fr: 'Cathédrale de Chartres',
        de: 'Kathedrale von Chartres',
        es: 'Catedral de Chartres',
        pt: 'Catedral de Chartres',
        it: 'Cattedrale di Chartres',
      },
    },
  },
};

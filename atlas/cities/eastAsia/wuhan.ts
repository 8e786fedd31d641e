import type {CityDefinition} from '@veduta/atlas/listedCity';

export const wuhan: CityDefinition = {
  placeId: '1791247',
  terrain: ['river', 'lake'],
  houseKits: ['chinese', 'highRise'],
  landmarks: {
    yellowCraneTower: {
      lat: 30.547,
      lon: 114.297,
      name: {
        en: 'Yellow Crane Tower',
        es: 'Torre de la Grulla Amarilla',
        fr: 'Tour de la Grue jaune',
        de: 'Turm des Gelben Kranichs',
        it: 'Torre della Gru Gialla',
        pt: 'Torre do Grou Amarelo',
      },
    },
  },
};

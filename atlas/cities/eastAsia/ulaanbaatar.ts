import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ulaanbaatar: CityDefinition = {
  placeId: '2028462',
  terrain: ['hills'],
  houseKits: ['easternEuropean', 'highRise'],
  landmarks: {
    genghisKhanStatue: {
      lat: 47.808,
      lon: 107.53,
      name: {
        en: 'Genghis Khan Statue',
        es: 'Estatua de Gengis Kan',
        fr: 'Statue de Gengis Khan',
        de: 'Dschingis-Khan-Statue',
        it: 'Statua di Gengis Khan',
        pt: 'Estátua de Gengis Khan',
      },
    },
    gandanMonastery: {
      lat: 47.923,
      lon: 106.895,
      name: {en: 'Gandan Monastery', es: 'Monasterio de Gandan', fr: 'Monastère de Gandan', de: 'Gandan-Kloster', it: 'Monastero di Gandan', pt: 'Mosteiro de Gandan'},
    },
  },
};

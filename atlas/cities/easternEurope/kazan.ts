import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kazan: CityDefinition = {
  placeId: '551487',
  terrain: ['river'],
  houseKits: ['easternEuropean'],
  landmarks: {
    kulSharifMosque: {
      lat: 55.798,
      lon: 49.105,
      name: {en: 'Kul Sharif Mosque', es: 'Mezquita Kul Sharif', fr: 'Mosquée Qolsharif', de: 'Kul-Scharif-Moschee', it: 'Moschea Kul Sharif', pt: 'Mesquita Kul Sharif'},
    },
    soyembikaTower: {
      lat: 55.801,
      lon: 49.105,
      name: {en: 'Söyembikä Tower', es: 'Torre Söyembikä', it: 'Torre Söyembikä', pt: 'Torre Söyembikä', fr: 'Tour Söyembikä', de: 'Sujumbike-Turm'},
    },
  },
};

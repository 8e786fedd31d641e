import type {CityDefinition} from '@veduta/atlas/listedCity';

export const phnomPenh: CityDefinition = {
  placeId: '1821306',
  terrain: ['river'],
  houseKits: ['southeastAsian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    royalPalace: {lat: 11.564, lon: 104.931, name: {en: 'Royal Palace', es: 'Palacio Real', fr: 'Palais royal', de: 'Königspalast', it: 'Palazzo Reale', pt: 'Palácio Real'}},
    independenceMonument: {
      lat: 11.556,
      lon: 104.928,
      name: {
        en: 'Independence Monument',
        es: 'Monumento a la Independencia',
        fr: 'Monument de l’Indépendance',
        de: 'Unabhängigkeitsdenkmal',
        it: 'Monumento all’Indipendenza',
        pt: 'Monumento da Independência',
      },
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const muscat: CityDefinition = {
  placeId: '287286',
  terrain: ['coast', 'mountains'],
  houseKits: ['arabian', 'whitewashed'],
  streetLife: ['dhow'],
  landmarks: {
    sultanQaboosMosque: {
      lat: 23.584,
      lon: 58.389,
      name: {
        en: 'Sultan Qaboos Grand Mosque',
        es: 'Mezquita del Sultán Qabus',
        fr: 'Mosquée du sultan Qabous',
        de: 'Sultan-Qabus-Moschee',
        it: 'Moschea del Sultano Qabus',
        pt: 'Mesquita do Sultão Qaboos',
      },
    },
    alAlamPalace: {
      lat: 23.616,
      lon: 58.595,
      name: {en: 'Al Alam Palace', es: 'Palacio Al Alam', fr: 'Palais Al Alam', de: 'Al-Alam-Palast', it: 'Palazzo Al Alam', pt: 'Palácio Al Alam'},
    },
  },
};

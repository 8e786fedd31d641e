import type {CityDefinition} from '@veduta/atlas/listedCity';

export const abuDhabi: CityDefinition = {
  placeId: '292968',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['arabian', 'highRise'],
  streetLife: ['dhow'],
  landmarks: {
    sheikhZayedMosque: {
      lat: 24.413,
      lon: 54.475,
      name: {
        en: 'Sheikh Zayed Grand Mosque',
        es: 'Mezquita Sheikh Zayed',
        fr: 'Mosquée Cheikh Zayed',
        de: 'Scheich-Zayid-Moschee',
        it: 'Moschea dello Sceicco Zayed',
        pt: 'Mesquita Sheikh Zayed',
      },
    },
    aldarHeadquarters: {
      lat: 24.441,
      lon: 54.575,
      name: {en: 'Aldar Headquarters', es: 'Sede de Aldar', fr: 'Siège d’Aldar', de: 'Aldar-Hauptsitz', it: 'Sede di Aldar', pt: 'Sede da Aldar'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kamakura: CityDefinition = {
  placeId: '1860672',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['japanese'],
  streetLife: ['greenTram'],
  landmarks: {
    greatBuddha: {lat: 35.317, lon: 139.536, name: {en: 'Great Buddha', es: 'Gran Buda', fr: 'Grand Bouddha', de: 'Großer Buddha', it: 'Grande Buddha', pt: 'Grande Buda'}},
  },
};

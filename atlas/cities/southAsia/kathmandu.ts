import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kathmandu: CityDefinition = {
  placeId: '1283240',
  terrain: ['mountains'],
  houseKits: ['himalayan'],
  streetLife: ['scooter', 'minibus'],
  landmarks: {
    boudhanath: {lat: 27.721, lon: 85.362, name: {en: 'Boudhanath', fr: 'Bodnath', de: 'Bodnath'}},
    durbarSquare: {lat: 27.704, lon: 85.307, name: {en: 'Durbar Square', es: 'Plaza Durbar', fr: 'Place du Darbâr', de: 'Durbar-Platz', it: 'Piazza Durbar', pt: 'Praça Durbar'}},
  },
};

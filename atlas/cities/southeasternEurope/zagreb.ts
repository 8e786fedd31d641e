import type {CityDefinition} from '@veduta/atlas/listedCity';

export const zagreb: CityDefinition = {
  placeId: '3186886',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean', 'gruenderzeit'],
  streetLife: ['blueTram'],
  landmarks: {
    stMarksChurch: {
      lat: 45.816,
      lon: 15.974,
      name: {en: 'St Mark’s Church', es: 'Iglesia de San Marcos', fr: 'Église Saint-Marc', de: 'Markuskirche', it: 'Chiesa di San Marco', pt: 'Igreja de São Marcos'},
    },
    cathedral: {
      lat: 45.814,
      lon: 15.98,
      name: {en: 'Zagreb Cathedral', es: 'Catedral de Zagreb', pt: 'Catedral de Zagreb', fr: 'Cathédrale de Zagreb', de: 'Kathedrale von Zagreb', it: 'Cattedrale di Zagabria'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cambridge: CityDefinition = {
  placeId: '2653941',
  terrain: ['river'],
  houseKits: ['british'],
  streetLife: ['bicycle'],
  landmarks: {
    kingsCollegeChapel: {
      lat: 52.205,
      lon: 0.117,
      name: {en: 'King’s College Chapel', es: 'Capilla del King’s College', fr: 'Chapelle du King’s College', it: 'Cappella del King’s College', pt: 'Capela do King’s College'},
    },
    bridgeOfSighs: {
      lat: 52.208,
      lon: 0.116,
      name: {en: 'Bridge of Sighs', es: 'Puente de los Suspiros', fr: 'Pont des Soupirs', de: 'Seufzerbrücke', it: 'Ponte dei Sospiri', pt: 'Ponte dos Suspiros'},
    },
  },
  neighborhoods: [
    {name: 'City Centre', lat: 52.205, lon: 0.119, character: 'oldTown'},
    {name: 'Newnham', lat: 52.197, lon: 0.107, character: 'leafy'},
    {name: 'Mill Road', lat: 52.199, lon: 0.14, character: 'nightlife'},
    {name: 'Chesterton', lat: 52.217, lon: 0.143, character: 'waterfront'},
  ],
};

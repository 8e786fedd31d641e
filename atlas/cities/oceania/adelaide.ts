import type {CityDefinition} from '@veduta/atlas/listedCity';

export const adelaide: CityDefinition = {
  placeId: '2078025',
  terrain: ['river', 'hills'],
  houseKits: ['australian', 'highRise'],
  streetLife: ['redTram'],
  landmarks: {
    stPetersCathedral: {
      lat: -34.913,
      lon: 138.598,
      name: {en: 'St Peter’s Cathedral', es: 'Catedral de San Pedro', fr: 'Cathédrale Saint-Pierre', it: 'Cattedrale di San Pietro', pt: 'Catedral de São Pedro'},
    },
    oval: {lat: -34.916, lon: 138.596, name: {en: 'Adelaide Oval'}},
  },
  neighborhoods: [
    {name: 'Adelaide CBD', lat: -34.926, lon: 138.6, character: 'towers'},
    {name: 'East End', lat: -34.922, lon: 138.609, character: 'nightlife'},
    {name: 'North Adelaide', lat: -34.907, lon: 138.594, character: 'leafy'},
  ],
};

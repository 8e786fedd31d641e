import type {CityDefinition} from '@veduta/atlas/listedCity';

export const brasilia: CityDefinition = {
  placeId: '3469058',
  terrain: ['lake'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    nationalCongress: {
      lat: -15.8,
      lon: -47.864,
      name: {en: 'National Congress', pt: 'Congresso Nacional', es: 'Congreso Nacional', fr: 'Congrès national', de: 'Nationalkongress'},
    },
    cathedral: {lat: -15.798, lon: -47.876, name: {en: 'Cathedral of Brasília', pt: 'Catedral de Brasília', es: 'Catedral de Brasilia', fr: 'Cathédrale de Brasilia'}},
    alvoradaPalace: {lat: -15.793, lon: -47.822, name: {en: 'Alvorada Palace', pt: 'Palácio da Alvorada', es: 'Palacio de la Alvorada'}},
  },
  neighborhoods: [
    {name: 'Asa Sul', lat: -15.815, lon: -47.905, character: 'leafy'},
    {name: 'Asa Norte', lat: -15.763, lon: -47.881, character: 'leafy'},
    {name: 'Lago Sul', lat: -15.84, lon: -47.87, character: 'waterfront'},
    {name: 'Lago Norte', lat: -15.735, lon: -47.858, character: 'waterfront'},
    {name: 'Sudoeste', lat: -15.797, lon: -47.925, character: 'leafy'},
  ],
};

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
};

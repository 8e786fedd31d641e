import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pisa: CityDefinition = {
  placeId: '3170647',
  terrain: ['river'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter', 'bicycle'],
  landmarks: {
    leaningTower: {
      lat: 43.723,
      lon: 10.397,
      name: {en: 'Leaning Tower of Pisa', es: 'Torre de Pisa', pt: 'Torre de Pisa', fr: 'Tour de Pise', de: 'Schiefer Turm von Pisa', it: 'Torre di Pisa'},
    },
    cathedral: {
      lat: 43.723,
      lon: 10.396,
      name: {en: 'Pisa Cathedral', es: 'Catedral de Pisa', pt: 'Catedral de Pisa', fr: 'Cathédrale de Pise', de: 'Dom zu Pisa', it: 'Duomo di Pisa'},
    },
    baptistery: {
      lat: 43.723,
      lon: 10.394,
      name: {en: 'Pisa Baptistery', it: 'Battistero di Pisa', es: 'Baptisterio de Pisa', fr: 'Baptistère de Pise', de: 'Baptisterium von Pisa', pt: 'Batistério de Pisa'},
    },
  },
  neighborhoods: [
    {name: 'Santa Maria', lat: 43.72, lon: 10.397, character: 'oldTown'},
    {name: 'San Martino', lat: 43.712, lon: 10.404, character: 'waterfront'},
  ],
};

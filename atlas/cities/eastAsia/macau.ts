import type {CityDefinition} from '@veduta/atlas/listedCity';

export const macau: CityDefinition = {
  placeId: '1821274',
  terrain: ['coast', 'hills'],
  houseKits: ['mediterranean', 'highRise'],
  streetLife: ['ferry', 'scooter'],
  landmarks: {
    ruinsOfStPauls: {
      lat: 22.198,
      lon: 113.541,
      name: {en: 'Ruins of St Paul’s', es: 'Ruinas de San Pablo', fr: 'Ruines de Saint-Paul', de: 'Ruine der Pauluskirche', it: 'Rovine di San Paolo', pt: 'Ruínas de São Paulo'},
    },
    grandLisboa: {lat: 22.191, lon: 113.543, name: {en: 'Grand Lisboa'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const suzhou: CityDefinition = {
  placeId: '1886760',
  terrain: ['lake'],
  hasCanals: true,
  houseKits: ['chinese', 'highRise'],
  streetLife: ['tourBoat'],
  landmarks: {
    gateOfTheOrient: {
      lat: 31.319,
      lon: 120.675,
      name: {en: 'Gate of the Orient', es: 'Puerta de Oriente', fr: 'Porte de l’Orient', de: 'Tor des Ostens', it: 'Porta d’Oriente', pt: 'Porta do Oriente'},
    },
    tigerHillPagoda: {
      lat: 31.338,
      lon: 120.576,
      name: {
        en: 'Tiger Hill Pagoda',
        es: 'Pagoda de la Colina del Tigre',
        fr: 'Pagode de la colline du Tigre',
        de: 'Tigerhügel-Pagode',
        it: 'Pagoda della Collina della Tigre',
        pt: 'Pagode da Colina do Tigre',
      },
    },
  },
};

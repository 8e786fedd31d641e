import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hue: CityDefinition = {
  placeId: '1580240',
  terrain: ['river'],
  houseKits: ['vietnamese'],
  streetLife: ['scooter', 'tourBoat'],
  landmarks: {
    meridianGate: {
      lat: 16.468,
      lon: 107.579,
      name: {en: 'Imperial City', es: 'Ciudad Imperial', fr: 'Cité impériale', de: 'Kaiserstadt', it: 'Città imperiale', pt: 'Cidade Imperial'},
    },
    thienMuPagoda: {
      lat: 16.453,
      lon: 107.545,
      name: {en: 'Thien Mu Pagoda', es: 'Pagoda Thien Mu', it: 'Pagoda Thien Mu', fr: 'Pagode Thien Mu', pt: 'Pagode Thien Mu', de: 'Thien-Mu-Pagode'},
    },
  },
};

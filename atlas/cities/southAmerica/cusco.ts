import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cusco: CityDefinition = {
  placeId: '3941584',
  terrain: ['mountains'],
  houseKits: ['andean'],
  landmarks: {
    cathedral: {lat: -13.516, lon: -71.978, name: {en: 'Cusco Cathedral', es: 'Catedral del Cusco'}},
    qorikancha: {lat: -13.52, lon: -71.975, name: {en: 'Qorikancha'}},
  },
};

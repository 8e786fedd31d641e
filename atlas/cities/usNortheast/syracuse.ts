import type {CityDefinition} from '@veduta/atlas/listedCity';

export const syracuse: CityDefinition = {
  placeId: '5140405',
  terrain: ['hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    niagaraMohawkBuilding: {lat: 43.051, lon: -76.156, name: {en: 'Niagara Mohawk Building'}},
  },
};

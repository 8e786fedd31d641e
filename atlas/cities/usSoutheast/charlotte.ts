import type {CityDefinition} from '@veduta/atlas/listedCity';

export const charlotte: CityDefinition = {
  placeId: '4460243',
  terrain: [],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    corporateCenter: {lat: 35.227, lon: -80.842, name: {en: 'Bank of America Corporate Center'}},
    southTryonTower: {lat: 35.224, lon: -80.849, name: {en: '550 South Tryon'}},
  },
  neighborhoods: [
    {name: 'Uptown', lat: 35.227, lon: -80.843, character: 'towers'},
    {name: 'South End', lat: 35.212, lon: -80.859, character: 'nightlife'},
    {name: 'Myers Park', lat: 35.192, lon: -80.833, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const orlando: CityDefinition = {
  placeId: '4167147',
  terrain: ['lake'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    spaceshipEarth: {lat: 28.375, lon: -81.549, name: {en: 'Spaceship Earth'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 28.541, lon: -81.379, character: 'towers'},
    {name: 'Thornton Park', lat: 28.542, lon: -81.368, character: 'leafy'},
    {name: 'Ivanhoe Village', lat: 28.563, lon: -81.373, character: 'waterfront'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const oakland: CityDefinition = {
  placeId: '5378538',
  terrain: ['coast', 'lake', 'hills'],
  houseKits: ['victorian', 'highRise'],
  streetLife: ['ferry'],
  landmarks: {
    tribuneTower: {lat: 37.803, lon: -122.271, name: {en: 'Tribune Tower'}},
    portCranes: {lat: 37.798, lon: -122.315, name: {en: 'Port of Oakland Cranes'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 37.804, lon: -122.271, character: 'towers'},
    {name: 'Jack London Square', lat: 37.795, lon: -122.277, character: 'waterfront'},
    {name: 'Rockridge', lat: 37.844, lon: -122.252, character: 'leafy'},
  ],
};

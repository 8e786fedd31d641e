import type {CityDefinition} from '@veduta/atlas/listedCity';

export const miami: CityDefinition = {
  placeId: '4164138',
  name: {en: 'Miami'},
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['caribbean', 'highRise'],
  streetLife: ['classicCar', 'sailboat'],
  landmarks: {
    oceanDrive: {lat: 25.78, lon: -80.131, name: {en: 'Ocean Drive'}},
    freedomTower: {lat: 25.78, lon: -80.19, name: {en: 'Freedom Tower', es: 'Torre de la Libertad', pt: 'Torre da Liberdade'}},
    miamiTower: {lat: 25.772, lon: -80.191, name: {en: 'Miami Tower'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 25.775, lon: -80.19, character: 'towers'},
    {name: 'Brickell', lat: 25.761, lon: -80.193, character: 'towers'},
    {name: 'Wynwood', lat: 25.801, lon: -80.199, character: 'nightlife'},
    {name: 'Little Havana', lat: 25.768, lon: -80.218, character: 'oldTown'},
    {name: 'Coconut Grove', lat: 25.728, lon: -80.242, character: 'leafy'},
    {name: 'Design District', lat: 25.813, lon: -80.192, character: 'nightlife'},
    {name: 'Edgewater', lat: 25.8, lon: -80.188, character: 'waterfront'},
    {name: 'Little Haiti', lat: 25.83, lon: -80.195, character: 'oldTown'},
    {name: 'Morningside', lat: 25.826, lon: -80.182, character: 'leafy'},
    {name: 'Overtown', lat: 25.786, lon: -80.201, character: 'oldTown'},
  ],
};

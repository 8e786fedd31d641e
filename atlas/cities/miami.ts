import type {ListedCity} from '@veduta/atlas/listedCity';

export const miami: ListedCity = {
  id: 'miami',
  placeId: '4164138',
  name: {en: 'Miami'},
  country: 'US',
  terrain: {coast: true, river: false, lake: false, relief: 'flat'},
  hasBeach: true,
  houseKits: ['caribbean', 'highRise'],
  streetLife: ['classicCar', 'sailboat'],
  landmarks: [
    {id: 'miami/oceanDrive', name: {en: 'Ocean Drive'}},
    {id: 'miami/freedomTower', name: {en: 'Freedom Tower', es: 'Torre de la Libertad', pt: 'Torre da Liberdade'}},
    {id: 'miami/miamiTower', name: {en: 'Miami Tower'}},
  ],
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

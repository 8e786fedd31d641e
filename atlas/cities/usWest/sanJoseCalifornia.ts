import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanJoseCalifornia: CityDefinition = {
  placeId: '5392171',
  terrain: ['hills'],
  houseKits: ['southwestern', 'highRise'],
  landmarks: {
    winchesterHouse: {lat: 37.318, lon: -121.951, name: {en: 'Winchester Mystery House', es: 'Mansión Winchester'}},
    lickObservatory: {lat: 37.341, lon: -121.643, name: {en: 'Lick Observatory', es: 'Observatorio Lick'}},
    cityHall: {lat: 37.338, lon: -121.885, name: {en: 'San José City Hall'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 37.335, lon: -121.89, character: 'towers'},
    {name: 'Japantown', lat: 37.349, lon: -121.894, character: 'oldTown'},
    {name: 'Willow Glen', lat: 37.305, lon: -121.897, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const indianapolis: CityDefinition = {
  placeId: '4259418',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    soldiersAndSailorsMonument: {lat: 39.768, lon: -86.158, name: {en: 'Soldiers’ and Sailors’ Monument', es: 'Monumento a los Soldados y Marineros'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 39.768, lon: -86.158, character: 'towers'},
    {name: 'Fountain Square', lat: 39.752, lon: -86.14, character: 'nightlife'},
    {name: 'Irvington', lat: 39.77, lon: -86.072, character: 'leafy'},
  ],
};

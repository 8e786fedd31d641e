import type {CityDefinition} from '@veduta/atlas/listedCity';

export const honolulu: CityDefinition = {
  placeId: '5856195',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['caribbean', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    diamondHead: {lat: 21.262, lon: -157.806, name: {en: 'Diamond Head'}},
    alohaTower: {lat: 21.307, lon: -157.866, name: {en: 'Aloha Tower'}},
    iolaniPalace: {lat: 21.307, lon: -157.859, name: {en: 'ʻIolani Palace', es: 'Palacio ʻIolani'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 21.308, lon: -157.861, character: 'towers'},
    {name: 'Waikīkī', lat: 21.279, lon: -157.829, character: 'waterfront'},
    {name: 'Chinatown', lat: 21.313, lon: -157.863, character: 'oldTown'},
    {name: 'Mānoa', lat: 21.312, lon: -157.81, character: 'leafy'},
  ],
};

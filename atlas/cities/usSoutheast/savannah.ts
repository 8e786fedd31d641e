import type {CityDefinition} from '@veduta/atlas/listedCity';

export const savannah: CityDefinition = {
  placeId: '4221552',
  terrain: ['river'],
  houseKits: ['victorian'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    forsythFountain: {lat: 32.069, lon: -81.096, name: {en: 'Forsyth Park Fountain'}},
    cathedral: {lat: 32.073, lon: -81.091, name: {en: 'Cathedral of St. John the Baptist'}},
  },
  neighborhoods: [
    {name: 'Historic District', lat: 32.076, lon: -81.093, character: 'oldTown'},
    {name: 'Starland', lat: 32.055, lon: -81.1, character: 'nightlife'},
    {name: 'Ardsley Park', lat: 32.043, lon: -81.098, character: 'leafy'},
  ],
};

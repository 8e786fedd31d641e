import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rotterdam: CityDefinition = {
  placeId: '2747891',
  terrain: ['river'],
  houseKits: ['lowCountries', 'highRise'],
  streetLife: ['bicycle', 'tourBoat'],
  landmarks: {
    erasmusBridge: {lat: 51.909, lon: 4.487, name: {en: 'Erasmus Bridge', es: 'Puente Erasmo', fr: 'Pont Érasme', de: 'Erasmusbrücke', it: 'Ponte Erasmo', pt: 'Ponte Erasmo'}},
    cubeHouses: {lat: 51.92, lon: 4.49, name: {en: 'Cube Houses', es: 'Casas Cubo', pt: 'Casas Cubo', fr: 'Maisons cubiques', de: 'Kubushäuser', it: 'Case cubiche'}},
    markthal: {lat: 51.92, lon: 4.487, name: {en: 'Markthal'}},
  },
  neighborhoods: [
    {name: 'Centrum', lat: 51.92, lon: 4.48, character: 'towers'},
    {name: 'Kop van Zuid', lat: 51.906, lon: 4.49, character: 'waterfront'},
    {name: 'Kralingen', lat: 51.926, lon: 4.512, character: 'leafy'},
  ],
};

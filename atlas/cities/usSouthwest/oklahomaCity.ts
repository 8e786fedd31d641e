import type {CityDefinition} from '@veduta/atlas/listedCity';

export const oklahomaCity: CityDefinition = {
  placeId: '4544349',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    stateCapitol: {lat: 35.492, lon: -97.503, name: {en: 'Oklahoma State Capitol', es: 'Capitolio de Oklahoma'}},
    devonTower: {lat: 35.467, lon: -97.518, name: {en: 'Devon Tower'}},
    nationalMemorial: {lat: 35.473, lon: -97.517, name: {en: 'Oklahoma City National Memorial'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 35.469, lon: -97.518, character: 'towers'},
    {name: 'Bricktown', lat: 35.466, lon: -97.509, character: 'nightlife'},
    {name: 'Heritage Hills', lat: 35.485, lon: -97.523, character: 'leafy'},
  ],
};

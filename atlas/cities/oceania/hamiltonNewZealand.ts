import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hamiltonNewZealand: CityDefinition = {
  placeId: '2190324',
  terrain: ['river'],
  houseKits: ['australian'],
  landmarks: {
    fairfieldBridge: {lat: -37.772, lon: 175.27, name: {en: 'Fairfield Bridge'}},
  },
  neighborhoods: [
    {name: 'Hamilton Central', lat: -37.787, lon: 175.28, character: 'nightlife'},
    {name: 'Hamilton East', lat: -37.792, lon: 175.297, character: 'leafy'},
  ],
};

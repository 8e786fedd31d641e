import type {CityDefinition} from '@veduta/atlas/listedCity';

export const liverpool: CityDefinition = {
  placeId: '2644210',
  terrain: ['coast', 'river'],
  houseKits: ['british'],
  streetLife: ['doubleDeckerBus', 'ferry'],
  landmarks: {
    royalLiverBuilding: {lat: 53.406, lon: -2.996, name: {en: 'Royal Liver Building'}},
  },
  neighborhoods: [
    {name: 'Pier Head', lat: 53.405, lon: -2.996, character: 'waterfront'},
    {name: 'Ropewalks', lat: 53.402, lon: -2.98, character: 'nightlife'},
    {name: 'Georgian Quarter', lat: 53.399, lon: -2.969, character: 'oldTown'},
    {name: 'Aigburth', lat: 53.368, lon: -2.93, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nottingham: CityDefinition = {
  placeId: '2641170',
  terrain: ['river'],
  houseKits: ['british'],
  streetLife: ['greenTram', 'doubleDeckerBus'],
  landmarks: {
    councilHouse: {lat: 52.954, lon: -1.148, name: {en: 'Nottingham Council House'}},
    wollatonHall: {lat: 52.948, lon: -1.21, name: {en: 'Wollaton Hall'}},
  },
  neighborhoods: [
    {name: 'Lace Market', lat: 52.952, lon: -1.143, character: 'oldTown'},
    {name: 'Hockley', lat: 52.954, lon: -1.141, character: 'nightlife'},
    {name: 'The Park', lat: 52.951, lon: -1.161, character: 'leafy'},
    {name: 'Wollaton', lat: 52.953, lon: -1.217, character: 'leafy'},
  ],
};

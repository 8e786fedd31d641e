import type {CityDefinition} from '@veduta/atlas/listedCity';

export const glasgow: CityDefinition = {
  placeId: '2648579',
  terrain: ['river', 'hills'],
  houseKits: ['scottish'],
  streetLife: ['doubleDeckerBus', 'blackTaxi'],
  landmarks: {
    armadillo: {lat: 55.859, lon: -4.288, name: {en: 'SEC Armadillo and Finnieston Crane'}},
    kelvingrove: {lat: 55.869, lon: -4.291, name: {en: 'Kelvingrove Art Gallery and Museum'}},
    university: {
      lat: 55.872,
      lon: -4.288,
      name: {
        en: 'University of Glasgow',
        es: 'Universidad de Glasgow',
        fr: 'Université de Glasgow',
        de: 'Universität Glasgow',
        it: 'Università di Glasgow',
        pt: 'Universidade de Glasgow',
      },
    },
  },
  neighborhoods: [
    {name: 'Merchant City', lat: 55.859, lon: -4.245, character: 'oldTown'},
    {name: 'Finnieston', lat: 55.864, lon: -4.282, character: 'nightlife'},
    {name: 'Hillhead', lat: 55.876, lon: -4.29, character: 'leafy'},
    {name: 'Shawlands', lat: 55.829, lon: -4.283, character: 'leafy'},
    {name: 'Pacific Quay', lat: 55.857, lon: -4.292, character: 'waterfront'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const edmonton: CityDefinition = {
  placeId: '5946768',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    muttartConservatory: {lat: 53.535, lon: -113.477, name: {en: 'Muttart Conservatory', fr: 'Jardin botanique Muttart'}},
    legislature: {lat: 53.534, lon: -113.507, name: {en: 'Alberta Legislature', fr: 'Assemblée législative de l’Alberta'}},
    walterdaleBridge: {lat: 53.529, lon: -113.502, name: {en: 'Walterdale Bridge', fr: 'Pont Walterdale'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 53.544, lon: -113.495, character: 'towers'},
    {name: 'Old Strathcona', lat: 53.519, lon: -113.497, character: 'nightlife'},
    {name: 'Glenora', lat: 53.545, lon: -113.555, character: 'leafy'},
  ],
};

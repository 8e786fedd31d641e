import type {CityDefinition} from '@veduta/atlas/listedCity';

export const quebecCity: CityDefinition = {
  placeId: '6325494',
  terrain: ['river', 'hills'],
  houseKits: ['scottish'],
  streetLife: ['ferry'],
  landmarks: {
    chateauFrontenac: {lat: 46.812, lon: -71.205, name: {en: 'Château Frontenac'}},
  },
  neighborhoods: [
    {name: 'Vieux-Québec', lat: 46.813, lon: -71.208, character: 'oldTown'},
    {name: 'Saint-Roch', lat: 46.815, lon: -71.225, character: 'nightlife'},
    {name: 'Montcalm', lat: 46.802, lon: -71.228, character: 'leafy'},
    {name: 'Sillery', lat: 46.775, lon: -71.258, character: 'leafy'},
  ],
};

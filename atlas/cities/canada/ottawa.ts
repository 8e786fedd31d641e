import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ottawa: CityDefinition = {
  placeId: '6094817',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['tourBoat', 'bicycle'],
  landmarks: {
    parliamentHill: {lat: 45.425, lon: -75.7, name: {en: 'Parliament Hill', fr: 'Colline du Parlement', es: 'Colina del Parlamento'}},
    chateauLaurier: {lat: 45.426, lon: -75.695, name: {en: 'Château Laurier'}},
    nationalGallery: {lat: 45.43, lon: -75.699, name: {en: 'National Gallery of Canada', fr: 'Musée des beaux-arts du Canada'}},
  },
  neighborhoods: [
    {name: 'Centretown', lat: 45.417, lon: -75.696, character: 'towers'},
    {name: 'ByWard Market', lat: 45.428, lon: -75.692, character: 'nightlife'},
    {name: 'The Glebe', lat: 45.402, lon: -75.688, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const detroit: CityDefinition = {
  placeId: '4990729',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    renaissanceCenter: {lat: 42.329, lon: -83.04, name: {en: 'Renaissance Center'}},
    michiganCentralStation: {lat: 42.329, lon: -83.078, name: {en: 'Michigan Central Station'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 42.332, lon: -83.047, character: 'towers'},
    {name: 'Midtown', lat: 42.351, lon: -83.062, character: 'nightlife'},
    {name: 'Corktown', lat: 42.331, lon: -83.068, character: 'oldTown'},
    {name: 'Indian Village', lat: 42.36, lon: -82.995, character: 'leafy'},
  ],
};

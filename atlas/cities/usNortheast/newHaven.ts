import type {CityDefinition} from '@veduta/atlas/listedCity';

export const newHaven: CityDefinition = {
  placeId: '4839366',
  terrain: ['coast'],
  houseKits: ['northAmerican'],
  landmarks: {
    harknessTower: {lat: 41.309, lon: -72.93, name: {en: 'Harkness Tower'}},
    beineckeLibrary: {lat: 41.312, lon: -72.927, name: {en: 'Beinecke Library'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 41.307, lon: -72.927, character: 'oldTown'},
    {name: 'East Rock', lat: 41.323, lon: -72.912, character: 'leafy'},
    {name: 'Long Wharf', lat: 41.293, lon: -72.918, character: 'waterfront'},
  ],
};

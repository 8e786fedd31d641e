import type {CityDefinition} from '@veduta/atlas/listedCity';

export const portlandOregon: CityDefinition = {
  placeId: '5746545',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['bicycle'],
  landmarks: {
    stJohnsBridge: {lat: 45.585, lon: -122.765, name: {en: 'St. Johns Bridge'}},
    mountHood: {lat: 45.374, lon: -121.696, name: {en: 'Mount Hood', es: 'Monte Hood', it: 'Monte Hood', pt: 'Monte Hood', fr: 'Mont Hood'}},
    portlandBuilding: {lat: 45.516, lon: -122.679, name: {en: 'Portland Building'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 45.519, lon: -122.679, character: 'towers'},
    {name: 'Pearl District', lat: 45.529, lon: -122.683, character: 'nightlife'},
    {name: 'Old Town', lat: 45.525, lon: -122.672, character: 'oldTown'},
    {name: 'Laurelhurst', lat: 45.527, lon: -122.624, character: 'leafy'},
  ],
};

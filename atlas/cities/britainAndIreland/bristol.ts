import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bristol: CityDefinition = {
  placeId: '2654675',
  terrain: ['river', 'hills'],
  houseKits: ['british'],
  landmarks: {
    cliftonSuspensionBridge: {
      lat: 51.455,
      lon: -2.628,
      name: {en: 'Clifton Suspension Bridge', es: 'Puente colgante de Clifton', fr: 'Pont suspendu de Clifton', it: 'Ponte sospeso di Clifton', pt: 'Ponte Pênsil de Clifton'},
    },
  },
  neighborhoods: [
    {name: 'Clifton', lat: 51.458, lon: -2.618, character: 'oldTown'},
    {name: 'Harbourside', lat: 51.449, lon: -2.603, character: 'waterfront'},
    {name: 'Stokes Croft', lat: 51.463, lon: -2.59, character: 'nightlife'},
    {name: 'Redland', lat: 51.472, lon: -2.602, character: 'leafy'},
  ],
};

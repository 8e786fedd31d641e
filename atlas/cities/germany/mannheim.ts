import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mannheim: CityDefinition = {
  placeId: '2873891',
  terrain: ['river'],
  houseKits: ['gruenderzeit'],
  landmarks: {
    waterTower: {
      lat: 49.484,
      lon: 8.476,
      name: {en: 'Mannheim Water Tower', de: 'Mannheimer Wasserturm', es: 'Torre del Agua', fr: 'Château d’eau de Mannheim', it: 'Torre dell’acqua', pt: 'Torre de Água'},
    },
  },
  neighborhoods: [
    {name: 'Quadrate', lat: 49.488, lon: 8.467, character: 'oldTown'},
    {name: 'Jungbusch', lat: 49.496, lon: 8.458, character: 'nightlife'},
    {name: 'Oststadt', lat: 49.483, lon: 8.484, character: 'leafy'},
    {name: 'Lindenhof', lat: 49.473, lon: 8.468, character: 'waterfront'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const verona: CityDefinition = {
  placeId: '3164527',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter'],
  landmarks: {
    arena: {
      lat: 45.439,
      lon: 10.994,
      name: {en: 'Verona Arena', it: 'Arena di Verona', es: 'Arena de Verona', pt: 'Arena de Verona', fr: 'Arènes de Vérone', de: 'Arena von Verona'},
    },
    castelvecchioBridge: {
      lat: 45.44,
      lon: 10.987,
      name: {en: 'Castelvecchio Bridge', it: 'Ponte Scaligero', de: 'Ponte Scaligero', es: 'Puente de Castelvecchio', fr: 'Pont Scaliger', pt: 'Ponte de Castelvecchio'},
    },
  },
  neighborhoods: [
    {name: 'Città Antica', lat: 45.443, lon: 10.998, character: 'oldTown'},
    {name: 'Veronetta', lat: 45.441, lon: 11.007, character: 'nightlife'},
    {name: 'Borgo Trento', lat: 45.45, lon: 10.987, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nimes: CityDefinition = {
  placeId: '2990363',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    maisonCarree: {lat: 43.838, lon: 4.356, name: {en: 'Maison Carrée'}},
    arena: {
      lat: 43.835,
      lon: 4.36,
      name: {en: 'Arena of Nîmes', fr: 'Arènes de Nîmes', de: 'Amphitheater von Nîmes', es: 'Anfiteatro de Nimes', it: 'Arena di Nîmes', pt: 'Arena de Nîmes'},
    },
  },
  neighborhoods: [
    {name: 'Écusson', lat: 43.838, lon: 4.359, character: 'oldTown'},
    {name: 'Jardins de la Fontaine', lat: 43.84, lon: 4.349, character: 'leafy'},
  ],
};

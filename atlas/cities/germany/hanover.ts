import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hanover: CityDefinition = {
  placeId: '2910831',
  terrain: ['river', 'lake'],
  houseKits: ['gruenderzeit'],
  streetLife: ['greenTram', 'bicycle'],
  landmarks: {
    newTownHall: {
      lat: 52.367,
      lon: 9.737,
      name: {en: 'New Town Hall', de: 'Neues Rathaus', es: 'Nuevo Ayuntamiento', fr: 'Nouvel hôtel de ville', it: 'Nuovo Municipio', pt: 'Nova Prefeitura'},
    },
  },
  neighborhoods: [
    {name: 'Mitte', lat: 52.374, lon: 9.738, character: 'oldTown'},
    {name: 'Linden', lat: 52.368, lon: 9.71, character: 'nightlife'},
    {name: 'List', lat: 52.392, lon: 9.753, character: 'leafy'},
    {name: 'Südstadt', lat: 52.358, lon: 9.754, character: 'waterfront'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bamberg: CityDefinition = {
  placeId: '2952984',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    oldTownHall: {
      lat: 49.892,
      lon: 10.887,
      name: {en: 'Old Town Hall', de: 'Altes Rathaus', es: 'Antiguo Ayuntamiento', fr: 'Ancien hôtel de ville', it: 'Vecchio Municipio', pt: 'Antiga Prefeitura'},
    },
  },
};

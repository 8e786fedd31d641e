import type {CityDefinition} from '@veduta/atlas/listedCity';

export const basel: CityDefinition = {
  placeId: '2661604',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  streetLife: ['greenTram'],
  landmarks: {
    minster: {
      lat: 47.556,
      lon: 7.592,
      name: {en: 'Basel Minster', de: 'Basler Münster', es: 'Catedral de Basilea', fr: 'Cathédrale de Bâle', it: 'Cattedrale di Basilea', pt: 'Catedral de Basileia'},
    },
    rocheTowers: {lat: 47.559, lon: 7.608, name: {en: 'Roche Towers', de: 'Roche-Türme', es: 'Torres Roche', pt: 'Torres Roche', fr: 'Tours Roche', it: 'Torri Roche'}},
    townHall: {
      lat: 47.558,
      lon: 7.588,
      name: {en: 'Basel Town Hall', de: 'Basler Rathaus', es: 'Ayuntamiento de Basilea', fr: 'Hôtel de ville de Bâle', it: 'Municipio di Basilea', pt: 'Prefeitura de Basileia'},
    },
  },
  neighborhoods: [
    {name: 'Grossbasel', lat: 47.557, lon: 7.589, character: 'oldTown'},
    {name: 'Kleinbasel', lat: 47.562, lon: 7.596, character: 'nightlife'},
    {name: 'St. Alban', lat: 47.553, lon: 7.603, character: 'waterfront'},
    {name: 'Bruderholz', lat: 47.533, lon: 7.593, character: 'leafy'},
  ],
};

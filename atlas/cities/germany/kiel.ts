import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kiel: CityDefinition = {
  placeId: '2891122',
  terrain: ['coast'],
  houseKits: ['nordic'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    townHall: {
      lat: 54.322,
      lon: 10.132,
      name: {en: 'Kiel Town Hall', de: 'Kieler Rathaus', es: 'Ayuntamiento de Kiel', fr: 'Hôtel de ville de Kiel', it: 'Municipio di Kiel', pt: 'Prefeitura de Kiel'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 54.323, lon: 10.14, character: 'waterfront'},
    {name: 'Düsternbrook', lat: 54.342, lon: 10.15, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const calais: CityDefinition = {
  placeId: '3029162',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['lowCountries'],
  streetLife: ['ferry'],
  landmarks: {
    townHall: {
      lat: 50.953,
      lon: 1.854,
      name: {en: 'Calais Town Hall', fr: 'Hôtel de ville de Calais', de: 'Rathaus von Calais', es: 'Ayuntamiento de Calais', it: 'Municipio di Calais', pt: 'Prefeitura de Calais'},
    },
  },
};

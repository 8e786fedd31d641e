import type {CityDefinition} from '@veduta/atlas/listedCity';

export const leuven: CityDefinition = {
  placeId: '2792482',
  terrain: [],
  houseKits: ['lowCountries'],
  streetLife: ['bicycle'],
  landmarks: {
    townHall: {
      lat: 50.879,
      lon: 4.701,
      name: {
        en: 'Leuven Town Hall',
        fr: 'Hôtel de ville de Louvain',
        de: 'Rathaus von Löwen',
        es: 'Ayuntamiento de Lovaina',
        it: 'Municipio di Lovanio',
        pt: 'Prefeitura de Lovaina',
      },
    },
  },
  neighborhoods: [
    {name: 'Grote Markt', lat: 50.879, lon: 4.701, character: 'oldTown'},
    {name: 'Groot Begijnhof', lat: 50.872, lon: 4.697, character: 'leafy'},
  ],
};

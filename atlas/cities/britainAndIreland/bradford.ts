import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bradford: CityDefinition = {
  placeId: '2654993',
  terrain: ['hills'],
  houseKits: ['british'],
  landmarks: {
    cityHall: {
      lat: 53.792,
      lon: -1.753,
      name: {
        en: 'Bradford City Hall',
        es: 'Ayuntamiento de Bradford',
        fr: 'Hôtel de ville de Bradford',
        de: 'Rathaus von Bradford',
        it: 'Municipio di Bradford',
        pt: 'Prefeitura de Bradford',
      },
    },
  },
  neighborhoods: [
    {name: 'City Centre', lat: 53.793, lon: -1.753, character: 'oldTown'},
    {name: 'Little Germany', lat: 53.795, lon: -1.745, character: 'oldTown'},
    {name: 'Heaton', lat: 53.817, lon: -1.783, character: 'leafy'},
  ],
};

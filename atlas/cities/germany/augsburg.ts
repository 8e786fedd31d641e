import type {CityDefinition} from '@veduta/atlas/listedCity';

export const augsburg: CityDefinition = {
  placeId: '2954172',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  landmarks: {
    townHall: {
      lat: 48.369,
      lon: 10.899,
      name: {
        en: 'Augsburg Town Hall and Perlach Tower',
        de: 'Augsburger Rathaus und Perlachturm',
        es: 'Ayuntamiento de Augsburgo',
        fr: 'Hôtel de ville d’Augsbourg',
        it: 'Municipio di Augusta',
        pt: 'Prefeitura de Augsburgo',
      },
    },
  },
  neighborhoods: [
    {name: 'Innenstadt', lat: 48.368, lon: 10.898, character: 'oldTown'},
    {name: 'Antonsviertel', lat: 48.356, lon: 10.885, character: 'leafy'},
  ],
};

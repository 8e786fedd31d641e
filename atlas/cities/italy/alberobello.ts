import type {CityDefinition} from '@veduta/atlas/listedCity';

export const alberobello: CityDefinition = {
  placeId: '3183330',
  terrain: ['hills'],
  houseKits: ['whitewashed'],
  landmarks: {
    trulli: {
      lat: 40.782,
      lon: 17.237,
      name: {
        en: 'Trulli of Alberobello',
        it: 'Trulli di Alberobello',
        es: 'Trullos de Alberobello',
        fr: 'Trulli d’Alberobello',
        de: 'Trulli von Alberobello',
        pt: 'Trulli de Alberobello',
      },
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const etretat: CityDefinition = {
  placeId: '3019355',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['british'],
  streetLife: ['sailboat'],
  landmarks: {
    cliffs: {
      lat: 49.707,
      lon: 0.194,
      name: {en: 'Cliffs of Étretat', fr: 'Falaises d’Étretat', de: 'Felsen von Étretat', es: 'Acantilados de Étretat', it: 'Falesie di Étretat', pt: 'Falésias de Étretat'},
    },
  },
};

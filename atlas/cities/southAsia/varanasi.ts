import type {CityDefinition} from '@veduta/atlas/listedCity';

export const varanasi: CityDefinition = {
  placeId: '1253405',
  terrain: ['river'],
  houseKits: ['southAsian'],
  streetLife: ['tukTuk'],
  landmarks: {
    ghats: {
      lat: 25.307,
      lon: 83.01,
      name: {en: 'Ghats of Varanasi', es: 'Ghats de Benarés', fr: 'Ghats de Varanasi', de: 'Ghats von Varanasi', it: 'Ghat di Varanasi', pt: 'Ghats de Varanasi'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const jodhpur: CityDefinition = {
  placeId: '1268865',
  terrain: ['hills'],
  houseKits: ['southAsian'],
  streetLife: ['tukTuk'],
  landmarks: {
    mehrangarh: {
      lat: 26.298,
      lon: 73.019,
      name: {en: 'Mehrangarh Fort', es: 'Fuerte de Mehrangarh', fr: 'Fort de Mehrangarh', de: 'Festung Mehrangarh', it: 'Forte Mehrangarh', pt: 'Forte de Mehrangarh'},
    },
  },
};

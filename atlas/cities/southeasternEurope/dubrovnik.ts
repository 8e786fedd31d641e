import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dubrovnik: CityDefinition = {
  placeId: '3201047',
  terrain: ['coast', 'mountains'],
  houseKits: ['mediterranean'],
  streetLife: ['sailboat'],
  landmarks: {
    cityWalls: {lat: 42.643, lon: 18.108, name: {en: 'City Walls', es: 'Murallas', fr: 'Remparts', de: 'Stadtmauer', it: 'Mura', pt: 'Muralhas'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const puertoVallarta: CityDefinition = {
  placeId: '3991328',
  terrain: ['coast', 'mountains'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  streetLife: ['sailboat'],
  landmarks: {
    guadalupeChurch: {lat: 20.608, lon: -105.235, name: {en: 'Church of Our Lady of Guadalupe', es: 'Parroquia de Guadalupe'}},
  },
};

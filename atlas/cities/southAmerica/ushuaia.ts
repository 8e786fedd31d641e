import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ushuaia: CityDefinition = {
  placeId: '3833367',
  terrain: ['coast', 'mountains'],
  houseKits: ['nordic'],
  streetLife: ['sailboat'],
  landmarks: {
    lesEclaireursLighthouse: {lat: -54.872, lon: -68.083, name: {en: 'Les Éclaireurs Lighthouse', es: 'Faro Les Éclaireurs'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const camposDosGoytacazes: CityDefinition = {
  placeId: '3467693',
  terrain: ['river'],
  houseKits: ['latinColonial'],
  landmarks: {
    saoTomeLighthouse: {lat: -22.042, lon: -41.053, name: {en: 'São Tomé Lighthouse', pt: 'Farol de São Tomé', es: 'Faro de São Tomé'}},
  },
};

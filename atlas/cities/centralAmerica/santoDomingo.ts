import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santoDomingo: CityDefinition = {
  placeId: '3492908',
  terrain: ['coast', 'river'],
  houseKits: ['caribbean', 'highRise'],
  landmarks: {
    alcazarDeColon: {lat: 18.478, lon: -69.883, name: {en: 'Alcázar de Colón'}},
    columbusLighthouse: {lat: 18.479, lon: -69.868, name: {en: 'Columbus Lighthouse', es: 'Faro a Colón'}},
  },
};

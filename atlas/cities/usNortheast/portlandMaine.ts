import type {CityDefinition} from '@veduta/atlas/listedCity';

export const portlandMaine: CityDefinition = {
  placeId: '4975802',
  terrain: ['coast'],
  houseKits: ['northAmerican'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    portlandHeadLight: {lat: 43.623, lon: -70.208, name: {en: 'Portland Head Light', es: 'Faro de Portland Head'}},
  },
};

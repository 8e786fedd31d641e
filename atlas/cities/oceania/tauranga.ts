import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tauranga: CityDefinition = {
  placeId: '2208032',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['australian'],
  streetLife: ['sailboat'],
  landmarks: {
    mauao: {lat: -37.63, lon: 176.172, name: {en: 'Mount Maunganui'}},
  },
};

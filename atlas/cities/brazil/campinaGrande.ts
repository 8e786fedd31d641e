import type {CityDefinition} from '@veduta/atlas/listedCity';

export const campinaGrande: CityDefinition = {
  placeId: '3403642',
  terrain: ['lake', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    threeTambourinesMuseum: {lat: -7.224, lon: -35.879, name: {en: 'Museum of Popular Art', pt: 'Museu dos Três Pandeiros'}},
  },
};

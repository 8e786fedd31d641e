import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rioBranco: CityDefinition = {
  placeId: '3662574',
  terrain: ['river'],
  houseKits: ['latinColonial'],
  landmarks: {
    palace: {lat: -9.974, lon: -67.809, name: {en: 'Rio Branco Palace', pt: 'Palácio Rio Branco'}},
  },
};

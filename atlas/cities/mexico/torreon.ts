import type {CityDefinition} from '@veduta/atlas/listedCity';

export const torreon: CityDefinition = {
  placeId: '3981254',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cristoDeLasNoas: {lat: 25.525, lon: -103.455, name: {en: 'Cristo de las Noas'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ilheus: CityDefinition = {
  placeId: '3461408',
  name: {en: 'Ilhéus'},
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: -14.799, lon: -39.033, name: {en: 'Cathedral of São Sebastião', pt: 'Catedral de São Sebastião'}},
  },
};

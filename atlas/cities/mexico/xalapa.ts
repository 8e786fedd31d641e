import type {CityDefinition} from '@veduta/atlas/listedCity';

export const xalapa: CityDefinition = {
  placeId: '3526617',
  name: {en: 'Xalapa'},
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 19.528, lon: -96.923, name: {en: 'Xalapa Cathedral', es: 'Catedral de Xalapa'}},
  },
};

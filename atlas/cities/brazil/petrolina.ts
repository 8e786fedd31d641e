import type {CityDefinition} from '@veduta/atlas/listedCity';

export const petrolina: CityDefinition = {
  placeId: '3392242',
  terrain: ['river'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: -9.4, lon: -40.503, name: {en: 'Petrolina Cathedral', pt: 'Catedral de Petrolina'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const piste: CityDefinition = {
  placeId: '3521411',
  name: {en: 'Pisté'},
  terrain: [],
  houseKits: ['latinColonial'],
  landmarks: {
    chichenItza: {lat: 20.683, lon: -88.569, name: {en: 'Chichén Itzá'}},
  },
};

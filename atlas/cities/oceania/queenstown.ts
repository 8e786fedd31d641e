import type {CityDefinition} from '@veduta/atlas/listedCity';

export const queenstown: CityDefinition = {
  placeId: '6204696',
  terrain: ['lake', 'mountains'],
  houseKits: ['alpine'],
  streetLife: ['tourBoat', 'sailboat'],
  landmarks: {
    remarkables: {lat: -45.072, lon: 168.808, name: {en: 'The Remarkables'}},
  },
};

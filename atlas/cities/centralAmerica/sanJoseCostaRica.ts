import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanJoseCostaRica: CityDefinition = {
  placeId: '3621849',
  terrain: ['mountains'],
  houseKits: ['latinColonial'],
  landmarks: {
    nationalTheater: {lat: 9.933, lon: -84.077, name: {en: 'National Theatre', es: 'Teatro Nacional', pt: 'Teatro Nacional'}},
  },
};

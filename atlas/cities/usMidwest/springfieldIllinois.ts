import type {CityDefinition} from '@veduta/atlas/listedCity';

export const springfieldIllinois: CityDefinition = {
  placeId: '4250542',
  terrain: [],
  houseKits: ['northAmerican'],
  landmarks: {
    stateCapitol: {lat: 39.798, lon: -89.655, name: {en: 'Illinois State Capitol', es: 'Capitolio de Illinois'}},
    lincolnTomb: {lat: 39.823, lon: -89.656, name: {en: 'Lincoln Tomb'}},
  },
};

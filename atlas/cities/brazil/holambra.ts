import type {CityDefinition} from '@veduta/atlas/listedCity';

export const holambra: CityDefinition = {
  placeId: 'p-226331_-470556',
  terrain: [],
  houseKits: ['lowCountries'],
  streetLife: ['bicycle'],
  landmarks: {
    windmill: {lat: -22.64, lon: -47.056, name: {en: 'Povos Unidos Windmill', pt: 'Moinho Povos Unidos'}},
  },
};

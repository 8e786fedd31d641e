import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santaFeNewMexico: CityDefinition = {
  placeId: '5490263',
  terrain: ['mountains'],
  houseKits: ['southwestern'],
  landmarks: {
    cathedral: {lat: 35.687, lon: -105.936, name: {en: 'St. Francis Cathedral', es: 'Catedral de San Francisco de Asís'}},
    museumOfArt: {lat: 35.688, lon: -105.939, name: {en: 'New Mexico Museum of Art'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const coloradoSprings: CityDefinition = {
  placeId: '5417598',
  terrain: ['mountains'],
  houseKits: ['northAmerican'],
  landmarks: {
    cadetChapel: {lat: 39.008, lon: -104.89, name: {en: 'Air Force Academy Cadet Chapel'}},
    gardenOfTheGods: {lat: 38.878, lon: -104.881, name: {en: 'Garden of the Gods', es: 'Jardín de los Dioses'}},
  },
};

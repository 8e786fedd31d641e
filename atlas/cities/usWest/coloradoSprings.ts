import type {CityDefinition} from '@veduta/atlas/listedCity';

export const coloradoSprings: CityDefinition = {
  placeId: '5417598',
  terrain: ['mountains'],
  houseKits: ['northAmerican'],
  landmarks: {
    cadetChapel: {lat: 39.008, lon: -104.89, name: {en: 'Air Force Academy Cadet Chapel'}},
    gardenOfTheGods: {lat: 38.878, lon: -104.881, name: {en: 'Garden of the Gods', es: 'Jardín de los Dioses'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 38.834, lon: -104.824, character: 'towers'},
    {name: 'Old Colorado City', lat: 38.848, lon: -104.862, character: 'oldTown'},
    {name: 'Broadmoor', lat: 38.791, lon: -104.844, character: 'leafy'},
    {name: 'Old North End', lat: 38.857, lon: -104.822, character: 'leafy'},
  ],
};

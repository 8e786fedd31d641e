import type {CityDefinition} from '@veduta/atlas/listedCity';

export const jerusalem: CityDefinition = {
  placeId: '281184',
  terrain: ['hills'],
  houseKits: ['medina', 'arabian'],
  landmarks: {
    domeOfTheRock: {
      lat: 31.778,
      lon: 35.235,
      name: {en: 'Dome of the Rock', es: 'Cúpula de la Roca', fr: 'Dôme du Rocher', de: 'Felsendom', it: 'Cupola della Roccia', pt: 'Cúpula da Rocha'},
    },
    towerOfDavid: {
      lat: 31.776,
      lon: 35.228,
      name: {en: 'Tower of David', es: 'Torre de David', pt: 'Torre de David', fr: 'Tour de David', de: 'Davidszitadelle', it: 'Torre di Davide'},
    },
  },
  neighborhoods: [
    {name: 'Rehavia', lat: 31.774, lon: 35.213, character: 'leafy'},
    {name: 'German Colony', lat: 31.763, lon: 35.22, character: 'leafy'},
    {name: 'Mahane Yehuda', lat: 31.785, lon: 35.212, character: 'nightlife'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const freiburg: CityDefinition = {
  placeId: '2925177',
  terrain: ['hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['redTram', 'bicycle'],
  landmarks: {
    minster: {
      lat: 47.996,
      lon: 7.853,
      name: {en: 'Freiburg Minster', de: 'Freiburger Münster', es: 'Catedral de Friburgo', pt: 'Catedral de Friburgo', fr: 'Cathédrale de Fribourg', it: 'Cattedrale di Friburgo'},
    },
    martinstor: {lat: 47.994, lon: 7.849, name: {en: 'Martinstor'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 47.995, lon: 7.851, character: 'oldTown'},
    {name: 'Wiehre', lat: 47.985, lon: 7.85, character: 'leafy'},
    {name: 'Stühlinger', lat: 47.998, lon: 7.836, character: 'nightlife'},
    {name: 'Herdern', lat: 48.008, lon: 7.862, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const leipzig: CityDefinition = {
  placeId: '2879139',
  terrain: [],
  houseKits: ['gruenderzeit'],
  streetLife: ['yellowTram', 'bicycle'],
  landmarks: {
    battleOfTheNationsMonument: {
      lat: 51.312,
      lon: 12.413,
      name: {
        en: 'Monument to the Battle of the Nations',
        de: 'Völkerschlachtdenkmal',
        es: 'Monumento a la Batalla de las Naciones',
        fr: 'Monument de la bataille des Nations',
        it: 'Monumento alla Battaglia delle Nazioni',
        pt: 'Monumento da Batalha das Nações',
      },
    },
    cityHochhaus: {lat: 51.338, lon: 12.379, name: {en: 'City-Hochhaus and Paulinum', de: 'City-Hochhaus und Paulinum'}},
  },
  neighborhoods: [
    {name: 'Zentrum', lat: 51.34, lon: 12.375, character: 'oldTown'},
    {name: 'Südvorstadt', lat: 51.322, lon: 12.373, character: 'nightlife'},
    {name: 'Plagwitz', lat: 51.327, lon: 12.333, character: 'nightlife'},
    {name: 'Gohlis', lat: 51.362, lon: 12.367, character: 'leafy'},
    {name: 'Probstheida', lat: 51.305, lon: 12.425, character: 'leafy'},
  ],
};

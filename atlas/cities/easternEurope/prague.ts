import type {CityDefinition} from '@veduta/atlas/listedCity';

export const prague: CityDefinition = {
  placeId: '3067696',
  name: {en: 'Prague', es: 'Praga', de: 'Prag', it: 'Praga', pt: 'Praga'},
  terrain: ['river', 'hills'],
  houseKits: ['gruenderzeit', 'centralEuropean'],
  streetLife: ['redTram', 'tourBoat'],
  landmarks: {
    charlesBridge: {lat: 50.086, lon: 14.412, name: {en: 'Charles Bridge', es: 'Puente de Carlos', fr: 'Pont Charles', de: 'Karlsbrücke', it: 'Ponte Carlo', pt: 'Ponte Carlos'}},
    pragueCastle: {
      lat: 50.09,
      lon: 14.4,
      name: {en: 'Prague Castle', es: 'Castillo de Praga', fr: 'Château de Prague', de: 'Prager Burg', it: 'Castello di Praga', pt: 'Castelo de Praga'},
    },
    oldTownSquare: {
      lat: 50.087,
      lon: 14.421,
      name: {
        en: 'Old Town Square',
        es: 'Plaza de la Ciudad Vieja',
        fr: 'Place de la Vieille-Ville',
        de: 'Altstädter Ring',
        it: 'Piazza della Città Vecchia',
        pt: 'Praça da Cidade Velha',
      },
    },
    dancingHouse: {
      lat: 50.075,
      lon: 14.414,
      name: {en: 'Dancing House', es: 'Casa Danzante', fr: 'Maison dansante', de: 'Tanzendes Haus', it: 'Casa Danzante', pt: 'Casa Dançante'},
    },
    zizkovTower: {lat: 50.081, lon: 14.451, name: {en: 'Žižkov Tower', es: 'Torre Žižkov', it: 'Torre Žižkov', pt: 'Torre Žižkov', fr: 'Tour de Žižkov', de: 'Fernsehturm Žižkov'}},
    powderTower: {
      lat: 50.087,
      lon: 14.428,
      name: {en: 'Powder Tower', es: 'Torre de la Pólvora', fr: 'Tour poudrière', de: 'Pulverturm', it: 'Torre delle Polveri', pt: 'Torre da Pólvora'},
    },
  },
  neighborhoods: [
    {name: 'Staré Město', lat: 50.087, lon: 14.421, character: 'oldTown'},
    {name: 'Malá Strana', lat: 50.088, lon: 14.404, character: 'oldTown'},
    {name: 'Hradčany', lat: 50.09, lon: 14.393, character: 'oldTown'},
    {name: 'Nové Město', lat: 50.078, lon: 14.425, character: 'nightlife'},
    {name: 'Vinohrady', lat: 50.075, lon: 14.446, character: 'leafy'},
    {name: 'Žižkov', lat: 50.085, lon: 14.456, character: 'nightlife'},
    {name: 'Karlín', lat: 50.093, lon: 14.45, character: 'waterfront'},
    {name: 'Holešovice', lat: 50.103, lon: 14.442, character: 'waterfront'},
    {name: 'Smíchov', lat: 50.071, lon: 14.404, character: 'waterfront'},
    {name: 'Vyšehrad', lat: 50.064, lon: 14.419, character: 'leafy'},
    {name: 'Dejvice', lat: 50.102, lon: 14.39, character: 'leafy'},
    {name: 'Pankrác', lat: 50.051, lon: 14.439, character: 'towers'},
  ],
};

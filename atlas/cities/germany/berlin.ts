import type {CityDefinition} from '@veduta/atlas/listedCity';

export const berlin: CityDefinition = {
  placeId: '2950159',
  name: {en: 'Berlin', es: 'Berlín', it: 'Berlino', pt: 'Berlim'},
  terrain: ['river'],
  houseKits: ['gruenderzeit'],
  streetLife: ['yellowTram', 'bicycle', 'tourBoat'],
  landmarks: {
    brandenburgGate: {
      lat: 52.516,
      lon: 13.378,
      name: {en: 'Brandenburg Gate', es: 'Puerta de Brandeburgo', fr: 'Porte de Brandebourg', de: 'Brandenburger Tor', it: 'Porta di Brandeburgo', pt: 'Portão de Brandemburgo'},
    },
    tvTower: {
      lat: 52.521,
      lon: 13.409,
      name: {en: 'TV Tower', es: 'Torre de la Televisión', fr: 'Tour de la Télévision', de: 'Fernsehturm', it: 'Torre della televisione', pt: 'Torre de TV'},
    },
    reichstag: {lat: 52.519, lon: 13.376, name: {en: 'Reichstag'}},
    cathedral: {
      lat: 52.519,
      lon: 13.401,
      name: {en: 'Berlin Cathedral', de: 'Berliner Dom', es: 'Catedral de Berlín', fr: 'Cathédrale de Berlin', it: 'Duomo di Berlino', pt: 'Catedral de Berlim'},
    },
    victoryColumn: {
      lat: 52.515,
      lon: 13.35,
      name: {en: 'Victory Column', de: 'Siegessäule', es: 'Columna de la Victoria', fr: 'Colonne de la Victoire', it: 'Colonna della Vittoria', pt: 'Coluna da Vitória'},
    },
    oberbaumBridge: {lat: 52.502, lon: 13.446, name: {en: 'Oberbaum Bridge', de: 'Oberbaumbrücke', es: 'Puente de Oberbaum', pt: 'Ponte Oberbaum'}},
    memorialChurch: {
      lat: 52.505,
      lon: 13.335,
      name: {en: 'Kaiser Wilhelm Memorial Church', de: 'Gedächtniskirche', es: 'Iglesia Memorial Kaiser Wilhelm', fr: 'Église du Souvenir'},
    },
    charlottenburgPalace: {
      lat: 52.521,
      lon: 13.296,
      name: {
        en: 'Charlottenburg Palace',
        de: 'Schloss Charlottenburg',
        es: 'Palacio de Charlottenburg',
        fr: 'Château de Charlottenbourg',
        it: 'Castello di Charlottenburg',
        pt: 'Palácio de Charlottenburg',
      },
    },
  },
  neighborhoods: [
    {name: 'Mitte', lat: 52.52, lon: 13.405, character: 'oldTown'},
    {name: 'Kreuzberg', lat: 52.499, lon: 13.403, character: 'nightlife'},
    {name: 'Prenzlauer Berg', lat: 52.539, lon: 13.424, character: 'leafy'},
    {name: 'Friedrichshain', lat: 52.515, lon: 13.454, character: 'nightlife'},
    {name: 'Charlottenburg', lat: 52.516, lon: 13.304, character: 'oldTown'},
    {name: 'Neukölln', lat: 52.481, lon: 13.435, character: 'nightlife'},
    {name: 'Schöneberg', lat: 52.485, lon: 13.355, character: 'nightlife'},
    {name: 'Tiergarten', lat: 52.514, lon: 13.35, character: 'leafy'},
    {name: 'Potsdamer Platz', lat: 52.509, lon: 13.376, character: 'towers'},
    {name: 'Moabit', lat: 52.529, lon: 13.341, character: 'waterfront'},
    {name: 'Alt-Treptow', lat: 52.491, lon: 13.458, character: 'waterfront'},
    {name: 'Köpenick', lat: 52.445, lon: 13.575, character: 'waterfront'},
    {name: 'Dahlem', lat: 52.458, lon: 13.288, character: 'leafy'},
    {name: 'Spandau', lat: 52.537, lon: 13.204, character: 'oldTown'},
  ],
};

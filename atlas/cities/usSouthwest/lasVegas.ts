import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lasVegas: CityDefinition = {
  placeId: '5506956',
  name: {en: 'Las Vegas'},
  terrain: [],
  houseKits: ['southwestern', 'highRise'],
  streetLife: ['yellowTaxi', 'classicCar'],
  landmarks: {
    bellagioFountains: {
      lat: 36.113,
      lon: -115.174,
      name: {en: 'Bellagio Fountains', es: 'Fuentes del Bellagio', fr: 'Fontaines du Bellagio', de: 'Bellagio-Fontänen', it: 'Fontane del Bellagio', pt: 'Fontes do Bellagio'},
    },
    luxorPyramid: {
      lat: 36.096,
      lon: -115.176,
      name: {en: 'Luxor Pyramid', es: 'Pirámide del Luxor', fr: 'Pyramide du Luxor', de: 'Luxor-Pyramide', it: 'Piramide del Luxor', pt: 'Pirâmide do Luxor'},
    },
    stratosphereTower: {lat: 36.147, lon: -115.156, name: {en: 'Stratosphere Tower', es: 'Torre Stratosphere', fr: 'Tour Stratosphere', pt: 'Torre Stratosphere'}},
    welcomeSign: {
      lat: 36.082,
      lon: -115.173,
      name: {en: 'Welcome to Las Vegas Sign', es: 'Letrero de Las Vegas', fr: 'Panneau de Las Vegas', de: 'Las-Vegas-Schild', it: 'Insegna di Las Vegas', pt: 'Placa de Las Vegas'},
    },
    sphere: {lat: 36.121, lon: -115.162, name: {en: 'Sphere'}},
    parisLasVegas: {lat: 36.112, lon: -115.172, name: {en: 'Paris Las Vegas'}},
    highRoller: {lat: 36.118, lon: -115.168, name: {en: 'High Roller'}},
  },
  neighborhoods: [
    {name: 'The Strip', lat: 36.115, lon: -115.173, character: 'nightlife'},
    {name: 'Downtown', lat: 36.171, lon: -115.145, character: 'nightlife'},
    {name: 'Arts District', lat: 36.157, lon: -115.153, character: 'nightlife'},
    {name: 'Fremont East', lat: 36.168, lon: -115.138, character: 'nightlife'},
    {name: 'Summerlin', lat: 36.189, lon: -115.303, character: 'leafy'},
    {name: 'Symphony Park', lat: 36.17, lon: -115.152, character: 'towers'},
    {name: 'Historic Westside', lat: 36.183, lon: -115.151, character: 'oldTown'},
    {name: 'Huntridge', lat: 36.155, lon: -115.135, character: 'oldTown'},
    {name: 'Scotch 80s', lat: 36.155, lon: -115.168, character: 'leafy'},
    {name: 'The Lakes', lat: 36.137, lon: -115.291, character: 'waterfront'},
    {name: 'Desert Shores', lat: 36.211, lon: -115.27, character: 'waterfront'},
  ],
};

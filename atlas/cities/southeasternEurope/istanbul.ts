import type {CityDefinition} from '@veduta/atlas/listedCity';

export const istanbul: CityDefinition = {
  placeId: '745044',
  name: {en: 'Istanbul', es: 'Estambul', pt: 'Istambul'},
  terrain: ['coast', 'hills'],
  houseKits: ['ottoman'],
  streetLife: ['ferry', 'redTram', 'yellowTaxi'],
  landmarks: {
    hagiaSophia: {lat: 41.009, lon: 28.98, name: {en: 'Hagia Sophia', es: 'Santa Sofía', fr: 'Sainte-Sophie', it: 'Santa Sofia', pt: 'Santa Sofia'}},
    blueMosque: {lat: 41.005, lon: 28.977, name: {en: 'Blue Mosque', es: 'Mezquita Azul', fr: 'Mosquée bleue', de: 'Blaue Moschee', it: 'Moschea Blu', pt: 'Mesquita Azul'}},
    galataTower: {
      lat: 41.026,
      lon: 28.974,
      name: {en: 'Galata Tower', es: 'Torre de Gálata', fr: 'Tour de Galata', de: 'Galataturm', it: 'Torre di Galata', pt: 'Torre de Gálata'},
    },
    maidensTower: {
      lat: 41.021,
      lon: 29.004,
      name: {en: 'Maiden’s Tower', es: 'Torre de la Doncella', fr: 'Tour de Léandre', de: 'Leanderturm', it: 'Torre di Leandro', pt: 'Torre de Leandro'},
    },
    ortakoyMosque: {
      lat: 41.047,
      lon: 29.027,
      name: {en: 'Ortaköy Mosque', es: 'Mezquita de Ortaköy', fr: 'Mosquée d’Ortaköy', de: 'Ortaköy-Moschee', it: 'Moschea di Ortaköy', pt: 'Mesquita de Ortaköy'},
    },
    bosphorusBridge: {
      lat: 41.045,
      lon: 29.034,
      name: {en: 'Bosphorus Bridge', es: 'Puente del Bósforo', fr: 'Pont du Bosphore', de: 'Bosporus-Brücke', it: 'Ponte sul Bosforo', pt: 'Ponte do Bósforo'},
    },
    haydarpasaStation: {
      lat: 40.997,
      lon: 29.019,
      name: {en: 'Haydarpaşa Station', es: 'Estación de Haydarpaşa', fr: 'Gare de Haydarpaşa', de: 'Bahnhof Haydarpaşa', it: 'Stazione di Haydarpaşa', pt: 'Estação de Haydarpaşa'},
    },
  },
  neighborhoods: [
    {name: 'Sultanahmet', lat: 41.006, lon: 28.977, character: 'oldTown'},
    {name: 'Eminönü', lat: 41.017, lon: 28.971, character: 'waterfront'},
    {name: 'Karaköy', lat: 41.023, lon: 28.976, character: 'waterfront'},
    {name: 'Beyoğlu', lat: 41.034, lon: 28.978, character: 'nightlife'},
    {name: 'Balat', lat: 41.03, lon: 28.948, character: 'oldTown'},
    {name: 'Beşiktaş', lat: 41.043, lon: 29.006, character: 'nightlife'},
    {name: 'Ortaköy', lat: 41.048, lon: 29.026, character: 'waterfront'},
    {name: 'Bebek', lat: 41.077, lon: 29.043, character: 'waterfront'},
    {name: 'Levent', lat: 41.081, lon: 29.013, character: 'towers'},
    {name: 'Maslak', lat: 41.111, lon: 29.021, character: 'towers'},
    {name: 'Emirgan', lat: 41.104, lon: 29.053, character: 'leafy'},
    {name: 'Kadıköy', lat: 40.99, lon: 29.026, character: 'nightlife'},
    {name: 'Üsküdar', lat: 41.026, lon: 29.016, character: 'waterfront'},
    {name: 'Kuzguncuk', lat: 41.036, lon: 29.031, character: 'leafy'},
  ],
};

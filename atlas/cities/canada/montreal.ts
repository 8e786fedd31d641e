import type {CityDefinition} from '@veduta/atlas/listedCity';

export const montreal: CityDefinition = {
  placeId: '6077243',
  name: {en: 'Montreal', fr: 'Montréal', it: 'Montréal'},
  terrain: ['river', 'hills'],
  houseKits: ['brownstone', 'highRise'],
  streetLife: ['bicycle', 'tourBoat'],
  landmarks: {
    notreDameBasilica: {
      lat: 45.504,
      lon: -73.556,
      name: {
        en: 'Notre-Dame Basilica',
        es: 'Basílica de Notre-Dame',
        fr: 'Basilique Notre-Dame',
        de: 'Basilika Notre-Dame',
        it: 'Basilica di Notre-Dame',
        pt: 'Basílica de Notre-Dame',
      },
    },
    olympicStadium: {
      lat: 45.558,
      lon: -73.552,
      name: {en: 'Olympic Stadium', es: 'Estadio Olímpico', fr: 'Stade olympique', de: 'Olympiastadion', it: 'Stadio Olimpico', pt: 'Estádio Olímpico'},
    },
    saintJosephsOratory: {
      lat: 45.492,
      lon: -73.617,
      name: {
        en: 'Saint Joseph’s Oratory',
        es: 'Oratorio de San José',
        fr: 'Oratoire Saint-Joseph',
        de: 'St.-Josephs-Oratorium',
        it: 'Oratorio di San Giuseppe',
        pt: 'Oratório de São José',
      },
    },
  },
  neighborhoods: [
    {name: 'Vieux-Montréal', lat: 45.504, lon: -73.556, character: 'oldTown'},
    {name: 'Vieux-Port', lat: 45.507, lon: -73.55, character: 'waterfront'},
    {name: 'Centre-ville', lat: 45.501, lon: -73.571, character: 'towers'},
    {name: 'Plateau-Mont-Royal', lat: 45.523, lon: -73.58, character: 'leafy'},
    {name: 'Mile End', lat: 45.524, lon: -73.6, character: 'nightlife'},
    {name: 'Quartier Latin', lat: 45.515, lon: -73.563, character: 'nightlife'},
    {name: 'Le Village', lat: 45.52, lon: -73.555, character: 'nightlife'},
    {name: 'Griffintown', lat: 45.493, lon: -73.561, character: 'towers'},
    {name: 'Petite Italie', lat: 45.534, lon: -73.614, character: 'oldTown'},
    {name: 'Outremont', lat: 45.517, lon: -73.61, character: 'leafy'},
    {name: 'Saint-Henri', lat: 45.477, lon: -73.586, character: 'waterfront'},
    {name: 'Hochelaga-Maisonneuve', lat: 45.548, lon: -73.542, character: 'oldTown'},
    {name: 'Notre-Dame-de-Grâce', lat: 45.47, lon: -73.622, character: 'leafy'},
  ],
};

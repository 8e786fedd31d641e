import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rioDeJaneiro: CityDefinition = {
  placeId: '3451190',
  name: {en: 'Rio de Janeiro', es: 'Río de Janeiro'},
  terrain: ['coast', 'mountains'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['yellowTaxi', 'sailboat', 'ferry'],
  landmarks: {
    christTheRedeemer: {
      lat: -22.952,
      lon: -43.211,
      name: {en: 'Christ the Redeemer', es: 'Cristo Redentor', fr: 'Christ Rédempteur', de: 'Christusstatue', it: 'Cristo Redentore', pt: 'Cristo Redentor'},
    },
    sugarloaf: {
      lat: -22.949,
      lon: -43.157,
      name: {en: 'Sugarloaf Mountain', es: 'Pan de Azúcar', fr: 'Pain de Sucre', de: 'Zuckerhut', it: 'Pan di Zucchero', pt: 'Pão de Açúcar'},
    },
    lapaArches: {lat: -22.913, lon: -43.18, name: {en: 'Lapa Arches', es: 'Arcos de Lapa', fr: 'Aqueduc de Carioca', it: 'Acquedotto Carioca', pt: 'Arcos da Lapa'}},
  },
  neighborhoods: [
    {name: 'Copacabana', lat: -22.971, lon: -43.186, character: 'waterfront'},
    {name: 'Ipanema', lat: -22.984, lon: -43.204, character: 'waterfront'},
    {name: 'Leblon', lat: -22.984, lon: -43.224, character: 'waterfront'},
    {name: 'Centro', lat: -22.904, lon: -43.179, character: 'towers'},
    {name: 'Lapa', lat: -22.913, lon: -43.181, character: 'nightlife'},
    {name: 'Santa Teresa', lat: -22.922, lon: -43.188, character: 'oldTown'},
    {name: 'Botafogo', lat: -22.952, lon: -43.187, character: 'nightlife'},
    {name: 'Flamengo', lat: -22.934, lon: -43.176, character: 'waterfront'},
    {name: 'Urca', lat: -22.949, lon: -43.164, character: 'waterfront'},
    {name: 'Jardim Botânico', lat: -22.965, lon: -43.222, character: 'leafy'},
    {name: 'Laranjeiras', lat: -22.935, lon: -43.189, character: 'leafy'},
    {name: 'Tijuca', lat: -22.925, lon: -43.233, character: 'leafy'},
    {name: 'Barra da Tijuca', lat: -23.002, lon: -43.35, character: 'towers'},
  ],
};

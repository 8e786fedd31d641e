import type {CityDefinition} from '@veduta/atlas/listedCity';

export const venice: CityDefinition = {
  placeId: '3164603',
  name: {en: 'Venice', es: 'Venecia', fr: 'Venise', de: 'Venedig', it: 'Venezia', pt: 'Veneza'},
  terrain: ['coast'],
  hasCanals: true,
  isCarFree: true,
  houseKits: ['mediterranean'],
  streetLife: ['gondola', 'ferry'],
  landmarks: {
    stMarksBasilica: {
      lat: 45.435,
      lon: 12.34,
      name: {en: 'St. Mark’s Basilica', es: 'Basílica de San Marcos', fr: 'Basilique Saint-Marc', de: 'Markusdom', it: 'Basilica di San Marco', pt: 'Basílica de São Marcos'},
    },
    rialtoBridge: {
      lat: 45.438,
      lon: 12.336,
      name: {en: 'Rialto Bridge', es: 'Puente de Rialto', fr: 'Pont du Rialto', de: 'Rialtobrücke', it: 'Ponte di Rialto', pt: 'Ponte de Rialto'},
    },
    campanileAndPalace: {
      lat: 45.434,
      lon: 12.339,
      name: {
        en: 'Campanile and Doge’s Palace',
        es: 'Campanario y Palacio Ducal',
        fr: 'Campanile et palais des Doges',
        de: 'Markusturm und Dogenpalast',
        it: 'Campanile e Palazzo Ducale',
        pt: 'Campanário e Palácio Ducal',
      },
    },
    santaMariaDellaSalute: {lat: 45.431, lon: 12.335, name: {en: 'Santa Maria della Salute'}},
    sanGiorgioMaggiore: {lat: 45.429, lon: 12.343, name: {en: 'San Giorgio Maggiore'}},
    bridgeOfSighs: {
      lat: 45.434,
      lon: 12.341,
      name: {en: 'Bridge of Sighs', it: 'Ponte dei Sospiri', es: 'Puente de los Suspiros', fr: 'Pont des Soupirs', de: 'Seufzerbrücke', pt: 'Ponte dos Suspiros'},
    },
  },
  neighborhoods: [
    {name: 'San Marco', lat: 45.434, lon: 12.337, character: 'oldTown'},
    {name: 'Cannaregio', lat: 45.444, lon: 12.329, character: 'oldTown'},
    {name: 'Castello', lat: 45.436, lon: 12.349, character: 'oldTown'},
    {name: 'Dorsoduro', lat: 45.431, lon: 12.324, character: 'nightlife'},
    {name: 'San Polo', lat: 45.438, lon: 12.33, character: 'oldTown'},
    {name: 'Santa Croce', lat: 45.44, lon: 12.324, character: 'oldTown'},
    {name: 'Giudecca', lat: 45.425, lon: 12.328, character: 'waterfront'},
    {name: 'Sant’Elena', lat: 45.427, lon: 12.363, character: 'leafy'},
    {name: 'Murano', lat: 45.457, lon: 12.353, character: 'waterfront'},
    {name: 'Lido', lat: 45.413, lon: 12.37, character: 'waterfront'},
  ],
};

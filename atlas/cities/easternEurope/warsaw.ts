import type {CityDefinition} from '@veduta/atlas/listedCity';

export const warsaw: CityDefinition = {
  placeId: '756135',
  name: {en: 'Warsaw', es: 'Varsovia', fr: 'Varsovie', de: 'Warschau', it: 'Varsavia', pt: 'Varsóvia'},
  terrain: ['river'],
  houseKits: ['gruenderzeit', 'highRise'],
  streetLife: ['yellowTram', 'bicycle'],
  landmarks: {
    palaceOfCulture: {
      lat: 52.232,
      lon: 21.006,
      name: {
        en: 'Palace of Culture and Science',
        es: 'Palacio de la Cultura y la Ciencia',
        fr: 'Palais de la Culture et de la Science',
        de: 'Kulturpalast',
        it: 'Palazzo della Cultura e della Scienza',
        pt: 'Palácio da Cultura e Ciência',
      },
    },
    royalCastle: {lat: 52.248, lon: 21.015, name: {en: 'Royal Castle', es: 'Castillo Real', fr: 'Château royal', de: 'Königsschloss', it: 'Castello Reale', pt: 'Castelo Real'}},
    mermaid: {
      lat: 52.241,
      lon: 21.032,
      name: {en: 'Mermaid of Warsaw', es: 'Sirena de Varsovia', fr: 'Sirène de Varsovie', de: 'Warschauer Seejungfer', it: 'Sirena di Varsavia', pt: 'Sereia de Varsóvia'},
    },
  },
  neighborhoods: [
    {name: 'Śródmieście', lat: 52.232, lon: 21.01, character: 'towers'},
    {name: 'Stare Miasto', lat: 52.25, lon: 21.012, character: 'oldTown'},
    {name: 'Powiśle', lat: 52.238, lon: 21.029, character: 'waterfront'},
    {name: 'Praga', lat: 52.254, lon: 21.037, character: 'nightlife'},
    {name: 'Saska Kępa', lat: 52.232, lon: 21.059, character: 'leafy'},
    {name: 'Wola', lat: 52.233, lon: 20.975, character: 'towers'},
    {name: 'Muranów', lat: 52.25, lon: 20.993, character: 'leafy'},
    {name: 'Żoliborz', lat: 52.269, lon: 20.985, character: 'leafy'},
    {name: 'Mokotów', lat: 52.196, lon: 21.022, character: 'leafy'},
    {name: 'Ochota', lat: 52.214, lon: 20.979, character: 'leafy'},
    {name: 'Wilanów', lat: 52.165, lon: 21.085, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const krakow: CityDefinition = {
  placeId: '3094802',
  terrain: ['river'],
  houseKits: ['centralEuropean', 'gruenderzeit'],
  streetLife: ['blueTram'],
  landmarks: {
    stMarysBasilica: {
      lat: 50.062,
      lon: 19.939,
      name: {
        en: 'St Mary’s Basilica',
        es: 'Basílica de Santa María',
        fr: 'Basilique Sainte-Marie',
        de: 'Marienkirche',
        it: 'Basilica di Santa Maria',
        pt: 'Basílica de Santa Maria',
      },
    },
    wawel: {lat: 50.054, lon: 19.935, name: {en: 'Wawel Castle', es: 'Castillo de Wawel', fr: 'Château du Wawel', de: 'Wawel', it: 'Castello del Wawel', pt: 'Castelo de Wawel'}},
    clothHall: {
      lat: 50.062,
      lon: 19.937,
      name: {en: 'Cloth Hall', es: 'Lonja de los Paños', fr: 'Halle aux Draps', de: 'Tuchhallen', it: 'Mercato dei Tessuti', pt: 'Mercado dos Tecidos'},
    },
  },
  neighborhoods: [
    {name: 'Stare Miasto', lat: 50.062, lon: 19.937, character: 'oldTown'},
    {name: 'Kazimierz', lat: 50.051, lon: 19.945, character: 'nightlife'},
    {name: 'Podgórze', lat: 50.044, lon: 19.95, character: 'waterfront'},
  ],
};

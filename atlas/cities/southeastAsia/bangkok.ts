import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bangkok: CityDefinition = {
  placeId: '1609350',
  name: {en: 'Bangkok'},
  terrain: ['river'],
  houseKits: ['southeastAsian', 'highRise'],
  streetLife: ['tukTuk', 'longtailBoat', 'scooter', 'ferry'],
  landmarks: {
    watArun: {lat: 13.744, lon: 100.489, name: {en: 'Wat Arun'}},
    grandPalace: {
      lat: 13.75,
      lon: 100.492,
      name: {en: 'Grand Palace', es: 'Gran Palacio', fr: 'Palais royal', de: 'Großer Palast', it: 'Grande Palazzo Reale', pt: 'Grande Palácio'},
    },
    giantSwing: {
      lat: 13.752,
      lon: 100.501,
      name: {en: 'Giant Swing', es: 'Columpio Gigante', fr: 'Balançoire géante', de: 'Große Schaukel', it: 'Altalena gigante', pt: 'Balanço Gigante'},
    },
    goldenMount: {lat: 13.754, lon: 100.507, name: {en: 'Golden Mount', es: 'Monte Dorado', fr: 'Montagne d’Or', de: 'Goldener Berg', it: 'Monte d’Oro', pt: 'Monte Dourado'}},
    mahanakhon: {lat: 13.723, lon: 100.528, name: {en: 'Mahanakhon Tower', es: 'Torre Mahanakhon', it: 'Torre Mahanakhon', pt: 'Torre Mahanakhon', fr: 'Tour Mahanakhon'}},
    democracyMonument: {
      lat: 13.757,
      lon: 100.502,
      name: {
        en: 'Democracy Monument',
        es: 'Monumento a la Democracia',
        fr: 'Monument de la Démocratie',
        de: 'Demokratiedenkmal',
        it: 'Monumento alla Democrazia',
        pt: 'Monumento à Democracia',
      },
    },
  },
  neighborhoods: [
    {name: 'Rattanakosin', lat: 13.752, lon: 100.493, character: 'oldTown'},
    {name: 'Banglamphu', lat: 13.76, lon: 100.498, character: 'nightlife'},
    {name: 'Yaowarat', lat: 13.74, lon: 100.51, character: 'oldTown'},
    {name: 'Siam', lat: 13.746, lon: 100.534, character: 'towers'},
    {name: 'Silom', lat: 13.727, lon: 100.531, character: 'nightlife'},
    {name: 'Sathon', lat: 13.719, lon: 100.529, character: 'towers'},
    {name: 'Asok', lat: 13.737, lon: 100.56, character: 'towers'},
    {name: 'Thong Lo', lat: 13.732, lon: 100.582, character: 'nightlife'},
    {name: 'Ari', lat: 13.78, lon: 100.543, character: 'leafy'},
    {name: 'Chatuchak', lat: 13.804, lon: 100.553, character: 'leafy'},
    {name: 'Khlong San', lat: 13.729, lon: 100.508, character: 'waterfront'},
    {name: 'Dusit', lat: 13.772, lon: 100.514, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const singapore: CityDefinition = {
  placeId: '1880252',
  name: {en: 'Singapore', es: 'Singapur', fr: 'Singapour', de: 'Singapur', pt: 'Singapura'},
  terrain: ['coast'],
  houseKits: ['southeastAsian', 'highRise'],
  streetLife: ['tourBoat', 'ferry'],
  landmarks: {
    marinaBaySands: {lat: 1.283, lon: 103.86, name: {en: 'Marina Bay Sands'}},
    merlion: {lat: 1.287, lon: 103.854, name: {en: 'Merlion'}},
    supertreeGrove: {lat: 1.282, lon: 103.864, name: {en: 'Gardens by the Bay', es: 'Jardines de la Bahía', pt: 'Jardins da Baía'}},
    sultanMosque: {
      lat: 1.302,
      lon: 103.859,
      name: {en: 'Sultan Mosque', es: 'Mezquita del Sultán', fr: 'Mosquée du Sultan', de: 'Sultan-Moschee', it: 'Moschea del Sultano', pt: 'Mesquita do Sultão'},
    },
    toothRelicTemple: {
      lat: 1.281,
      lon: 103.844,
      name: {
        en: 'Buddha Tooth Relic Temple',
        es: 'Templo del Diente de Buda',
        fr: 'Temple de la Dent de Bouddha',
        de: 'Zahnreliquientempel',
        it: 'Tempio del Dente di Buddha',
        pt: 'Templo do Dente de Buda',
      },
    },
    flyer: {lat: 1.289, lon: 103.863, name: {en: 'Singapore Flyer'}},
  },
  neighborhoods: [
    {name: 'Marina Bay', lat: 1.283, lon: 103.859, character: 'waterfront'},
    {name: 'Raffles Place', lat: 1.284, lon: 103.851, character: 'towers'},
    {name: 'Chinatown', lat: 1.283, lon: 103.844, character: 'oldTown'},
    {name: 'Clarke Quay', lat: 1.291, lon: 103.846, character: 'nightlife'},
    {name: 'Little India', lat: 1.307, lon: 103.852, character: 'oldTown'},
    {name: 'Kampong Glam', lat: 1.302, lon: 103.859, character: 'oldTown'},
    {name: 'Orchard', lat: 1.304, lon: 103.832, character: 'towers'},
    {name: 'Tiong Bahru', lat: 1.285, lon: 103.831, character: 'oldTown'},
    {name: 'Tanglin', lat: 1.308, lon: 103.816, character: 'leafy'},
    {name: 'Katong', lat: 1.305, lon: 103.904, character: 'oldTown'},
    {name: 'Holland Village', lat: 1.311, lon: 103.796, character: 'nightlife'},
    {name: 'HarbourFront', lat: 1.265, lon: 103.821, character: 'waterfront'},
    {name: 'Bukit Timah', lat: 1.33, lon: 103.795, character: 'leafy'},
  ],
};

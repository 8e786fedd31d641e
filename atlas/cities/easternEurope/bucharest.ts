import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bucharest: CityDefinition = {
  placeId: '683506',
  terrain: [],
  houseKits: ['easternEuropean', 'gruenderzeit'],
  landmarks: {
    palaceOfParliament: {
      lat: 44.428,
      lon: 26.088,
      name: {
        en: 'Palace of the Parliament',
        es: 'Palacio del Parlamento',
        fr: 'Palais du Parlement',
        de: 'Parlamentspalast',
        it: 'Palazzo del Parlamento',
        pt: 'Palácio do Parlamento',
      },
    },
    athenaeum: {lat: 44.441, lon: 26.097, name: {en: 'Romanian Athenaeum', es: 'Ateneo Rumano', fr: 'Athénée roumain', de: 'Athenäum', it: 'Ateneo Romeno', pt: 'Ateneu Romeno'}},
  },
  neighborhoods: [
    {name: 'Lipscani', lat: 44.431, lon: 26.101, character: 'oldTown'},
    {name: 'Cotroceni', lat: 44.433, lon: 26.07, character: 'leafy'},
    {name: 'Dorobanți', lat: 44.459, lon: 26.094, character: 'leafy'},
    {name: 'Floreasca', lat: 44.467, lon: 26.105, character: 'towers'},
  ],
};

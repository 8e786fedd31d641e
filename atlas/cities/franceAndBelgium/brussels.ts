import type {CityDefinition} from '@veduta/atlas/listedCity';

export const brussels: CityDefinition = {
  placeId: '2800866',
  name: {en: 'Brussels', es: 'Bruselas', fr: 'Bruxelles', de: 'Brüssel', it: 'Bruxelles', pt: 'Bruxelas'},
  terrain: [],
  houseKits: ['lowCountries'],
  streetLife: ['yellowTram', 'bicycle'],
  landmarks: {
    atomium: {lat: 50.895, lon: 4.341, name: {en: 'Atomium'}},
    grandPlace: {lat: 50.847, lon: 4.352, name: {en: 'Grand-Place'}},
    cinquantenaire: {
      lat: 50.841,
      lon: 4.393,
      name: {
        en: 'Cinquantenaire Arch',
        es: 'Arco del Cincuentenario',
        fr: 'Arcades du Cinquantenaire',
        de: 'Triumphbogen im Jubelpark',
        it: 'Arco del Cinquantenario',
        pt: 'Arco do Cinquentenário',
      },
    },
  },
  neighborhoods: [
    {name: 'Îlot Sacré', lat: 50.848, lon: 4.354, character: 'oldTown'},
    {name: 'Saint-Géry', lat: 50.848, lon: 4.346, character: 'nightlife'},
    {name: 'Sablon', lat: 50.841, lon: 4.354, character: 'oldTown'},
    {name: 'Marolles', lat: 50.837, lon: 4.346, character: 'oldTown'},
    {name: 'Sainte-Catherine', lat: 50.852, lon: 4.347, character: 'nightlife'},
    {name: 'Quartier Européen', lat: 50.843, lon: 4.38, character: 'towers'},
    {name: 'Quartier Nord', lat: 50.861, lon: 4.356, character: 'towers'},
    {name: 'Quartier des Squares', lat: 50.848, lon: 4.381, character: 'leafy'},
    {name: 'Laeken', lat: 50.879, lon: 4.35, character: 'leafy'},
    {name: 'Tour et Taxis', lat: 50.866, lon: 4.347, character: 'waterfront'},
  ],
};

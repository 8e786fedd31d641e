import type {CityDefinition} from '@veduta/atlas/listedCity';

export const salzburg: CityDefinition = {
  placeId: '2766824',
  terrain: ['river', 'mountains'],
  houseKits: ['centralEuropean'],
  landmarks: {
    hohensalzburg: {
      lat: 47.795,
      lon: 13.048,
      name: {
        en: 'Hohensalzburg Fortress',
        de: 'Festung Hohensalzburg',
        es: 'Fortaleza de Hohensalzburg',
        pt: 'Fortaleza de Hohensalzburg',
        fr: 'Forteresse de Hohensalzburg',
        it: 'Fortezza di Hohensalzburg',
      },
    },
    cathedral: {
      lat: 47.798,
      lon: 13.047,
      name: {en: 'Salzburg Cathedral', de: 'Salzburger Dom', es: 'Catedral de Salzburgo', pt: 'Catedral de Salzburgo', fr: 'Cathédrale de Salzbourg', it: 'Duomo di Salisburgo'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 47.799, lon: 13.045, character: 'oldTown'},
    {name: 'Neustadt', lat: 47.806, lon: 13.045, character: 'nightlife'},
    {name: 'Nonntal', lat: 47.79, lon: 13.055, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const wuerzburg: CityDefinition = {
  placeId: '2805615',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    marienbergFortress: {
      lat: 49.79,
      lon: 9.921,
      name: {
        en: 'Marienberg Fortress',
        de: 'Festung Marienberg',
        es: 'Fortaleza de Marienberg',
        pt: 'Fortaleza de Marienberg',
        fr: 'Forteresse de Marienberg',
        it: 'Fortezza di Marienberg',
      },
    },
    residence: {
      lat: 49.793,
      lon: 9.939,
      name: {
        en: 'Würzburg Residence',
        de: 'Würzburger Residenz',
        es: 'Residencia de Wurzburgo',
        fr: 'Résidence de Wurtzbourg',
        it: 'Residenza di Würzburg',
        pt: 'Residência de Würzburg',
      },
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 49.794, lon: 9.93, character: 'oldTown'},
    {name: 'Sanderau', lat: 49.781, lon: 9.935, character: 'waterfront'},
    {name: 'Frauenland', lat: 49.785, lon: 9.955, character: 'leafy'},
  ],
};

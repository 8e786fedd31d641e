import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tbilisi: CityDefinition = {
  placeId: '611717',
  terrain: ['river', 'mountains'],
  houseKits: ['ottoman', 'easternEuropean'],
  landmarks: {
    trinityCathedral: {
      lat: 41.697,
      lon: 44.817,
      name: {
        en: 'Holy Trinity Cathedral',
        es: 'Catedral de la Trinidad',
        fr: 'Cathédrale de la Trinité',
        de: 'Sameba-Kathedrale',
        it: 'Cattedrale della Trinità',
        pt: 'Catedral da Trindade',
      },
    },
    narikala: {
      lat: 41.688,
      lon: 44.809,
      name: {en: 'Narikala Fortress', es: 'Fortaleza de Narikala', pt: 'Fortaleza de Narikala', fr: 'Forteresse de Narikala', de: 'Festung Nariqala', it: 'Fortezza di Narikala'},
    },
  },
  neighborhoods: [
    {name: 'Old Tbilisi', lat: 41.691, lon: 44.808, character: 'oldTown'},
    {name: 'Vake', lat: 41.71, lon: 44.76, character: 'leafy'},
    {name: 'Saburtalo', lat: 41.727, lon: 44.757, character: 'towers'},
    {name: 'Vera', lat: 41.707, lon: 44.785, character: 'nightlife'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const brunswick: CityDefinition = {
  placeId: '2945024',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  landmarks: {
    burgplatz: {
      lat: 52.265,
      lon: 10.524,
      name: {
        en: 'Brunswick Lion and Cathedral',
        de: 'Burglöwe und Dom',
        es: 'León y catedral de Brunswick',
        fr: 'Lion et cathédrale de Brunswick',
        it: 'Leone e duomo di Brunswick',
        pt: 'Leão e catedral de Brunswick',
      },
    },
  },
  neighborhoods: [
    {name: 'Innenstadt', lat: 52.264, lon: 10.523, character: 'oldTown'},
    {name: 'Östliches Ringgebiet', lat: 52.269, lon: 10.542, character: 'leafy'},
  ],
};

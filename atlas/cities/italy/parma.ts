import type {CityDefinition} from '@veduta/atlas/listedCity';

export const parma: CityDefinition = {
  placeId: '3171457',
  terrain: ['river'],
  houseKits: ['mediterranean'],
  streetLife: ['bicycle'],
  landmarks: {
    baptistery: {
      lat: 44.803,
      lon: 10.33,
      name: {
        en: 'Parma Baptistery and Cathedral',
        it: 'Battistero e Duomo di Parma',
        es: 'Baptisterio y catedral de Parma',
        fr: 'Baptistère et cathédrale de Parme',
        de: 'Baptisterium und Dom von Parma',
        pt: 'Batistério e catedral de Parma',
      },
    },
  },
  neighborhoods: [
    {name: 'Centro', lat: 44.802, lon: 10.329, character: 'oldTown'},
    {name: 'Oltretorrente', lat: 44.802, lon: 10.319, character: 'nightlife'},
    {name: 'Cittadella', lat: 44.791, lon: 10.332, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const orleans: CityDefinition = {
  placeId: '2989317',
  terrain: ['river'],
  houseKits: ['haussmann'],
  landmarks: {
    cathedral: {
      lat: 47.902,
      lon: 1.91,
      name: {
        en: 'Orléans Cathedral',
        fr: 'Cathédrale Sainte-Croix',
        de: 'Kathedrale von Orléans',
        es: 'Catedral de Orleans',
        pt: 'Catedral de Orleans',
        it: 'Cattedrale di Orléans',
      },
    },
  },
  neighborhoods: [
    {name: 'Bourgogne', lat: 47.9, lon: 1.91, character: 'oldTown'},
    {name: 'Saint-Marceau', lat: 47.887, lon: 1.905, character: 'leafy'},
  ],
};

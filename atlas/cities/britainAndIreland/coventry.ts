import type {CityDefinition} from '@veduta/atlas/listedCity';

export const coventry: CityDefinition = {
  placeId: '2652221',
  terrain: [],
  houseKits: ['british'],
  landmarks: {
    cathedral: {
      lat: 52.408,
      lon: -1.507,
      name: {
        en: 'Coventry Cathedral',
        es: 'Catedral de Coventry',
        pt: 'Catedral de Coventry',
        fr: 'Cathédrale de Coventry',
        de: 'Kathedrale von Coventry',
        it: 'Cattedrale di Coventry',
      },
    },
  },
  neighborhoods: [
    {name: 'Cathedral Quarter', lat: 52.408, lon: -1.508, character: 'oldTown'},
    {name: 'Earlsdon', lat: 52.4, lon: -1.533, character: 'leafy'},
  ],
};

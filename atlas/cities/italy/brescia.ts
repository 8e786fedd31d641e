import type {CityDefinition} from '@veduta/atlas/listedCity';

export const brescia: CityDefinition = {
  placeId: '3181554',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    cathedrals: {
      lat: 45.538,
      lon: 10.222,
      name: {
        en: 'Old and New Cathedrals of Brescia',
        it: 'Duomo Vecchio e Duomo Nuovo',
        es: 'Catedrales de Brescia',
        fr: 'Cathédrales de Brescia',
        de: 'Alter und Neuer Dom',
        pt: 'Catedrais de Bréscia',
      },
    },
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 45.539, lon: 10.221, character: 'oldTown'},
    {name: 'Carmine', lat: 45.543, lon: 10.217, character: 'nightlife'},
    {name: 'Brescia Due', lat: 45.525, lon: 10.213, character: 'towers'},
  ],
};

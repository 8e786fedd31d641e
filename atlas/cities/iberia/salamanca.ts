import type {CityDefinition} from '@veduta/atlas/listedCity';

export const salamanca: CityDefinition = {
  placeId: '3111108',
  terrain: ['river'],
  houseKits: ['mediterranean'],
  landmarks: {
    cathedral: {
      lat: 40.961,
      lon: -5.666,
      name: {
        en: 'Salamanca Cathedral',
        es: 'Catedral de Salamanca',
        pt: 'Catedral de Salamanca',
        fr: 'Cathédrale de Salamanque',
        de: 'Kathedrale von Salamanca',
        it: 'Cattedrale di Salamanca',
      },
    },
    plazaMayor: {
      lat: 40.965,
      lon: -5.664,
      name: {
        en: 'Plaza Mayor of Salamanca',
        es: 'Plaza Mayor de Salamanca',
        fr: 'Plaza Mayor de Salamanque',
        pt: 'Plaza Mayor de Salamanca',
        de: 'Plaza Mayor von Salamanca',
        it: 'Plaza Mayor di Salamanca',
      },
    },
  },
  neighborhoods: [
    {name: 'Centro', lat: 40.965, lon: -5.664, character: 'oldTown'},
    {name: 'Van Dyck', lat: 40.974, lon: -5.662, character: 'nightlife'},
  ],
};

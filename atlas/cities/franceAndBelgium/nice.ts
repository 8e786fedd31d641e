import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nice: CityDefinition = {
  placeId: '2990440',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['mediterranean', 'haussmann'],
  streetLife: ['sailboat', 'scooter'],
  landmarks: {
    negresco: {lat: 43.694, lon: 7.258, name: {en: 'Hotel Negresco', fr: 'Le Negresco'}},
    russianCathedral: {
      lat: 43.704,
      lon: 7.254,
      name: {
        en: 'St Nicholas Russian Cathedral',
        fr: 'Cathédrale russe Saint-Nicolas',
        es: 'Catedral rusa de San Nicolás',
        de: 'Russische Kathedrale St. Nikolaus',
        it: 'Cattedrale russa di San Nicola',
        pt: 'Catedral russa de São Nicolau',
      },
    },
  },
  neighborhoods: [
    {name: 'Promenade des Anglais', lat: 43.695, lon: 7.26, character: 'waterfront'},
    {name: 'Vieux-Nice', lat: 43.697, lon: 7.277, character: 'oldTown'},
    {name: 'Le Port', lat: 43.699, lon: 7.285, character: 'nightlife'},
    {name: 'Cimiez', lat: 43.718, lon: 7.274, character: 'leafy'},
  ],
};

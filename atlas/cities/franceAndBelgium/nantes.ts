import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nantes: CityDefinition = {
  placeId: '2990969',
  terrain: ['river'],
  houseKits: ['haussmann'],
  streetLife: ['greenTram', 'bicycle'],
  landmarks: {
    castle: {
      lat: 47.216,
      lon: -1.55,
      name: {
        en: 'Castle of the Dukes of Brittany',
        fr: 'Château des ducs de Bretagne',
        es: 'Castillo de los Duques de Bretaña',
        de: 'Schloss der Herzöge der Bretagne',
        it: 'Castello dei duchi di Bretagna',
        pt: 'Castelo dos Duques da Bretanha',
      },
    },
    luTower: {lat: 47.215, lon: -1.546, name: {en: 'LU Tower', fr: 'Tour LU', de: 'Tour LU', es: 'Torre LU', it: 'Torre LU', pt: 'Torre LU'}},
  },
  neighborhoods: [
    {name: 'Bouffay', lat: 47.215, lon: -1.553, character: 'oldTown'},
    {name: 'Île de Nantes', lat: 47.205, lon: -1.55, character: 'waterfront'},
    {name: 'Graslin', lat: 47.213, lon: -1.562, character: 'nightlife'},
    {name: 'Procé', lat: 47.224, lon: -1.581, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const christchurch: CityDefinition = {
  placeId: '2192362',
  terrain: ['river'],
  houseKits: ['australian'],
  streetLife: ['greenTram', 'bicycle'],
  landmarks: {
    cardboardCathedral: {
      lat: -43.532,
      lon: 172.643,
      name: {en: 'Cardboard Cathedral', es: 'Catedral de Cartón', fr: 'Cathédrale de carton', it: 'Cattedrale di cartone', pt: 'Catedral de Papelão'},
    },
  },
  neighborhoods: [
    {name: 'Central City', lat: -43.531, lon: 172.637, character: 'oldTown'},
    {name: 'Merivale', lat: -43.513, lon: 172.62, character: 'leafy'},
    {name: 'Riccarton', lat: -43.53, lon: 172.598, character: 'nightlife'},
  ],
};

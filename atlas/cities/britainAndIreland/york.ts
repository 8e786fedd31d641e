import type {CityDefinition} from '@veduta/atlas/listedCity';

export const york: CityDefinition = {
  placeId: '2633352',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    minster: {lat: 53.962, lon: -1.082, name: {en: 'York Minster', es: 'Catedral de York', pt: 'Catedral de York', fr: 'Cathédrale d’York', it: 'Cattedrale di York'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 53.959, lon: -1.081, character: 'oldTown'},
    {name: 'South Bank', lat: 53.947, lon: -1.09, character: 'leafy'},
    {name: 'Heslington', lat: 53.946, lon: -1.049, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kolkata: CityDefinition = {
  placeId: '1275004',
  terrain: ['river'],
  houseKits: ['southAsian'],
  streetLife: ['yellowTaxi', 'blueTram', 'ferry'],
  landmarks: {
    victoriaMemorial: {lat: 22.545, lon: 88.343, name: {en: 'Victoria Memorial'}},
    howrahBridge: {
      lat: 22.585,
      lon: 88.347,
      name: {en: 'Howrah Bridge', es: 'Puente de Howrah', fr: 'Pont de Howrah', de: 'Howrah-Brücke', it: 'Ponte di Howrah', pt: 'Ponte de Howrah'},
    },
  },
  neighborhoods: [
    {name: 'Park Street', lat: 22.552, lon: 88.354, character: 'nightlife'},
    {name: 'Ballygunge', lat: 22.528, lon: 88.365, character: 'leafy'},
    {name: 'Shyambazar', lat: 22.601, lon: 88.373, character: 'oldTown'},
    {name: 'Alipore', lat: 22.532, lon: 88.33, character: 'leafy'},
  ],
};

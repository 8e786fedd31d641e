import type {CityDefinition} from '@veduta/atlas/listedCity';

export const campinas: CityDefinition = {
  placeId: '3467865',
  terrain: ['hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    castleTower: {lat: -22.89, lon: -47.077, name: {en: 'Torre do Castelo'}},
    railwayStation: {lat: -22.908, lon: -47.067, name: {en: 'Estação Cultura'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: -22.905, lon: -47.06, character: 'oldTown'},
    {name: 'Cambuí', lat: -22.895, lon: -47.05, character: 'nightlife'},
    {name: 'Taquaral', lat: -22.878, lon: -47.054, character: 'leafy'},
    {name: 'Barão Geraldo', lat: -22.826, lon: -47.081, character: 'leafy'},
  ],
};

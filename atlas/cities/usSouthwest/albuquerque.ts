import type {CityDefinition} from '@veduta/atlas/listedCity';

export const albuquerque: CityDefinition = {
  placeId: '5454711',
  terrain: ['river', 'mountains'],
  houseKits: ['southwestern'],
  landmarks: {
    sanFelipeDeNeri: {lat: 35.097, lon: -106.67, name: {en: 'San Felipe de Neri Church', es: 'Iglesia de San Felipe de Neri'}},
    sandiaPeak: {lat: 35.196, lon: -106.434, name: {en: 'Sandia Peak Tramway'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 35.085, lon: -106.651, character: 'towers'},
    {name: 'Old Town', lat: 35.096, lon: -106.67, character: 'oldTown'},
    {name: 'Nob Hill', lat: 35.08, lon: -106.605, character: 'nightlife'},
  ],
};

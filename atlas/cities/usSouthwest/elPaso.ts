import type {CityDefinition} from '@veduta/atlas/listedCity';

export const elPaso: CityDefinition = {
  placeId: '5520993',
  terrain: ['river', 'hills'],
  houseKits: ['southwestern', 'highRise'],
  landmarks: {
    mountainStar: {lat: 31.789, lon: -106.482, name: {en: 'Star on the Mountain', es: 'Estrella de la Montaña'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 31.759, lon: -106.488, character: 'towers'},
    {name: 'Sunset Heights', lat: 31.763, lon: -106.499, character: 'oldTown'},
    {name: 'Kern Place', lat: 31.779, lon: -106.499, character: 'leafy'},
    {name: 'Segundo Barrio', lat: 31.752, lon: -106.482, character: 'oldTown'},
  ],
};

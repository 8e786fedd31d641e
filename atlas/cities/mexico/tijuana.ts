import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tijuana: CityDefinition = {
  placeId: '3981609',
  terrain: ['coast', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    culturalCenter: {lat: 32.53, lon: -117.023, name: {en: 'Tijuana Cultural Center', es: 'Centro Cultural Tijuana'}},
    monumentalArch: {lat: 32.536, lon: -117.037, name: {en: 'Tijuana Arch', es: 'Arco de Tijuana'}},
  },
  neighborhoods: [
    {name: 'Zona Centro', lat: 32.533, lon: -117.038, character: 'nightlife'},
    {name: 'Zona Río', lat: 32.526, lon: -117.019, character: 'towers'},
    {name: 'Playas de Tijuana', lat: 32.52, lon: -117.117, character: 'waterfront'},
    {name: 'Chapultepec', lat: 32.507, lon: -117.007, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const graz: CityDefinition = {
  placeId: '2778067',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['greenTram', 'bicycle'],
  landmarks: {
    clockTower: {
      lat: 47.074,
      lon: 15.438,
      name: {en: 'Graz Clock Tower', de: 'Grazer Uhrturm', es: 'Torre del Reloj', fr: 'Tour de l’Horloge', it: 'Torre dell’Orologio', pt: 'Torre do Relógio'},
    },
    kunsthaus: {lat: 47.071, lon: 15.434, name: {en: 'Kunsthaus Graz'}},
  },
  neighborhoods: [
    {name: 'Innere Stadt', lat: 47.071, lon: 15.439, character: 'oldTown'},
    {name: 'Lend', lat: 47.076, lon: 15.428, character: 'nightlife'},
    {name: 'Geidorf', lat: 47.083, lon: 15.446, character: 'leafy'},
  ],
};

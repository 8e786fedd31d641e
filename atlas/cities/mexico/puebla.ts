import type {CityDefinition} from '@veduta/atlas/listedCity';

export const puebla: CityDefinition = {
  placeId: '3521081',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 19.043, lon: -98.198, name: {en: 'Puebla Cathedral', es: 'Catedral de Puebla', pt: 'Catedral de Puebla'}},
    cholula: {lat: 19.058, lon: -98.302, name: {en: 'Los Remedios, Cholula', es: 'Santuario de los Remedios'}},
    popocatepetl: {lat: 19.023, lon: -98.622, name: {en: 'Popocatépetl'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: 19.043, lon: -98.198, character: 'oldTown'},
    {name: 'Analco', lat: 19.038, lon: -98.191, character: 'oldTown'},
    {name: 'La Paz', lat: 19.054, lon: -98.227, character: 'nightlife'},
    {name: 'Angelópolis', lat: 19.03, lon: -98.233, character: 'towers'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const paris: CityDefinition = {
  placeId: '2988507',
  name: {en: 'Paris', es: 'París', it: 'Parigi'},
  terrain: ['river'],
  houseKits: ['haussmann'],
  streetLife: ['tourBoat', 'scooter', 'bicycle'],
  landmarks: {
    eiffelTower: {lat: 48.858, lon: 2.294, name: {en: 'Eiffel Tower', es: 'Torre Eiffel', fr: 'Tour Eiffel', de: 'Eiffelturm', it: 'Torre Eiffel', pt: 'Torre Eiffel'}},
    notreDame: {lat: 48.853, lon: 2.35, name: {en: 'Notre-Dame'}},
    arcDeTriomphe: {lat: 48.874, lon: 2.295, name: {en: 'Arc de Triomphe', es: 'Arco de Triunfo', de: 'Triumphbogen', it: 'Arco di Trionfo', pt: 'Arco do Triunfo'}},
  },
  neighborhoods: [
    {name: 'Le Marais', lat: 48.859, lon: 2.36, character: 'oldTown'},
    {name: 'Quartier Latin', lat: 48.849, lon: 2.346, character: 'oldTown'},
    {name: 'Saint-Germain-des-Prés', lat: 48.854, lon: 2.333, character: 'oldTown'},
    {name: 'Montmartre', lat: 48.887, lon: 2.341, character: 'oldTown'},
    {name: 'Île de la Cité', lat: 48.855, lon: 2.347, character: 'waterfront'},
    {name: 'Pigalle', lat: 48.882, lon: 2.337, character: 'nightlife'},
    {name: 'Bastille', lat: 48.853, lon: 2.369, character: 'nightlife'},
    {name: 'Belleville', lat: 48.872, lon: 2.383, character: 'nightlife'},
    {name: 'Canal Saint-Martin', lat: 48.873, lon: 2.364, character: 'waterfront'},
    {name: 'Passy', lat: 48.858, lon: 2.28, character: 'leafy'},
    {name: 'Batignolles', lat: 48.887, lon: 2.317, character: 'leafy'},
    {name: 'Montparnasse', lat: 48.842, lon: 2.326, character: 'nightlife'},
    {name: 'Beaugrenelle', lat: 48.849, lon: 2.284, character: 'towers'},
    {name: 'Olympiades', lat: 48.825, lon: 2.365, character: 'towers'},
    {name: 'Bercy', lat: 48.835, lon: 2.384, character: 'waterfront'},
  ],
};

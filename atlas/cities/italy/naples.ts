import type {CityDefinition} from '@veduta/atlas/listedCity';

export const naples: CityDefinition = {
  placeId: '3172394',
  terrain: ['coast', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter', 'ferry', 'sailboat'],
  landmarks: {
    castelNuovo: {lat: 40.838, lon: 14.253, name: {en: 'Castel Nuovo', it: 'Maschio Angioino'}},
    vesuvius: {lat: 40.821, lon: 14.426, name: {en: 'Mount Vesuvius', it: 'Vesuvio', es: 'Vesubio', fr: 'Vésuve', de: 'Vesuv', pt: 'Vesúvio'}},
    sanFrancescoDiPaola: {lat: 40.835, lon: 14.247, name: {en: 'Piazza del Plebiscito'}},
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 40.85, lon: 14.257, character: 'oldTown'},
    {name: 'Chiaia', lat: 40.834, lon: 14.236, character: 'waterfront'},
    {name: 'Quartieri Spagnoli', lat: 40.842, lon: 14.246, character: 'nightlife'},
    {name: 'Vomero', lat: 40.845, lon: 14.229, character: 'leafy'},
    {name: 'Centro Direzionale', lat: 40.858, lon: 14.281, character: 'towers'},
  ],
};

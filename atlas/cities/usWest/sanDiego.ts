import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanDiego: CityDefinition = {
  placeId: '5391811',
  name: {en: 'San Diego'},
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['southwestern', 'highRise'],
  streetLife: ['sailboat', 'redTram'],
  landmarks: {
    californiaTower: {lat: 32.731, lon: -117.152, name: {en: 'California Tower', es: 'Torre de California'}},
    hotelDelCoronado: {lat: 32.681, lon: -117.178, name: {en: 'Hotel del Coronado'}},
    coronadoBridge: {lat: 32.689, lon: -117.153, name: {en: 'Coronado Bridge', es: 'Puente de Coronado', fr: 'Pont de Coronado', it: 'Ponte di Coronado', pt: 'Ponte de Coronado'}},
  },
  neighborhoods: [
    {name: 'Gaslamp Quarter', lat: 32.711, lon: -117.16, character: 'nightlife'},
    {name: 'La Jolla', lat: 32.845, lon: -117.274, character: 'waterfront'},
    {name: 'Old Town', lat: 32.754, lon: -117.197, character: 'oldTown'},
    {name: 'Little Italy', lat: 32.724, lon: -117.168, character: 'nightlife'},
    {name: 'Pacific Beach', lat: 32.798, lon: -117.245, character: 'waterfront'},
    {name: 'North Park', lat: 32.747, lon: -117.13, character: 'nightlife'},
    {name: 'Hillcrest', lat: 32.748, lon: -117.163, character: 'nightlife'},
    {name: 'Ocean Beach', lat: 32.746, lon: -117.248, character: 'waterfront'},
    {name: 'Mission Beach', lat: 32.777, lon: -117.252, character: 'waterfront'},
    {name: 'East Village', lat: 32.711, lon: -117.152, character: 'towers'},
    {name: 'Mission Hills', lat: 32.753, lon: -117.181, character: 'leafy'},
    {name: 'Bankers Hill', lat: 32.732, lon: -117.162, character: 'leafy'},
  ],
};

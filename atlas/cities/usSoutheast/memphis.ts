import type {CityDefinition} from '@veduta/atlas/listedCity';

export const memphis: CityDefinition = {
  placeId: '4641239',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    pyramid: {lat: 35.156, lon: -90.052, name: {en: 'Memphis Pyramid', es: 'Pirámide de Memphis'}},
    hernandoDeSotoBridge: {lat: 35.153, lon: -90.064, name: {en: 'Hernando de Soto Bridge'}},
    graceland: {lat: 35.046, lon: -90.023, name: {en: 'Graceland'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 35.146, lon: -90.052, character: 'towers'},
    {name: 'Beale Street', lat: 35.139, lon: -90.052, character: 'nightlife'},
    {name: 'Harbor Town', lat: 35.168, lon: -90.053, character: 'waterfront'},
    {name: 'Central Gardens', lat: 35.13, lon: -90.008, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mumbai: CityDefinition = {
  placeId: '1275339',
  name: {en: 'Mumbai', es: 'Bombay', fr: 'Bombay'},
  terrain: ['coast'],
  houseKits: ['southAsian', 'highRise'],
  streetLife: ['blackTaxi', 'doubleDeckerBus', 'tukTuk', 'ferry'],
  landmarks: {
    gatewayOfIndia: {lat: 18.922, lon: 72.835, name: {en: 'Gateway of India', es: 'Puerta de la India', fr: 'Porte de l’Inde', it: 'Portale dell’India', pt: 'Portal da Índia'}},
    terminus: {
      lat: 18.94,
      lon: 72.835,
      name: {
        en: 'Chhatrapati Shivaji Maharaj Terminus',
        es: 'Estación Chhatrapati Shivaji',
        fr: 'Gare Chhatrapati Shivaji',
        it: 'Stazione Chhatrapati Shivaji',
        pt: 'Estação Chhatrapati Shivaji',
      },
    },
    seaLink: {lat: 19.036, lon: 72.817, name: {en: 'Bandra–Worli Sea Link'}},
  },
  neighborhoods: [
    {name: 'Colaba', lat: 18.915, lon: 72.826, character: 'waterfront'},
    {name: 'Bandra', lat: 19.06, lon: 72.83, character: 'nightlife'},
    {name: 'Fort', lat: 18.934, lon: 72.835, character: 'oldTown'},
    {name: 'Juhu', lat: 19.103, lon: 72.827, character: 'waterfront'},
    {name: 'Marine Drive', lat: 18.943, lon: 72.824, character: 'waterfront'},
    {name: 'Malabar Hill', lat: 18.955, lon: 72.799, character: 'leafy'},
    {name: 'Worli', lat: 19.008, lon: 72.817, character: 'towers'},
    {name: 'Lower Parel', lat: 18.996, lon: 72.83, character: 'towers'},
    {name: 'Nariman Point', lat: 18.926, lon: 72.823, character: 'towers'},
    {name: 'Dadar', lat: 19.021, lon: 72.842, character: 'leafy'},
    {name: 'Andheri', lat: 19.128, lon: 72.838, character: 'nightlife'},
    {name: 'Powai', lat: 19.119, lon: 72.907, character: 'leafy'},
    {name: 'Girgaon', lat: 18.954, lon: 72.818, character: 'oldTown'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const philadelphia: CityDefinition = {
  placeId: '4560349',
  name: {en: 'Philadelphia', es: 'Filadelfia', fr: 'Philadelphie', it: 'Filadelfia', pt: 'Filadélfia'},
  terrain: ['river'],
  houseKits: ['brownstone', 'highRise'],
  streetLife: ['greenTram', 'bicycle', 'tourBoat'],
  landmarks: {
    independenceHall: {lat: 39.949, lon: -75.15, name: {en: 'Independence Hall'}},
    libertyBell: {
      lat: 39.95,
      lon: -75.15,
      name: {en: 'Liberty Bell', es: 'Campana de la Libertad', fr: 'Cloche de la Liberté', de: 'Freiheitsglocke', it: 'Campana della Libertà', pt: 'Sino da Liberdade'},
    },
    cityHall: {
      lat: 39.952,
      lon: -75.164,
      name: {
        en: 'Philadelphia City Hall',
        es: 'Ayuntamiento de Filadelfia',
        fr: 'Hôtel de ville de Philadelphie',
        de: 'Rathaus von Philadelphia',
        it: 'Municipio di Filadelfia',
        pt: 'Prefeitura da Filadélfia',
      },
    },
  },
  neighborhoods: [
    {name: 'Center City', lat: 39.953, lon: -75.166, character: 'towers'},
    {name: 'Old City', lat: 39.952, lon: -75.144, character: 'oldTown'},
    {name: 'Society Hill', lat: 39.944, lon: -75.148, character: 'oldTown'},
    {name: 'Rittenhouse Square', lat: 39.949, lon: -75.172, character: 'leafy'},
    {name: 'Fishtown', lat: 39.971, lon: -75.132, character: 'nightlife'},
    {name: 'Northern Liberties', lat: 39.964, lon: -75.141, character: 'nightlife'},
    {name: 'Fairmount', lat: 39.969, lon: -75.175, character: 'leafy'},
    {name: 'University City', lat: 39.952, lon: -75.194, character: 'towers'},
    {name: 'Queen Village', lat: 39.938, lon: -75.149, character: 'oldTown'},
    {name: 'East Passyunk', lat: 39.929, lon: -75.164, character: 'nightlife'},
    {name: 'Penn’s Landing', lat: 39.946, lon: -75.141, character: 'waterfront'},
    {name: 'Chestnut Hill', lat: 40.073, lon: -75.205, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const losAngeles: CityDefinition = {
  placeId: '5368361',
  name: {en: 'Los Angeles', es: 'Los Ángeles'},
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['southwestern', 'highRise'],
  streetLife: ['classicCar', 'sailboat'],
  landmarks: {
    hollywoodHills: {
      lat: 34.134,
      lon: -118.322,
      name: {en: 'Hollywood Hills', es: 'Colinas de Hollywood', fr: 'Collines d’Hollywood', it: 'Colline di Hollywood', pt: 'Colinas de Hollywood'},
    },
    griffithObservatory: {
      lat: 34.119,
      lon: -118.3,
      name: {
        en: 'Griffith Observatory',
        es: 'Observatorio Griffith',
        fr: 'Observatoire Griffith',
        de: 'Griffith-Observatorium',
        it: 'Osservatorio Griffith',
        pt: 'Observatório Griffith',
      },
    },
    cityHall: {
      lat: 34.054,
      lon: -118.243,
      name: {
        en: 'Los Angeles City Hall',
        es: 'Ayuntamiento de Los Ángeles',
        fr: 'Hôtel de ville de Los Angeles',
        de: 'Rathaus von Los Angeles',
        it: 'Municipio di Los Angeles',
        pt: 'Prefeitura de Los Angeles',
      },
    },
    santaMonicaPier: {lat: 34.009, lon: -118.498, name: {en: 'Santa Monica Pier', es: 'Muelle de Santa Mónica', fr: 'Jetée de Santa Monica', pt: 'Píer de Santa Mônica'}},
    capitolRecordsBuilding: {lat: 34.103, lon: -118.326, name: {en: 'Capitol Records Building'}},
    disneyConcertHall: {lat: 34.055, lon: -118.25, name: {en: 'Walt Disney Concert Hall'}},
    themeBuilding: {lat: 33.944, lon: -118.402, name: {en: 'LAX Theme Building'}},
  },
  neighborhoods: [
    {name: 'Hollywood', lat: 34.101, lon: -118.329, character: 'nightlife'},
    {name: 'Downtown', lat: 34.049, lon: -118.253, character: 'towers'},
    {name: 'Venice', lat: 33.988, lon: -118.468, character: 'waterfront'},
    {name: 'Silver Lake', lat: 34.087, lon: -118.27, character: 'leafy'},
    {name: 'Koreatown', lat: 34.062, lon: -118.301, character: 'nightlife'},
    {name: 'Echo Park', lat: 34.078, lon: -118.26, character: 'leafy'},
    {name: 'Los Feliz', lat: 34.108, lon: -118.288, character: 'leafy'},
    {name: 'Westwood', lat: 34.061, lon: -118.444, character: 'leafy'},
    {name: 'Arts District', lat: 34.042, lon: -118.233, character: 'nightlife'},
    {name: 'Century City', lat: 34.058, lon: -118.417, character: 'towers'},
    {name: 'Chinatown', lat: 34.064, lon: -118.238, character: 'oldTown'},
    {name: 'San Pedro', lat: 33.736, lon: -118.292, character: 'waterfront'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const stLouis: CityDefinition = {
  placeId: '4407066',
  name: {en: 'St. Louis', es: 'San Luis', fr: 'Saint-Louis'},
  terrain: ['river'],
  houseKits: ['brownstone', 'northAmerican'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    gatewayArch: {lat: 38.625, lon: -90.185, name: {en: 'Gateway Arch', es: 'Arco Gateway'}},
    oldCourthouse: {lat: 38.626, lon: -90.189, name: {en: 'Old Courthouse'}},
    buschStadium: {lat: 38.623, lon: -90.193, name: {en: 'Busch Stadium'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 38.628, lon: -90.192, character: 'towers'},
    {name: 'Soulard', lat: 38.605, lon: -90.208, character: 'oldTown'},
    {name: 'Central West End', lat: 38.642, lon: -90.257, character: 'leafy'},
    {name: 'The Hill', lat: 38.617, lon: -90.277, character: 'oldTown'},
    {name: 'Lafayette Square', lat: 38.617, lon: -90.214, character: 'oldTown'},
    {name: 'The Grove', lat: 38.627, lon: -90.257, character: 'nightlife'},
    {name: 'Tower Grove South', lat: 38.597, lon: -90.257, character: 'leafy'},
    {name: 'Shaw', lat: 38.613, lon: -90.249, character: 'leafy'},
    {name: 'Laclede’s Landing', lat: 38.631, lon: -90.184, character: 'waterfront'},
    {name: 'Grand Center', lat: 38.64, lon: -90.231, character: 'nightlife'},
    {name: 'Benton Park', lat: 38.599, lon: -90.221, character: 'oldTown'},
  ],
};

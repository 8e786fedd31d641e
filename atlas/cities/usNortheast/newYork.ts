import type {CityDefinition} from '@veduta/atlas/listedCity';

export const newYork: CityDefinition = {
  placeId: '5128581',
  name: {en: 'New York', es: 'Nueva York', pt: 'Nova York'},
  terrain: ['coast', 'river'],
  houseKits: ['brownstone', 'highRise'],
  streetLife: ['yellowTaxi', 'ferry'],
  landmarks: {
    statueOfLiberty: {
      lat: 40.689,
      lon: -74.044,
      name: {en: 'Statue of Liberty', es: 'Estatua de la Libertad', fr: 'Statue de la Liberté', de: 'Freiheitsstatue', it: 'Statua della Libertà', pt: 'Estátua da Liberdade'},
    },
    empireStateBuilding: {lat: 40.748, lon: -73.986, name: {en: 'Empire State Building', es: 'Edificio Empire State'}},
    brooklynBridge: {lat: 40.706, lon: -73.996, name: {en: 'Brooklyn Bridge', es: 'Puente de Brooklyn', fr: 'Pont de Brooklyn', it: 'Ponte di Brooklyn', pt: 'Ponte do Brooklyn'}},
  },
  neighborhoods: [
    {name: 'Midtown', lat: 40.755, lon: -73.984, character: 'towers'},
    {name: 'Financial District', lat: 40.708, lon: -74.009, character: 'towers'},
    {name: 'Greenwich Village', lat: 40.734, lon: -74.001, character: 'oldTown'},
    {name: 'SoHo', lat: 40.723, lon: -74.001, character: 'oldTown'},
    {name: 'East Village', lat: 40.727, lon: -73.984, character: 'nightlife'},
    {name: 'Lower East Side', lat: 40.716, lon: -73.986, character: 'nightlife'},
    {name: 'Chelsea', lat: 40.746, lon: -74.001, character: 'nightlife'},
    {name: 'Upper West Side', lat: 40.787, lon: -73.975, character: 'leafy'},
    {name: 'Upper East Side', lat: 40.774, lon: -73.957, character: 'leafy'},
    {name: 'Harlem', lat: 40.811, lon: -73.946, character: 'oldTown'},
    {name: 'Williamsburg', lat: 40.714, lon: -73.957, character: 'nightlife'},
    {name: 'Dumbo', lat: 40.703, lon: -73.989, character: 'waterfront'},
    {name: 'Park Slope', lat: 40.671, lon: -73.981, character: 'leafy'},
    {name: 'Long Island City', lat: 40.745, lon: -73.949, character: 'towers'},
    {name: 'Coney Island', lat: 40.575, lon: -73.985, character: 'waterfront'},
  ],
};

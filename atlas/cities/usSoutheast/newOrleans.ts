import type {CityDefinition} from '@veduta/atlas/listedCity';

export const newOrleans: CityDefinition = {
  placeId: '4335045',
  name: {en: 'New Orleans', es: 'Nueva Orleans', fr: 'La Nouvelle-Orléans', pt: 'Nova Orleans'},
  terrain: ['river'],
  houseKits: ['caribbean', 'victorian'],
  streetLife: ['paddleSteamer', 'greenTram', 'redTram'],
  landmarks: {
    stLouisCathedral: {
      lat: 29.958,
      lon: -90.064,
      name: {en: 'St. Louis Cathedral', es: 'Catedral de San Luis', fr: 'Cathédrale Saint-Louis', it: 'Cattedrale di San Luigi', pt: 'Catedral de São Luís'},
    },
    laBrancheHouse: {lat: 29.958, lon: -90.065, name: {en: 'LaBranche House', es: 'Casa LaBranche', fr: 'Maison LaBranche'}},
    superdome: {lat: 29.951, lon: -90.081, name: {en: 'Superdome'}},
  },
  neighborhoods: [
    {name: 'French Quarter', lat: 29.958, lon: -90.065, character: 'oldTown'},
    {name: 'Garden District', lat: 29.929, lon: -90.084, character: 'leafy'},
    {name: 'Central Business District', lat: 29.95, lon: -90.072, character: 'towers'},
    {name: 'Warehouse District', lat: 29.943, lon: -90.067, character: 'nightlife'},
    {name: 'Marigny', lat: 29.965, lon: -90.055, character: 'nightlife'},
    {name: 'Bywater', lat: 29.963, lon: -90.04, character: 'waterfront'},
    {name: 'Tremé', lat: 29.968, lon: -90.073, character: 'oldTown'},
    {name: 'Uptown', lat: 29.926, lon: -90.11, character: 'leafy'},
    {name: 'Mid-City', lat: 29.973, lon: -90.098, character: 'leafy'},
    {name: 'Algiers Point', lat: 29.952, lon: -90.051, character: 'waterfront'},
    {name: 'Carrollton', lat: 29.948, lon: -90.128, character: 'leafy'},
    {name: 'Lakeview', lat: 30.006, lon: -90.108, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const medellin: CityDefinition = {
  placeId: '3674962',
  terrain: ['river', 'mountains'],
  houseKits: ['andean', 'highRise'],
  landmarks: {
    coltejerBuilding: {lat: 6.25, lon: -75.566, name: {en: 'Coltejer Building', es: 'Edificio Coltejer'}},
    palaceOfCulture: {lat: 6.252, lon: -75.568, name: {en: 'Palace of Culture', es: 'Palacio de la Cultura'}},
  },
  neighborhoods: [
    {name: 'La Candelaria', lat: 6.249, lon: -75.568, character: 'towers'},
    {name: 'El Poblado', lat: 6.209, lon: -75.568, character: 'nightlife'},
    {name: 'Laureles', lat: 6.245, lon: -75.594, character: 'leafy'},
  ],
};

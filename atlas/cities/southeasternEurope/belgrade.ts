import type {CityDefinition} from '@veduta/atlas/listedCity';

export const belgrade: CityDefinition = {
  placeId: '792680',
  terrain: ['river', 'hills'],
  houseKits: ['easternEuropean', 'gruenderzeit'],
  streetLife: ['redTram'],
  landmarks: {
    stSavaChurch: {
      lat: 44.798,
      lon: 20.469,
      name: {en: 'Church of Saint Sava', es: 'Templo de San Sava', fr: 'Église Saint-Sava', de: 'Dom des Heiligen Sava', it: 'Tempio di San Sava', pt: 'Templo de São Sava'},
    },
    genexTower: {lat: 44.82, lon: 20.405, name: {en: 'Genex Tower', es: 'Torre Genex', it: 'Torre Genex', pt: 'Torre Genex', fr: 'Tour Genex', de: 'Genex-Turm'}},
  },
  neighborhoods: [
    {name: 'Dorćol', lat: 44.823, lon: 20.462, character: 'oldTown'},
    {name: 'Savamala', lat: 44.813, lon: 20.452, character: 'nightlife'},
    {name: 'Vračar', lat: 44.798, lon: 20.476, character: 'leafy'},
    {name: 'Dedinje', lat: 44.772, lon: 20.457, character: 'leafy'},
  ],
};

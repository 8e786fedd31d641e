import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santiago: CityDefinition = {
  placeId: '3871336',
  name: {en: 'Santiago', de: 'Santiago de Chile', it: 'Santiago del Cile'},
  terrain: ['mountains'],
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['blackTaxi', 'bicycle'],
  landmarks: {
    granTorre: {lat: -33.417, lon: -70.607, name: {en: 'Gran Torre Santiago'}},
    sanCristobal: {
      lat: -33.425,
      lon: -70.633,
      name: {en: 'San Cristóbal Hill', es: 'Cerro San Cristóbal', fr: 'Colline San Cristóbal', de: 'Cerro San Cristóbal', it: 'Cerro San Cristóbal', pt: 'Cerro San Cristóbal'},
    },
    laMoneda: {
      lat: -33.443,
      lon: -70.654,
      name: {en: 'La Moneda Palace', es: 'Palacio de La Moneda', fr: 'Palais de la Moneda', de: 'La Moneda', it: 'Palazzo della Moneda', pt: 'Palácio de La Moneda'},
    },
  },
  neighborhoods: [
    {name: 'Centro', lat: -33.438, lon: -70.651, character: 'oldTown'},
    {name: 'Bellavista', lat: -33.432, lon: -70.635, character: 'nightlife'},
    {name: 'Lastarria', lat: -33.438, lon: -70.64, character: 'oldTown'},
    {name: 'Providencia', lat: -33.428, lon: -70.613, character: 'leafy'},
    {name: 'El Golf', lat: -33.416, lon: -70.596, character: 'towers'},
    {name: 'Barrio Italia', lat: -33.447, lon: -70.624, character: 'nightlife'},
    {name: 'Barrio Brasil', lat: -33.44, lon: -70.666, character: 'oldTown'},
    {name: 'Barrio Yungay', lat: -33.438, lon: -70.675, character: 'oldTown'},
    {name: 'República', lat: -33.452, lon: -70.668, character: 'oldTown'},
  ],
};

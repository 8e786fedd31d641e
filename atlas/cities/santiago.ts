import type {ListedCity} from '@veduta/atlas/listedCity';

export const santiago: ListedCity = {
  id: 'santiago',
  placeId: '3871336',
  name: {en: 'Santiago', de: 'Santiago de Chile', it: 'Santiago del Cile'},
  country: 'CL',
  terrain: {coast: false, river: false, lake: false, relief: 'mountains'},
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['blackTaxi', 'bicycle'],
  landmarks: [
    {id: 'santiago/granTorre', name: {en: 'Gran Torre Santiago'}},
    {
      id: 'santiago/sanCristobal',
      name: {en: 'San Cristóbal Hill', es: 'Cerro San Cristóbal', fr: 'Colline San Cristóbal', de: 'Cerro San Cristóbal', it: 'Cerro San Cristóbal', pt: 'Cerro San Cristóbal'},
    },
    {
      id: 'santiago/laMoneda',
      name: {en: 'La Moneda Palace', es: 'Palacio de La Moneda', fr: 'Palais de la Moneda', de: 'La Moneda', it: 'Palazzo della Moneda', pt: 'Palácio de La Moneda'},
    },
  ],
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

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const leeds: CityDefinition = {
  placeId: '2644688',
  terrain: ['river'],
  houseKits: ['british', 'highRise'],
  landmarks: {
    townHall: {
      lat: 53.8,
      lon: -1.55,
      name: {en: 'Leeds Town Hall', es: 'Ayuntamiento de Leeds', fr: 'Hôtel de ville de Leeds', de: 'Rathaus von Leeds', it: 'Municipio di Leeds', pt: 'Prefeitura de Leeds'},
    },
  },
  neighborhoods: [
    {name: 'City Centre', lat: 53.798, lon: -1.544, character: 'towers'},
    {name: 'Headingley', lat: 53.82, lon: -1.578, character: 'nightlife'},
    {name: 'Chapel Allerton', lat: 53.829, lon: -1.538, character: 'leafy'},
    {name: 'Leeds Dock', lat: 53.791, lon: -1.533, character: 'waterfront'},
    {name: 'Roundhay', lat: 53.835, lon: -1.505, character: 'leafy'},
  ],
};

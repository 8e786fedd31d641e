import type {CityDefinition} from '@veduta/atlas/listedCity';

export const leHavre: CityDefinition = {
  placeId: '3003796',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['haussmann', 'easternEuropean'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    stJosephsChurch: {
      lat: 49.491,
      lon: 0.101,
      name: {en: 'St Joseph’s Church', fr: 'Église Saint-Joseph', de: 'Kirche St. Joseph', es: 'Iglesia de San José', it: 'Chiesa di San Giuseppe', pt: 'Igreja de São José'},
    },
    volcan: {lat: 49.49, lon: 0.107, name: {en: 'Le Volcan'}},
  },
  neighborhoods: [
    {name: 'Centre-ville', lat: 49.492, lon: 0.108, character: 'waterfront'},
    {name: 'Saint-François', lat: 49.488, lon: 0.115, character: 'oldTown'},
    {name: 'Sanvic', lat: 49.508, lon: 0.112, character: 'leafy'},
  ],
};

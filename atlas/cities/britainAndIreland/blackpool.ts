import type {CityDefinition} from '@veduta/atlas/listedCity';

export const blackpool: CityDefinition = {
  placeId: '2655459',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['british'],
  streetLife: ['greenTram'],
  landmarks: {
    tower: {lat: 53.816, lon: -3.055, name: {en: 'Blackpool Tower', es: 'Torre de Blackpool', pt: 'Torre de Blackpool', fr: 'Tour de Blackpool', it: 'Torre di Blackpool'}},
  },
  neighborhoods: [
    {name: 'Town Centre', lat: 53.817, lon: -3.052, character: 'nightlife'},
    {name: 'South Shore', lat: 53.795, lon: -3.053, character: 'waterfront'},
    {name: 'Stanley Park', lat: 53.813, lon: -3.026, character: 'leafy'},
  ],
};

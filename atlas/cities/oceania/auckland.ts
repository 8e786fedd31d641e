import type {CityDefinition} from '@veduta/atlas/listedCity';

export const auckland: CityDefinition = {
  placeId: '2193733',
  name: {en: 'Auckland'},
  terrain: ['coast', 'hills'],
  houseKits: ['australian', 'highRise'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    skyTower: {lat: -36.848, lon: 174.762, name: {en: 'Sky Tower'}},
    harbourBridge: {lat: -36.83, lon: 174.746, name: {en: 'Auckland Harbour Bridge'}},
    warMemorialMuseum: {
      lat: -36.86,
      lon: 174.778,
      name: {en: 'Auckland Museum', es: 'Museo de Auckland', fr: 'Musée d’Auckland', it: 'Museo di Auckland', pt: 'Museu de Auckland'},
    },
  },
  neighborhoods: [
    {name: 'Auckland CBD', lat: -36.85, lon: 174.764, character: 'towers'},
    {name: 'Ponsonby', lat: -36.852, lon: 174.743, character: 'nightlife'},
    {name: 'Viaduct Harbour', lat: -36.843, lon: 174.761, character: 'waterfront'},
    {name: 'Parnell', lat: -36.855, lon: 174.781, character: 'oldTown'},
    {name: 'Devonport', lat: -36.83, lon: 174.797, character: 'oldTown'},
    {name: 'Mount Eden', lat: -36.882, lon: 174.761, character: 'leafy'},
    {name: 'Newmarket', lat: -36.87, lon: 174.778, character: 'towers'},
    {name: 'Mission Bay', lat: -36.85, lon: 174.831, character: 'waterfront'},
    {name: 'Grey Lynn', lat: -36.861, lon: 174.736, character: 'leafy'},
    {name: 'Remuera', lat: -36.88, lon: 174.799, character: 'leafy'},
    {name: 'Karangahape Road', lat: -36.858, lon: 174.759, character: 'nightlife'},
  ],
};

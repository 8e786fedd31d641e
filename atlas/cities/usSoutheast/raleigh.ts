import type {CityDefinition} from '@veduta/atlas/listedCity';

export const raleigh: CityDefinition = {
  placeId: '4487042',
  terrain: [],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    dortonArena: {lat: 35.794, lon: -78.71, name: {en: 'Dorton Arena'}},
    memorialBelltower: {lat: 35.786, lon: -78.664, name: {en: 'Memorial Belltower'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 35.778, lon: -78.639, character: 'towers'},
    {name: 'Glenwood South', lat: 35.787, lon: -78.647, character: 'nightlife'},
    {name: 'Oakwood', lat: 35.786, lon: -78.631, character: 'oldTown'},
    {name: 'Five Points', lat: 35.804, lon: -78.645, character: 'leafy'},
    {name: 'North Hills', lat: 35.837, lon: -78.642, character: 'towers'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const malmoe: CityDefinition = {
  placeId: '2692969',
  terrain: ['coast'],
  houseKits: ['nordic'],
  streetLife: ['bicycle', 'sailboat'],
  landmarks: {
    turningTorso: {lat: 55.613, lon: 12.976, name: {en: 'Turning Torso'}},
  },
  neighborhoods: [
    {name: 'Västra Hamnen', lat: 55.614, lon: 12.98, character: 'waterfront'},
    {name: 'Gamla Staden', lat: 55.605, lon: 13.0, character: 'oldTown'},
    {name: 'Möllevången', lat: 55.591, lon: 13.008, character: 'nightlife'},
  ],
};

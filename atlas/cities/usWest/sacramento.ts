import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sacramento: CityDefinition = {
  placeId: '5389489',
  terrain: ['river'],
  houseKits: ['victorian', 'highRise'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    towerBridge: {lat: 38.581, lon: -121.508, name: {en: 'Tower Bridge'}},
    stateCapitol: {lat: 38.577, lon: -121.493, name: {en: 'California State Capitol', es: 'Capitolio de California'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 38.58, lon: -121.494, character: 'towers'},
    {name: 'Old Sacramento', lat: 38.583, lon: -121.505, character: 'oldTown'},
    {name: 'Midtown', lat: 38.573, lon: -121.479, character: 'nightlife'},
    {name: 'Land Park', lat: 38.547, lon: -121.499, character: 'leafy'},
  ],
};

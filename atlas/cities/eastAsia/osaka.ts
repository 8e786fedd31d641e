import type {CityDefinition} from '@veduta/atlas/listedCity';

export const osaka: CityDefinition = {
  placeId: '1853909',
  name: {en: 'Osaka'},
  terrain: ['river'],
  houseKits: ['japanese', 'highRise'],
  streetLife: ['tourBoat', 'bicycle', 'blackTaxi'],
  landmarks: {
    osakaCastle: {
      lat: 34.687,
      lon: 135.526,
      name: {en: 'Osaka Castle', es: 'Castillo de Osaka', fr: 'Château d’Osaka', de: 'Burg Osaka', it: 'Castello di Osaka', pt: 'Castelo de Osaka'},
    },
    tsutenkaku: {lat: 34.653, lon: 135.506, name: {en: 'Tsūtenkaku'}},
    umedaSkyBuilding: {lat: 34.705, lon: 135.49, name: {en: 'Umeda Sky Building'}},
  },
  neighborhoods: [
    {name: 'Umeda', lat: 34.702, lon: 135.497, character: 'towers'},
    {name: 'Namba', lat: 34.665, lon: 135.501, character: 'nightlife'},
    {name: 'Shinsaibashi', lat: 34.675, lon: 135.5, character: 'nightlife'},
    {name: 'Shinsekai', lat: 34.652, lon: 135.506, character: 'nightlife'},
    {name: 'Tennōji', lat: 34.647, lon: 135.514, character: 'towers'},
    {name: 'Nakanoshima', lat: 34.692, lon: 135.495, character: 'waterfront'},
    {name: 'Nakazakichō', lat: 34.707, lon: 135.505, character: 'oldTown'},
    {name: 'Kyōbashi', lat: 34.697, lon: 135.533, character: 'nightlife'},
    {name: 'Tsuruhashi', lat: 34.665, lon: 135.53, character: 'oldTown'},
    {name: 'Tempozan', lat: 34.656, lon: 135.431, character: 'waterfront'},
    {name: 'Morinomiya', lat: 34.681, lon: 135.533, character: 'leafy'},
    {name: 'Sumiyoshi', lat: 34.613, lon: 135.494, character: 'oldTown'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const phoenix: CityDefinition = {
  placeId: '5308655',
  terrain: ['hills'],
  houseKits: ['southwestern', 'highRise'],
  landmarks: {
    camelbackMountain: {lat: 33.515, lon: -111.962, name: {en: 'Camelback Mountain'}},
    tovreaCastle: {lat: 33.447, lon: -111.974, name: {en: 'Tovrea Castle'}},
    stateCapitol: {lat: 33.448, lon: -112.097, name: {en: 'Arizona State Capitol', es: 'Capitolio de Arizona'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 33.45, lon: -112.074, character: 'towers'},
    {name: 'Roosevelt Row', lat: 33.459, lon: -112.07, character: 'nightlife'},
    {name: 'Encanto', lat: 33.479, lon: -112.078, character: 'leafy'},
  ],
};

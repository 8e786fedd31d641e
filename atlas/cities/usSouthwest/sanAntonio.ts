import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanAntonio: CityDefinition = {
  placeId: '4726206',
  terrain: ['river'],
  houseKits: ['southwestern', 'highRise'],
  streetLife: ['tourBoat'],
  landmarks: {
    alamo: {lat: 29.426, lon: -98.486, name: {en: 'The Alamo', es: 'El Álamo', fr: 'Fort Alamo', de: 'Alamo', it: 'Alamo', pt: 'Álamo'}},
    towerOfTheAmericas: {lat: 29.419, lon: -98.484, name: {en: 'Tower of the Americas', es: 'Torre de las Américas'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 29.425, lon: -98.491, character: 'waterfront'},
    {name: 'King William', lat: 29.413, lon: -98.492, character: 'oldTown'},
    {name: 'Monte Vista', lat: 29.456, lon: -98.493, character: 'leafy'},
  ],
};

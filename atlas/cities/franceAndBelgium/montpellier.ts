import type {CityDefinition} from '@veduta/atlas/listedCity';

export const montpellier: CityDefinition = {
  placeId: '2992166',
  terrain: [],
  houseKits: ['mediterranean', 'haussmann'],
  streetLife: ['blueTram'],
  landmarks: {
    peyrou: {lat: 43.611, lon: 3.87, name: {en: 'Promenade du Peyrou'}},
  },
  neighborhoods: [
    {name: 'Écusson', lat: 43.611, lon: 3.877, character: 'oldTown'},
    {name: 'Antigone', lat: 43.608, lon: 3.89, character: 'towers'},
    {name: 'Aiguelongue', lat: 43.628, lon: 3.88, character: 'leafy'},
  ],
};

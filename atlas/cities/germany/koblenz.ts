import type {CityDefinition} from '@veduta/atlas/listedCity';

export const koblenz: CityDefinition = {
  placeId: '2886946',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['tourBoat'],
  landmarks: {
    deutschesEck: {lat: 50.365, lon: 7.606, name: {en: 'Deutsches Eck'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 50.361, lon: 7.597, character: 'oldTown'},
    {name: 'Ehrenbreitstein', lat: 50.359, lon: 7.612, character: 'waterfront'},
    {name: 'Oberwerth', lat: 50.335, lon: 7.591, character: 'leafy'},
  ],
};

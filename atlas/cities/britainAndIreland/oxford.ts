import type {CityDefinition} from '@veduta/atlas/listedCity';

export const oxford: CityDefinition = {
  placeId: '2640729',
  name: {en: 'Oxford'},
  terrain: ['river'],
  houseKits: ['british'],
  streetLife: ['bicycle', 'doubleDeckerBus'],
  landmarks: {
    radcliffeCamera: {lat: 51.753, lon: -1.254, name: {en: 'Radcliffe Camera', es: 'Cámara Radcliffe'}},
    tomTower: {lat: 51.75, lon: -1.257, name: {en: 'Tom Tower'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 51.753, lon: -1.256, character: 'oldTown'},
    {name: 'Jericho', lat: 51.76, lon: -1.267, character: 'nightlife'},
    {name: 'Summertown', lat: 51.777, lon: -1.265, character: 'leafy'},
    {name: 'Headington', lat: 51.76, lon: -1.211, character: 'leafy'},
  ],
};

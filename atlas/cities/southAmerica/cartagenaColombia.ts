import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cartagenaColombia: CityDefinition = {
  placeId: '3687238',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    clockTower: {lat: 10.423, lon: -75.549, name: {en: 'Clock Tower Gate', es: 'Torre del Reloj'}},
    sanFelipeCastle: {lat: 10.422, lon: -75.539, name: {en: 'San Felipe Castle', es: 'Castillo de San Felipe'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 10.424, lon: -75.551, character: 'oldTown'},
    {name: 'Getsemaní', lat: 10.421, lon: -75.546, character: 'nightlife'},
    {name: 'Bocagrande', lat: 10.403, lon: -75.556, character: 'towers'},
  ],
};

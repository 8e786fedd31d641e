import type {CityDefinition} from '@veduta/atlas/listedCity';

export const wuppertal: CityDefinition = {
  placeId: '2805753',
  terrain: ['river', 'hills'],
  houseKits: ['gruenderzeit'],
  landmarks: {
    suspensionRailway: {
      lat: 51.256,
      lon: 7.148,
      name: {
        en: 'Wuppertal Suspension Railway',
        de: 'Wuppertaler Schwebebahn',
        es: 'Tren colgante de Wuppertal',
        fr: 'Train suspendu de Wuppertal',
        it: 'Ferrovia sospesa di Wuppertal',
        pt: 'Monotrilho suspenso de Wuppertal',
      },
    },
  },
  neighborhoods: [
    {name: 'Elberfeld', lat: 51.257, lon: 7.147, character: 'oldTown'},
    {name: 'Luisenviertel', lat: 51.256, lon: 7.137, character: 'nightlife'},
    {name: 'Zooviertel', lat: 51.241, lon: 7.109, character: 'leafy'},
  ],
};

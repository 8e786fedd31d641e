import type {CityDefinition} from '@veduta/atlas/listedCity';

export const grenoble: CityDefinition = {
  placeId: '3014728',
  terrain: ['river', 'mountains'],
  houseKits: ['haussmann'],
  streetLife: ['blueTram', 'bicycle'],
  landmarks: {
    bastille: {
      lat: 45.199,
      lon: 5.725,
      name: {
        en: 'Bastille and its cable car',
        fr: 'Téléphérique de la Bastille',
        de: 'Bastille-Seilbahn',
        es: 'Teleférico de la Bastilla',
        it: 'Funivia della Bastiglia',
        pt: 'Teleférico da Bastilha',
      },
    },
  },
  neighborhoods: [
    {name: 'Centre', lat: 45.191, lon: 5.728, character: 'oldTown'},
    {name: 'Europole', lat: 45.191, lon: 5.712, character: 'towers'},
    {name: 'Île Verte', lat: 45.195, lon: 5.74, character: 'leafy'},
  ],
};

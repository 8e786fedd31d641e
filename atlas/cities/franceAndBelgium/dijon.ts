import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dijon: CityDefinition = {
  placeId: '3021372',
  terrain: ['hills'],
  houseKits: ['haussmann'],
  landmarks: {
    ducalPalace: {
      lat: 47.322,
      lon: 5.042,
      name: {
        en: 'Palace of the Dukes of Burgundy',
        fr: 'Palais des ducs de Bourgogne',
        de: 'Herzogspalast',
        es: 'Palacio de los Duques de Borgoña',
        it: 'Palazzo dei duchi di Borgogna',
        pt: 'Palácio dos Duques da Borgonha',
      },
    },
  },
  neighborhoods: [
    {name: 'Centre', lat: 47.322, lon: 5.041, character: 'oldTown'},
    {name: 'Montchapet', lat: 47.331, lon: 5.03, character: 'leafy'},
  ],
};

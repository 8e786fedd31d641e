import type {CityDefinition} from '@veduta/atlas/listedCity';

export const volgograd: CityDefinition = {
  placeId: '472757',
  terrain: ['river'],
  houseKits: ['easternEuropean'],
  landmarks: {
    motherlandCalls: {
      lat: 48.742,
      lon: 44.537,
      name: {
        en: 'The Motherland Calls',
        es: '¡La Madre Patria llama!',
        fr: 'Statue de la Mère-Patrie',
        de: 'Mutter-Heimat-Statue',
        it: 'La Madre Patria chiama!',
        pt: 'Mãe Pátria',
      },
    },
  },
};

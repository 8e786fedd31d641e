import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lourdes: CityDefinition = {
  placeId: '2997395',
  terrain: ['river', 'mountains'],
  houseKits: ['haussmann'],
  landmarks: {
    sanctuary: {
      lat: 43.097,
      lon: -0.058,
      name: {
        en: 'Sanctuary of Lourdes',
        fr: 'Sanctuaire de Lourdes',
        de: 'Wallfahrtsbezirk Lourdes',
        es: 'Santuario de Lourdes',
        it: 'Santuario di Lourdes',
        pt: 'Santuário de Lourdes',
      },
    },
  },
};

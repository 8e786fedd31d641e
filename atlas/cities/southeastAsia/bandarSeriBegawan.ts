import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bandarSeriBegawan: CityDefinition = {
  placeId: '1820906',
  terrain: ['river', 'hills'],
  houseKits: ['southeastAsian'],
  streetLife: ['longtailBoat'],
  landmarks: {
    omarAliSaifuddienMosque: {
      lat: 4.889,
      lon: 114.939,
      name: {
        en: 'Omar Ali Saifuddien Mosque',
        es: 'Mezquita Omar Ali Saifuddien',
        fr: 'Mosquée Omar Ali Saifuddien',
        de: 'Omar-Ali-Saifuddin-Moschee',
        it: 'Moschea Omar Ali Saifuddien',
        pt: 'Mesquita Omar Ali Saifuddien',
      },
    },
  },
};

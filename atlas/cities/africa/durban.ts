import type {CityDefinition} from '@veduta/atlas/listedCity';

export const durban: CityDefinition = {
  placeId: '1007311',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['australian', 'highRise'],
  streetLife: ['minibus'],
  landmarks: {
    mosesMabhidaStadium: {
      lat: -29.829,
      lon: 31.03,
      name: {
        en: 'Moses Mabhida Stadium',
        es: 'Estadio Moses Mabhida',
        fr: 'Stade Moses-Mabhida',
        de: 'Moses-Mabhida-Stadion',
        it: 'Stadio Moses Mabhida',
        pt: 'Estádio Moses Mabhida',
      },
    },
  },
};

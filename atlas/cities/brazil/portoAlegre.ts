import type {CityDefinition} from '@veduta/atlas/listedCity';

export const portoAlegre: CityDefinition = {
  placeId: '3452925',
  terrain: ['lake', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    gasometro: {lat: -30.034, lon: -51.241, name: {en: 'Usina do Gasômetro'}},
    beiraRio: {lat: -30.066, lon: -51.236, name: {en: 'Beira-Rio Stadium', pt: 'Estádio Beira-Rio'}},
  },
};

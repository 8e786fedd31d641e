import type {CityDefinition} from '@veduta/atlas/listedCity';

export const portoAlegre: CityDefinition = {
  placeId: '3452925',
  terrain: ['lake', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    gasometro: {lat: -30.034, lon: -51.241, name: {en: 'Usina do Gasômetro'}},
    beiraRio: {lat: -30.066, lon: -51.236, name: {en: 'Beira-Rio Stadium', pt: 'Estádio Beira-Rio'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: -30.031, lon: -51.23, character: 'oldTown'},
    {name: 'Moinhos de Vento', lat: -30.025, lon: -51.201, character: 'leafy'},
    {name: 'Cidade Baixa', lat: -30.041, lon: -51.222, character: 'nightlife'},
    {name: 'Bom Fim', lat: -30.033, lon: -51.211, character: 'leafy'},
    {name: 'Praia de Belas', lat: -30.052, lon: -51.231, character: 'waterfront'},
    {name: 'Ipanema', lat: -30.134, lon: -51.227, character: 'waterfront'},
  ],
};

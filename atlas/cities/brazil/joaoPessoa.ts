import type {CityDefinition} from '@veduta/atlas/listedCity';

export const joaoPessoa: CityDefinition = {
  placeId: '3397277',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    caboBrancoLighthouse: {lat: -7.149, lon: -34.797, name: {en: 'Cabo Branco Lighthouse', pt: 'Farol do Cabo Branco'}},
    caboBrancoStation: {lat: -7.149, lon: -34.799, name: {en: 'Estação Cabo Branco'}},
  },
};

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
  neighborhoods: [
    {name: 'Tambaú', lat: -7.116, lon: -34.825, character: 'waterfront'},
    {name: 'Cabo Branco', lat: -7.133, lon: -34.822, character: 'waterfront'},
    {name: 'Manaíra', lat: -7.101, lon: -34.835, character: 'towers'},
    {name: 'Varadouro', lat: -7.114, lon: -34.889, character: 'oldTown'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const veracruz: CityDefinition = {
  placeId: '3514783',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  landmarks: {
    carranzaLighthouse: {lat: 19.201, lon: -96.133, name: {en: 'Carranza Lighthouse', es: 'Faro Venustiano Carranza'}},
    sanJuanDeUlua: {lat: 19.209, lon: -96.131, name: {en: 'San Juan de Ulúa'}},
  },
};

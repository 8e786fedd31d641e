import type {CityDefinition} from '@veduta/atlas/listedCity';

export const belem: CityDefinition = {
  placeId: '3405870',
  terrain: ['river'],
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['ferry'],
  landmarks: {
    verOPeso: {lat: -1.452, lon: -48.504, name: {en: 'Ver-o-Peso Market', pt: 'Mercado Ver-o-Peso', es: 'Mercado Ver-o-Peso'}},
  },
};

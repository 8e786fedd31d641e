import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cuiaba: CityDefinition = {
  placeId: '3465038',
  terrain: ['river'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    bomDespachoChurch: {lat: -15.602, lon: -56.096, name: {en: 'Bom Despacho Church', pt: 'Igreja do Bom Despacho'}},
    arenaPantanal: {lat: -15.604, lon: -56.122, name: {en: 'Arena Pantanal'}},
  },
};

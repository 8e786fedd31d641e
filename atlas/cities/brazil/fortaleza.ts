import type {CityDefinition} from '@veduta/atlas/listedCity';

export const fortaleza: CityDefinition = {
  placeId: '3399415',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    cathedral: {lat: -3.724, lon: -38.524, name: {en: 'Fortaleza Cathedral', pt: 'Catedral de Fortaleza', es: 'Catedral de Fortaleza'}},
    iracemaGuardia: {lat: -3.72, lon: -38.509, name: {en: 'Iracema Guardiã'}},
  },
};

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
  neighborhoods: [
    {name: 'Meireles', lat: -3.727, lon: -38.497, character: 'waterfront'},
    {name: 'Praia de Iracema', lat: -3.721, lon: -38.514, character: 'nightlife'},
    {name: 'Centro', lat: -3.728, lon: -38.528, character: 'oldTown'},
    {name: 'Aldeota', lat: -3.738, lon: -38.502, character: 'towers'},
    {name: 'Mucuripe', lat: -3.726, lon: -38.479, character: 'waterfront'},
    {name: 'Praia do Futuro', lat: -3.742, lon: -38.452, character: 'waterfront'},
    {name: 'Cocó', lat: -3.748, lon: -38.483, character: 'leafy'},
  ],
};

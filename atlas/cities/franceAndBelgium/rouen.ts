import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rouen: CityDefinition = {
  placeId: '2982652',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean', 'haussmann'],
  landmarks: {
    cathedral: {
      lat: 49.44,
      lon: 1.095,
      name: {en: 'Rouen Cathedral', fr: 'Cathédrale de Rouen', es: 'Catedral de Ruan', de: 'Kathedrale von Rouen', it: 'Cattedrale di Rouen', pt: 'Catedral de Ruão'},
    },
    grosHorloge: {lat: 49.442, lon: 1.091, name: {en: 'Gros-Horloge'}},
  },
  neighborhoods: [
    {name: 'Vieux-Marché', lat: 49.443, lon: 1.088, character: 'oldTown'},
    {name: 'Saint-Sever', lat: 49.431, lon: 1.085, character: 'waterfront'},
    {name: 'Jouvenet', lat: 49.45, lon: 1.11, character: 'leafy'},
  ],
};

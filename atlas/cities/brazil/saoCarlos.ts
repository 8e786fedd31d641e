import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saoCarlos: CityDefinition = {
  placeId: '3449319',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: -22.018, lon: -47.891, name: {en: 'São Carlos Cathedral', pt: 'Catedral de São Carlos'}},
  },
};

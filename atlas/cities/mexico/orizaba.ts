import type {CityDefinition} from '@veduta/atlas/listedCity';

export const orizaba: CityDefinition = {
  placeId: '3522307',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    ironPalace: {lat: 18.85, lon: -97.105, name: {en: 'Palacio de Hierro'}},
    picoDeOrizaba: {lat: 19.03, lon: -97.269, name: {en: 'Pico de Orizaba'}},
  },
};

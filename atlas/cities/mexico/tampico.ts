import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tampico: CityDefinition = {
  placeId: '3516355',
  terrain: ['river', 'coast'],
  houseKits: ['latinColonial'],
  landmarks: {
    tampicoBridge: {lat: 22.226, lon: -97.837, name: {en: 'Tampico Bridge', es: 'Puente Tampico'}},
  },
};

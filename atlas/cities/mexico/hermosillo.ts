import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hermosillo: CityDefinition = {
  placeId: '4004898',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 29.075, lon: -110.96, name: {en: 'Hermosillo Cathedral', es: 'Catedral de Hermosillo'}},
  },
};

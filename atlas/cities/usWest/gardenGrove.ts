import type {CityDefinition} from '@veduta/atlas/listedCity';

export const gardenGrove: CityDefinition = {
  placeId: '5351515',
  terrain: [],
  houseKits: ['southwestern'],
  landmarks: {
    christCathedral: {lat: 33.787, lon: -117.899, name: {en: 'Christ Cathedral', es: 'Catedral de Cristal'}},
  },
};

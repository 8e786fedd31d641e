import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saltillo: CityDefinition = {
  placeId: '3988086',
  terrain: ['mountains'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 25.422, lon: -101.0, name: {en: 'Saltillo Cathedral', es: 'Catedral de Saltillo'}},
  },
};

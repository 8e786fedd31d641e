import type {CityDefinition} from '@veduta/atlas/listedCity';

export const carcassonne: CityDefinition = {
  placeId: '3028641',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    citadel: {lat: 43.206, lon: 2.364, name: {en: 'Cité de Carcassonne', es: 'Ciudadela de Carcasona', it: 'Cittadella di Carcassonne', pt: 'Cidadela de Carcassonne'}},
  },
};

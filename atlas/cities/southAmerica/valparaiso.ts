import type {CityDefinition} from '@veduta/atlas/listedCity';

export const valparaiso: CityDefinition = {
  placeId: '3868626',
  terrain: ['coast', 'hills'],
  houseKits: ['caribbean'],
  landmarks: {
    artilleriaFunicular: {lat: -33.032, lon: -71.63, name: {en: 'Artillería Funicular', es: 'Ascensor Artillería'}},
    navyBuilding: {lat: -33.039, lon: -71.629, name: {en: 'Navy Headquarters', es: 'Edificio de la Armada'}},
  },
};

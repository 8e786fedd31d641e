import type {CityDefinition} from '@veduta/atlas/listedCity';

export const titusville: CityDefinition = {
  placeId: '4175437',
  terrain: ['coast'],
  houseKits: ['northAmerican'],
  landmarks: {
    vehicleAssemblyBuilding: {lat: 28.586, lon: -80.651, name: {en: 'Kennedy Space Center', es: 'Centro Espacial Kennedy', fr: 'Centre spatial Kennedy'}},
  },
};

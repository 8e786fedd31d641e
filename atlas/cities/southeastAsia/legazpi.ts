import type {CityDefinition} from '@veduta/atlas/listedCity';

export const legazpi: CityDefinition = {
  placeId: '1706889',
  name: {en: 'Legazpi'},
  terrain: ['coast', 'hills'],
  houseKits: ['southeastAsian'],
  streetLife: ['minibus'],
  landmarks: {
    mayon: {lat: 13.257, lon: 123.685, name: {en: 'Mayon Volcano', es: 'Volcán Mayón', fr: 'Volcan Mayon', de: 'Vulkan Mayon', it: 'Vulcano Mayon', pt: 'Vulcão Mayon'}},
    cagsawaRuins: {
      lat: 13.166,
      lon: 123.701,
      name: {en: 'Cagsawa Ruins', es: 'Ruinas de Cagsawa', fr: 'Ruines de Cagsawa', de: 'Ruinen von Cagsawa', it: 'Rovine di Cagsawa', pt: 'Ruínas de Cagsawa'},
    },
  },
};

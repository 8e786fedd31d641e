import type {CityDefinition} from '@veduta/atlas/listedCity';

export const whitby: CityDefinition = {
  placeId: '2634135',
  terrain: ['coast', 'river', 'hills'],
  houseKits: ['british'],
  streetLife: ['sailboat'],
  landmarks: {
    abbey: {lat: 54.488, lon: -0.608, name: {en: 'Whitby Abbey', es: 'Abadía de Whitby', fr: 'Abbaye de Whitby', it: 'Abbazia di Whitby', pt: 'Abadia de Whitby'}},
  },
};

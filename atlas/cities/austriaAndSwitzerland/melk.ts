import type {CityDefinition} from '@veduta/atlas/listedCity';

export const melk: CityDefinition = {
  placeId: '2771682',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['tourBoat'],
  landmarks: {
    abbey: {lat: 48.228, lon: 15.333, name: {en: 'Melk Abbey', de: 'Stift Melk', es: 'Abadía de Melk', fr: 'Abbaye de Melk', it: 'Abbazia di Melk', pt: 'Abadia de Melk'}},
  },
};

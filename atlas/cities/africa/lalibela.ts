import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lalibela: CityDefinition = {
  placeId: '332288',
  terrain: ['mountains'],
  houseKits: ['african'],
  landmarks: {
    stGeorgesChurch: {
      lat: 12.032,
      lon: 39.041,
      name: {en: 'Church of Saint George', es: 'Iglesia de San Jorge', fr: 'Église Saint-Georges', de: 'Georgskirche', it: 'Chiesa di San Giorgio', pt: 'Igreja de São Jorge'},
    },
  },
};

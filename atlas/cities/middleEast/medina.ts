import type {CityDefinition} from '@veduta/atlas/listedCity';

export const medina: CityDefinition = {
  placeId: '109223',
  terrain: ['hills'],
  houseKits: ['arabian'],
  landmarks: {
    prophetsMosque: {
      lat: 24.468,
      lon: 39.611,
      name: {en: 'Prophet’s Mosque', es: 'Mezquita del Profeta', fr: 'Mosquée du Prophète', de: 'Prophetenmoschee', it: 'Moschea del Profeta', pt: 'Mesquita do Profeta'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const luxor: CityDefinition = {
  placeId: '360502',
  terrain: ['river', 'hills'],
  houseKits: ['arabian'],
  streetLife: ['dhow'],
  landmarks: {
    luxorTemple: {
      lat: 25.7,
      lon: 32.639,
      name: {en: 'Luxor Temple', es: 'Templo de Lúxor', fr: 'Temple de Louxor', de: 'Luxor-Tempel', it: 'Tempio di Luxor', pt: 'Templo de Luxor'},
    },
    hatshepsutTemple: {
      lat: 25.738,
      lon: 32.607,
      name: {en: 'Temple of Hatshepsut', es: 'Templo de Hatshepsut', pt: 'Templo de Hatshepsut', fr: 'Temple d’Hatchepsout', de: 'Hatschepsut-Tempel', it: 'Tempio di Hatshepsut'},
    },
  },
};

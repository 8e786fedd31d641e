import type {CityDefinition} from '@veduta/atlas/listedCity';

export const amman: CityDefinition = {
  placeId: '250441',
  terrain: ['hills'],
  houseKits: ['arabian'],
  landmarks: {
    templeOfHercules: {
      lat: 31.954,
      lon: 35.935,
      name: {en: 'Amman Citadel', es: 'Ciudadela de Ammán', fr: 'Citadelle d’Amman', de: 'Zitadelle von Amman', it: 'Cittadella di Amman', pt: 'Cidadela de Amã'},
    },
    romanTheater: {
      lat: 31.952,
      lon: 35.939,
      name: {en: 'Roman Theatre', es: 'Teatro romano', it: 'Teatro romano', pt: 'Teatro romano', fr: 'Théâtre romain', de: 'Römisches Theater'},
    },
  },
};

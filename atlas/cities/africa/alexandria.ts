import type {CityDefinition} from '@veduta/atlas/listedCity';

export const alexandria: CityDefinition = {
  placeId: '361058',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['arabian', 'mediterranean'],
  streetLife: ['blueTram', 'sailboat'],
  landmarks: {
    qaitbayCitadel: {
      lat: 31.214,
      lon: 29.886,
      name: {en: 'Citadel of Qaitbay', es: 'Fortaleza de Qaitbay', fr: 'Citadelle de Qaitbay', de: 'Qaitbay-Zitadelle', it: 'Forte Qaitbay', pt: 'Cidadela de Qaitbay'},
    },
    library: {lat: 31.209, lon: 29.909, name: {en: 'Bibliotheca Alexandrina'}},
  },
};

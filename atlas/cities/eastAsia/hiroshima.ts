import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hiroshima: CityDefinition = {
  placeId: '1862415',
  terrain: ['coast', 'river', 'hills'],
  houseKits: ['japanese', 'highRise'],
  streetLife: ['greenTram', 'ferry'],
  landmarks: {
    peaceMemorial: {
      lat: 34.395,
      lon: 132.454,
      name: {en: 'Peace Memorial', es: 'Memorial de la Paz', fr: 'Mémorial de la paix', de: 'Friedensdenkmal', it: 'Memoriale della pace', pt: 'Memorial da Paz'},
    },
    itsukushimaTorii: {
      lat: 34.297,
      lon: 132.318,
      name: {
        en: 'Itsukushima Shrine',
        es: 'Santuario de Itsukushima',
        fr: 'Sanctuaire d’Itsukushima',
        de: 'Itsukushima-Schrein',
        it: 'Santuario di Itsukushima',
        pt: 'Santuário de Itsukushima',
      },
    },
  },
};

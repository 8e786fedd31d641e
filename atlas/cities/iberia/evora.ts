import type {CityDefinition} from '@veduta/atlas/listedCity';

export const evora: CityDefinition = {
  placeId: '2268406',
  terrain: [],
  houseKits: ['whitewashed'],
  landmarks: {
    romanTemple: {
      lat: 38.573,
      lon: -7.907,
      name: {
        en: 'Roman Temple of Évora',
        pt: 'Templo Romano de Évora',
        es: 'Templo Romano de Évora',
        fr: 'Temple romain d’Évora',
        de: 'Römischer Tempel von Évora',
        it: 'Tempio romano di Évora',
      },
    },
  },
};

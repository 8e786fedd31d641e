import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tarragona: CityDefinition = {
  placeId: '3108288',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['mediterranean'],
  landmarks: {
    ferreresAqueduct: {
      lat: 41.146,
      lon: 1.244,
      name: {
        en: 'Les Ferreres Aqueduct',
        es: 'Acueducto de les Ferreres',
        fr: 'Aqueduc des Ferreres',
        de: 'Aquädukt Les Ferreres',
        it: 'Acquedotto di les Ferreres',
        pt: 'Aqueduto de les Ferreres',
      },
    },
    amphitheater: {
      lat: 41.115,
      lon: 1.259,
      name: {
        en: 'Tarragona Amphitheatre',
        es: 'Anfiteatro de Tarragona',
        pt: 'Anfiteatro de Tarragona',
        fr: 'Amphithéâtre de Tarragone',
        de: 'Amphitheater von Tarragona',
        it: 'Anfiteatro di Tarragona',
      },
    },
  },
};

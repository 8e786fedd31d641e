import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sintra: CityDefinition = {
  placeId: '2262912',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    penaPalace: {lat: 38.788, lon: -9.391, name: {en: 'Pena Palace', pt: 'Palácio da Pena', es: 'Palacio da Pena', fr: 'Palais de Pena', de: 'Pena-Palast', it: 'Palazzo da Pena'}},
    nationalPalace: {
      lat: 38.798,
      lon: -9.391,
      name: {
        en: 'Sintra National Palace',
        pt: 'Palácio Nacional de Sintra',
        es: 'Palacio Nacional de Sintra',
        fr: 'Palais national de Sintra',
        de: 'Nationalpalast von Sintra',
        it: 'Palazzo Nazionale di Sintra',
      },
    },
  },
};

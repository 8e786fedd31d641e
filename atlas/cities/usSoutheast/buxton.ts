import type {CityDefinition} from '@veduta/atlas/listedCity';

export const buxton: CityDefinition = {
  placeId: '4458391',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican'],
  landmarks: {
    capeHatterasLighthouse: {
      lat: 35.251,
      lon: -75.529,
      name: {
        en: 'Cape Hatteras Lighthouse',
        es: 'Faro del cabo Hatteras',
        fr: 'Phare du cap Hatteras',
        de: 'Leuchtturm Cape Hatteras',
        it: 'Faro di Capo Hatteras',
        pt: 'Farol do Cabo Hatteras',
      },
    },
  },
};

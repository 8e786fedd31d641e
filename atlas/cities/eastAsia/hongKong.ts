import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hongKong: CityDefinition = {
  placeId: '1819729',
  name: {en: 'Hong Kong', de: 'Hongkong'},
  terrain: ['coast', 'hills'],
  houseKits: ['highRise'],
  streetLife: ['redTaxi', 'doubleDeckerBus', 'greenTram', 'junk', 'ferry'],
  landmarks: {
    victoriaPeak: {lat: 22.276, lon: 114.146, name: {en: 'Victoria Peak', es: 'Cumbre Victoria', fr: 'Pic Victoria', pt: 'Pico Victoria'}},
    bankOfChinaTower: {
      lat: 22.279,
      lon: 114.161,
      name: {en: 'Bank of China Tower', es: 'Torre del Banco de China', fr: 'Tour de la Banque de Chine', pt: 'Torre do Banco da China'},
    },
    tianTanBuddha: {lat: 22.254, lon: 113.905, name: {en: 'Big Buddha', es: 'Gran Buda', fr: 'Grand Bouddha', de: 'Großer Buddha', it: 'Grande Buddha', pt: 'Grande Buda'}},
    clockTower: {
      lat: 22.294,
      lon: 114.169,
      name: {en: 'Tsim Sha Tsui Clock Tower', es: 'Torre del Reloj', fr: 'Tour de l’Horloge', de: 'Uhrturm', it: 'Torre dell’Orologio', pt: 'Torre do Relógio'},
    },
    internationalFinanceCenter: {lat: 22.285, lon: 114.159, name: {en: 'Two IFC'}},
    conventionCenter: {
      lat: 22.283,
      lon: 114.173,
      name: {
        en: 'Convention and Exhibition Centre',
        es: 'Centro de Convenciones',
        fr: 'Palais des congrès',
        de: 'Kongresszentrum',
        it: 'Centro congressi',
        pt: 'Centro de Convenções',
      },
    },
  },
  neighborhoods: [
    {name: 'Central', lat: 22.282, lon: 114.158, character: 'towers'},
    {name: 'Sheung Wan', lat: 22.286, lon: 114.15, character: 'oldTown'},
    {name: 'Wan Chai', lat: 22.277, lon: 114.173, character: 'nightlife'},
    {name: 'Causeway Bay', lat: 22.28, lon: 114.185, character: 'nightlife'},
    {name: 'Tsim Sha Tsui', lat: 22.297, lon: 114.172, character: 'waterfront'},
    {name: 'Mong Kok', lat: 22.319, lon: 114.169, character: 'nightlife'},
    {name: 'Sham Shui Po', lat: 22.331, lon: 114.162, character: 'oldTown'},
    {name: 'The Peak', lat: 22.269, lon: 114.15, character: 'leafy'},
    {name: 'Kennedy Town', lat: 22.282, lon: 114.128, character: 'waterfront'},
    {name: 'Happy Valley', lat: 22.269, lon: 114.185, character: 'leafy'},
    {name: 'Quarry Bay', lat: 22.287, lon: 114.213, character: 'towers'},
    {name: 'Aberdeen', lat: 22.249, lon: 114.155, character: 'waterfront'},
    {name: 'Stanley', lat: 22.219, lon: 114.212, character: 'waterfront'},
  ],
};

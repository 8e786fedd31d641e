import type {CityDefinition} from '@veduta/atlas/listedCity';

export const jakarta: CityDefinition = {
  placeId: '1642911',
  name: {en: 'Jakarta', es: 'Yakarta', it: 'Giacarta', pt: 'Jacarta'},
  terrain: [],
  houseKits: ['southeastAsian', 'highRise'],
  streetLife: ['scooter', 'tukTuk', 'minibus'],
  landmarks: {
    nationalMonument: {lat: -6.175, lon: 106.827, name: {en: 'Monas'}},
    istiqlalMosque: {
      lat: -6.17,
      lon: 106.831,
      name: {en: 'Istiqlal Mosque', es: 'Mezquita Istiqlal', fr: 'Mosquée Istiqlal', de: 'Istiqlal-Moschee', it: 'Moschea Istiqlal', pt: 'Mesquita Istiqlal'},
    },
    selamatDatangMonument: {
      lat: -6.195,
      lon: 106.823,
      name: {
        en: 'Selamat Datang Monument',
        es: 'Monumento Selamat Datang',
        fr: 'Monument Selamat Datang',
        de: 'Selamat-Datang-Denkmal',
        it: 'Monumento Selamat Datang',
        pt: 'Monumento Selamat Datang',
      },
    },
  },
  neighborhoods: [
    {name: 'Sudirman', lat: -6.225, lon: 106.809, character: 'towers'},
    {name: 'Kota Tua', lat: -6.135, lon: 106.813, character: 'oldTown'},
    {name: 'Glodok', lat: -6.145, lon: 106.814, character: 'oldTown'},
    {name: 'Menteng', lat: -6.196, lon: 106.833, character: 'leafy'},
    {name: 'Kuningan', lat: -6.229, lon: 106.828, character: 'towers'},
    {name: 'Kemang', lat: -6.262, lon: 106.815, character: 'nightlife'},
    {name: 'Blok M', lat: -6.244, lon: 106.8, character: 'nightlife'},
    {name: 'Ancol', lat: -6.125, lon: 106.838, character: 'waterfront'},
    {name: 'Pluit', lat: -6.117, lon: 106.79, character: 'waterfront'},
    {name: 'Pondok Indah', lat: -6.275, lon: 106.783, character: 'leafy'},
    {name: 'Pasar Baru', lat: -6.163, lon: 106.834, character: 'oldTown'},
  ],
};

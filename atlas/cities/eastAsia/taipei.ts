import type {CityDefinition} from '@veduta/atlas/listedCity';

export const taipei: CityDefinition = {
  placeId: '1668341',
  name: {en: 'Taipei', es: 'Taipéi', de: 'Taipeh', pt: 'Taipé'},
  terrain: ['river', 'hills'],
  houseKits: ['chinese', 'highRise'],
  streetLife: ['scooter', 'yellowTaxi', 'bicycle'],
  landmarks: {
    taipei101: {lat: 25.034, lon: 121.565, name: {en: 'Taipei 101'}},
    chiangKaiShekMemorialHall: {
      lat: 25.035,
      lon: 121.522,
      name: {
        en: 'Chiang Kai-shek Memorial Hall',
        es: 'Memorial de Chiang Kai-shek',
        fr: 'Mémorial Tchang Kaï-chek',
        de: 'Chiang-Kai-shek-Gedächtnishalle',
        it: 'Memoriale di Chiang Kai-shek',
        pt: 'Memorial de Chiang Kai-shek',
      },
    },
    grandHotel: {lat: 25.079, lon: 121.526, name: {en: 'Grand Hotel'}},
  },
  neighborhoods: [
    {name: 'Xinyi', lat: 25.036, lon: 121.566, character: 'towers'},
    {name: 'Ximending', lat: 25.043, lon: 121.507, character: 'nightlife'},
    {name: 'Dadaocheng', lat: 25.057, lon: 121.51, character: 'oldTown'},
    {name: 'Wanhua', lat: 25.036, lon: 121.5, character: 'oldTown'},
    {name: 'Da’an', lat: 25.03, lon: 121.536, character: 'leafy'},
    {name: 'Zhongshan', lat: 25.053, lon: 121.521, character: 'nightlife'},
    {name: 'Shilin', lat: 25.089, lon: 121.525, character: 'nightlife'},
    {name: 'Beitou', lat: 25.137, lon: 121.504, character: 'leafy'},
    {name: 'Tianmu', lat: 25.118, lon: 121.531, character: 'leafy'},
    {name: 'Gongguan', lat: 25.014, lon: 121.534, character: 'nightlife'},
    {name: 'Dazhi', lat: 25.08, lon: 121.547, character: 'waterfront'},
    {name: 'Nangang', lat: 25.054, lon: 121.607, character: 'towers'},
  ],
};

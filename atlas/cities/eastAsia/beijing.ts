import type {CityDefinition} from '@veduta/atlas/listedCity';

export const beijing: CityDefinition = {
  placeId: '1816670',
  name: {en: 'Beijing', es: 'Pekín', fr: 'Pékin', de: 'Peking', it: 'Pechino', pt: 'Pequim'},
  terrain: [],
  houseKits: ['chinese', 'highRise'],
  streetLife: ['bicycle', 'scooter'],
  landmarks: {
    forbiddenCity: {
      lat: 39.916,
      lon: 116.391,
      name: {en: 'Forbidden City', es: 'Ciudad Prohibida', fr: 'Cité interdite', de: 'Verbotene Stadt', it: 'Città Proibita', pt: 'Cidade Proibida'},
    },
    templeOfHeaven: {
      lat: 39.882,
      lon: 116.407,
      name: {en: 'Temple of Heaven', es: 'Templo del Cielo', fr: 'Temple du Ciel', de: 'Himmelstempel', it: 'Tempio del Cielo', pt: 'Templo do Céu'},
    },
    greatWall: {
      lat: 40.354,
      lon: 116.007,
      name: {en: 'Great Wall', es: 'Gran Muralla', fr: 'Grande Muraille', de: 'Chinesische Mauer', it: 'Grande Muraglia', pt: 'Grande Muralha'},
    },
  },
  neighborhoods: [
    {name: 'Qianmen', lat: 39.895, lon: 116.392, character: 'oldTown'},
    {name: 'Nanluoguxiang', lat: 39.936, lon: 116.397, character: 'oldTown'},
    {name: 'Shichahai', lat: 39.939, lon: 116.383, character: 'waterfront'},
    {name: 'Wangfujing', lat: 39.913, lon: 116.405, character: 'nightlife'},
    {name: 'Sanlitun', lat: 39.935, lon: 116.449, character: 'nightlife'},
    {name: 'Guomao', lat: 39.908, lon: 116.454, character: 'towers'},
    {name: 'Zhongguancun', lat: 39.982, lon: 116.31, character: 'towers'},
    {name: 'Wudaokou', lat: 39.992, lon: 116.332, character: 'nightlife'},
    {name: 'Wangjing', lat: 39.996, lon: 116.469, character: 'towers'},
    {name: 'Financial Street', lat: 39.916, lon: 116.354, character: 'towers'},
    {name: 'Olympic Green', lat: 40.002, lon: 116.387, character: 'leafy'},
    {name: 'Tiantan', lat: 39.882, lon: 116.407, character: 'leafy'},
  ],
};

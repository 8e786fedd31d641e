import type {CityDefinition} from '@veduta/atlas/listedCity';

export const shenzhen: CityDefinition = {
  placeId: '1795565',
  terrain: ['coast', 'hills'],
  houseKits: ['chinese', 'highRise'],
  landmarks: {
    pingAnFinanceCenter: {lat: 22.537, lon: 114.05, name: {en: 'Ping An Finance Centre'}},
    civicCenter: {lat: 22.546, lon: 114.055, name: {en: 'Civic Center', es: 'Centro Cívico', pt: 'Centro Cívico', fr: 'Centre civique', de: 'Bürgerzentrum', it: 'Centro civico'}},
  },
  neighborhoods: [
    {name: 'Futian', lat: 22.54, lon: 114.057, character: 'towers'},
    {name: 'Luohu', lat: 22.547, lon: 114.12, character: 'towers'},
    {name: 'Nanshan', lat: 22.531, lon: 113.93, character: 'towers'},
    {name: 'Shekou', lat: 22.485, lon: 113.915, character: 'waterfront'},
  ],
};

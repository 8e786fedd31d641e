import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pyongyang: CityDefinition = {
  placeId: '1871859',
  terrain: ['river'],
  houseKits: ['easternEuropean', 'highRise'],
  landmarks: {
    ryugyongHotel: {lat: 39.037, lon: 125.731, name: {en: 'Ryugyong Hotel', es: 'Hotel Ryugyong', it: 'Hotel Ryugyong', pt: 'Hotel Ryugyong', fr: 'Hôtel Ryugyong'}},
    jucheTower: {lat: 39.018, lon: 125.764, name: {en: 'Juche Tower', es: 'Torre Juche', it: 'Torre Juche', pt: 'Torre Juche', fr: 'Tour du Juche', de: 'Juche-Turm'}},
  },
};

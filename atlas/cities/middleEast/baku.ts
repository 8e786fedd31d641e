import type {CityDefinition} from '@veduta/atlas/listedCity';

export const baku: CityDefinition = {
  placeId: '587084',
  terrain: ['coast', 'hills'],
  houseKits: ['persian', 'highRise'],
  landmarks: {
    flameTowers: {lat: 40.36, lon: 49.827, name: {en: 'Flame Towers'}},
    maidenTower: {
      lat: 40.366,
      lon: 49.837,
      name: {en: 'Maiden Tower', es: 'Torre de la Doncella', fr: 'Tour de la Vierge', de: 'Jungfrauenturm', it: 'Torre della Vergine', pt: 'Torre da Donzela'},
    },
  },
};

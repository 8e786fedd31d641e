import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pontorson: CityDefinition = {
  placeId: '2986136',
  terrain: ['coast'],
  houseKits: ['scottish'],
  landmarks: {
    montSaintMichel: {lat: 48.636, lon: -1.511, name: {en: 'Mont-Saint-Michel', es: 'Monte Saint-Michel', pt: 'Monte Saint-Michel'}},
  },
};

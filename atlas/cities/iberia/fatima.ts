import type {CityDefinition} from '@veduta/atlas/listedCity';

export const fatima: CityDefinition = {
  placeId: '2268326',
  terrain: ['hills'],
  houseKits: ['whitewashed', 'mediterranean'],
  landmarks: {
    sanctuary: {
      lat: 39.632,
      lon: -8.672,
      name: {en: 'Sanctuary of Fátima', pt: 'Santuário de Fátima', es: 'Santuario de Fátima', fr: 'Sanctuaire de Fátima', de: 'Heiligtum von Fátima', it: 'Santuario di Fátima'},
    },
  },
};

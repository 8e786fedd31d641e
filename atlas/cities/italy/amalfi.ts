import type {CityDefinition} from '@veduta/atlas/listedCity';

export const amalfi: CityDefinition = {
  placeId: '3183130',
  terrain: ['coast', 'mountains'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter', 'sailboat', 'ferry'],
  landmarks: {
    cathedral: {
      lat: 40.634,
      lon: 14.603,
      name: {en: 'Amalfi Cathedral', it: 'Duomo di Amalfi', es: 'Catedral de Amalfi', pt: 'Catedral de Amalfi', fr: 'Cathédrale d’Amalfi', de: 'Dom von Amalfi'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cadiz: CityDefinition = {
  placeId: '2520600',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['whitewashed', 'mediterranean'],
  streetLife: ['sailboat'],
  landmarks: {
    cathedral: {
      lat: 36.529,
      lon: -6.295,
      name: {en: 'Cádiz Cathedral', es: 'Catedral de Cádiz', fr: 'Cathédrale de Cadix', de: 'Kathedrale von Cádiz', it: 'Cattedrale di Cadice', pt: 'Catedral de Cádis'},
    },
  },
};

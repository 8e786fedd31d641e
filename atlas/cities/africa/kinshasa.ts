import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kinshasa: CityDefinition = {
  placeId: '2314302',
  terrain: ['river'],
  houseKits: ['african', 'highRise'],
  streetLife: ['minibus'],
  landmarks: {
    limeteTower: {
      lat: -4.375,
      lon: 15.345,
      name: {en: 'Limete Tower', es: 'Torre de Limete', pt: 'Torre de Limete', fr: 'Tour de l’Échangeur', de: 'Limete-Turm', it: 'Torre di Limete'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const fozDoIguacu: CityDefinition = {
  placeId: '3463030',
  name: {en: 'Foz do Iguaçu', es: 'Foz de Iguazú'},
  terrain: ['river'],
  houseKits: ['latinColonial'],
  landmarks: {
    iguazuFalls: {
      lat: -25.695,
      lon: -54.437,
      name: {en: 'Iguazu Falls', pt: 'Cataratas do Iguaçu', es: 'Cataratas del Iguazú', fr: 'Chutes d’Iguazú', de: 'Iguazú-Wasserfälle', it: 'Cascate dell’Iguazú'},
    },
  },
};

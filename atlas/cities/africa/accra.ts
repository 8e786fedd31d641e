import type {CityDefinition} from '@veduta/atlas/listedCity';

export const accra: CityDefinition = {
  placeId: '2306104',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['african'],
  streetLife: ['minibus'],
  landmarks: {
    blackStarGate: {
      lat: 5.549,
      lon: -0.193,
      name: {en: 'Black Star Gate', es: 'Puerta de la Estrella Negra', fr: 'Porte de l’Étoile noire', it: 'Porta della Stella Nera', pt: 'Portão da Estrela Negra'},
    },
    jamestownLighthouse: {
      lat: 5.533,
      lon: -0.212,
      name: {en: 'Jamestown Lighthouse', es: 'Faro de Jamestown', it: 'Faro di Jamestown', fr: 'Phare de Jamestown', de: 'Leuchtturm Jamestown', pt: 'Farol de Jamestown'},
    },
  },
};

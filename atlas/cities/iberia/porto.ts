import type {CityDefinition} from '@veduta/atlas/listedCity';

export const porto: CityDefinition = {
  placeId: '2735943',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['yellowTram', 'tourBoat'],
  landmarks: {
    domLuisBridge: {
      lat: 41.14,
      lon: -8.609,
      name: {en: 'Dom Luís I Bridge', es: 'Puente Don Luis I', fr: 'Pont Dom-Luís', de: 'Ponte Dom Luís I', it: 'Ponte Dom Luís I', pt: 'Ponte Dom Luís I'},
    },
    clerigosTower: {
      lat: 41.146,
      lon: -8.615,
      name: {en: 'Clérigos Tower', pt: 'Torre dos Clérigos', de: 'Torre dos Clérigos', es: 'Torre de los Clérigos', fr: 'Tour des Clercs', it: 'Torre dei Chierici'},
    },
  },
  neighborhoods: [
    {name: 'Ribeira', lat: 41.142, lon: -8.613, character: 'waterfront'},
    {name: 'Baixa', lat: 41.148, lon: -8.61, character: 'oldTown'},
    {name: 'Cedofeita', lat: 41.156, lon: -8.621, character: 'nightlife'},
    {name: 'Foz do Douro', lat: 41.151, lon: -8.671, character: 'waterfront'},
  ],
};

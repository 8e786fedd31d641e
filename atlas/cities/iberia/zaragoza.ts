import type {CityDefinition} from '@veduta/atlas/listedCity';

export const zaragoza: CityDefinition = {
  placeId: '3104324',
  terrain: ['river'],
  houseKits: ['ensanche', 'mediterranean'],
  landmarks: {
    pilarBasilica: {
      lat: 41.657,
      lon: -0.878,
      name: {
        en: 'Basilica of Our Lady of the Pillar',
        es: 'Basílica del Pilar',
        fr: 'Basilique du Pilar',
        de: 'Basílica del Pilar',
        it: 'Basilica del Pilar',
        pt: 'Basílica do Pilar',
      },
    },
    aljaferia: {lat: 41.656, lon: -0.897, name: {en: 'Aljafería'}},
  },
  neighborhoods: [
    {name: 'Casco Histórico', lat: 41.654, lon: -0.878, character: 'oldTown'},
    {name: 'Arrabal', lat: 41.661, lon: -0.872, character: 'waterfront'},
    {name: 'Romareda', lat: 41.636, lon: -0.901, character: 'leafy'},
  ],
};

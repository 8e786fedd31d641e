import type {CityDefinition} from '@veduta/atlas/listedCity';

export const coimbra: CityDefinition = {
  placeId: '2740637',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    university: {
      lat: 40.207,
      lon: -8.426,
      name: {
        en: 'University of Coimbra',
        pt: 'Universidade de Coimbra',
        es: 'Universidad de Coímbra',
        fr: 'Université de Coimbra',
        de: 'Universität Coimbra',
        it: 'Università di Coimbra',
      },
    },
  },
  neighborhoods: [
    {name: 'Alta', lat: 40.208, lon: -8.426, character: 'oldTown'},
    {name: 'Baixa', lat: 40.21, lon: -8.431, character: 'waterfront'},
    {name: 'Celas', lat: 40.215, lon: -8.412, character: 'leafy'},
  ],
};

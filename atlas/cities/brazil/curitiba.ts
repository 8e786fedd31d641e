import type {CityDefinition} from '@veduta/atlas/listedCity';

export const curitiba: CityDefinition = {
  placeId: '3464975',
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    botanicalGarden: {lat: -25.443, lon: -49.239, name: {en: 'Botanical Garden', pt: 'Jardim Botânico', es: 'Jardín Botánico'}},
    niemeyerMuseum: {lat: -25.41, lon: -49.267, name: {en: 'Oscar Niemeyer Museum', pt: 'Museu Oscar Niemeyer', es: 'Museo Oscar Niemeyer'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: -25.43, lon: -49.271, character: 'towers'},
    {name: 'São Francisco', lat: -25.424, lon: -49.275, character: 'oldTown'},
    {name: 'Batel', lat: -25.442, lon: -49.288, character: 'nightlife'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mazatlan: CityDefinition = {
  placeId: '3996322',
  name: {en: 'Mazatlán'},
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 23.202, lon: -106.422, name: {en: 'Mazatlán Cathedral', es: 'Catedral de Mazatlán'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: 23.199, lon: -106.423, character: 'oldTown'},
    {name: 'Zona Dorada', lat: 23.245, lon: -106.453, character: 'nightlife'},
    {name: 'Marina Mazatlán', lat: 23.275, lon: -106.456, character: 'waterfront'},
  ],
};

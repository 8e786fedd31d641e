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
};

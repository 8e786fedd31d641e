import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pirenopolis: CityDefinition = {
  placeId: '3453512',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    parishChurch: {lat: -15.852, lon: -48.959, name: {en: 'Church of Our Lady of the Rosary', pt: 'Matriz de Nossa Senhora do Rosário'}},
  },
};

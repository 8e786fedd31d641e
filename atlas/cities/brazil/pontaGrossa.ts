import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pontaGrossa: CityDefinition = {
  placeId: '3453186',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    gobletRock: {lat: -25.251, lon: -50.003, name: {en: 'The Goblet of Vila Velha', pt: 'Taça de Vila Velha'}},
  },
};

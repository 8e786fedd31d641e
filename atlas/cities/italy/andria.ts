import type {CityDefinition} from '@veduta/atlas/listedCity';

export const andria: CityDefinition = {
  placeId: '3183072',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    castelDelMonte: {lat: 41.085, lon: 16.271, name: {en: 'Castel del Monte'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const thimphu: CityDefinition = {
  placeId: '1252416',
  terrain: ['river', 'mountains'],
  houseKits: ['himalayan'],
  landmarks: {
    tashichhoDzong: {lat: 27.49, lon: 89.635, name: {en: 'Tashichho Dzong'}},
    buddhaDordenma: {lat: 27.444, lon: 89.645, name: {en: 'Buddha Dordenma', es: 'Buda Dordenma', pt: 'Buda Dordenma', fr: 'Bouddha Dordenma'}},
  },
};

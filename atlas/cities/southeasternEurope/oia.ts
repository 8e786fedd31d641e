import type {CityDefinition} from '@veduta/atlas/listedCity';

export const oia: CityDefinition = {
  placeId: '256344',
  terrain: ['coast', 'hills'],
  isCarFree: true,
  houseKits: ['whitewashed'],
  streetLife: ['sailboat'],
  landmarks: {
    blueDomes: {
      lat: 36.461,
      lon: 25.376,
      name: {en: 'Blue Domes of Oia', es: 'Cúpulas azules de Oia', fr: 'Dômes bleus d’Oia', de: 'Blaue Kuppeln von Oia', it: 'Cupole blu di Oia', pt: 'Cúpulas azuis de Oia'},
    },
    windmill: {lat: 36.462, lon: 25.373, name: {en: 'Windmill of Oia', es: 'Molino de Oia', fr: 'Moulin d’Oia', de: 'Windmühle von Oia', it: 'Mulino di Oia', pt: 'Moinho de Oia'}},
  },
};

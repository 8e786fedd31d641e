import type {CityDefinition} from '@veduta/atlas/listedCity';

export const agrigento: CityDefinition = {
  placeId: '2525764',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    templeOfConcordia: {
      lat: 37.29,
      lon: 13.592,
      name: {en: 'Temple of Concordia', it: 'Tempio della Concordia', es: 'Templo de la Concordia', fr: 'Temple de la Concorde', de: 'Concordiatempel', pt: 'Templo da Concórdia'},
    },
  },
};

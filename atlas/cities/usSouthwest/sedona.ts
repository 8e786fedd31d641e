import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sedona: CityDefinition = {
  placeId: '5313667',
  terrain: ['hills'],
  houseKits: ['southwestern'],
  landmarks: {
    cathedralRock: {lat: 34.82, lon: -111.793, name: {en: 'Cathedral Rock'}},
    holyCrossChapel: {lat: 34.832, lon: -111.767, name: {en: 'Chapel of the Holy Cross'}},
  },
};

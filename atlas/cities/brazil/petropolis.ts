import type {CityDefinition} from '@veduta/atlas/listedCity';

export const petropolis: CityDefinition = {
  placeId: '3454031',
  terrain: ['mountains'],
  houseKits: ['latinColonial'],
  landmarks: {
    imperialMuseum: {lat: -22.508, lon: -43.175, name: {en: 'Imperial Museum', pt: 'Museu Imperial', es: 'Museo Imperial'}},
    quitandinhaPalace: {lat: -22.528, lon: -43.213, name: {en: 'Quitandinha Palace', pt: 'Palácio Quitandinha'}},
  },
};

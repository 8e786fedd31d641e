import type {CityDefinition} from '@veduta/atlas/listedCity';

export const maracaibo: CityDefinition = {
  placeId: '3633009',
  terrain: ['lake'],
  houseKits: ['caribbean', 'highRise'],
  landmarks: {
    urdanetaBridge: {lat: 10.574, lon: -71.576, name: {en: 'General Rafael Urdaneta Bridge', es: 'Puente sobre el Lago'}},
    chiquinquiraBasilica: {lat: 10.643, lon: -71.615, name: {en: 'Basilica of La Chinita', es: 'Basílica de La Chinita'}},
  },
};

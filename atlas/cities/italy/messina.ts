import type {CityDefinition} from '@veduta/atlas/listedCity';

export const messina: CityDefinition = {
  placeId: '2524170',
  terrain: ['coast', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['ferry', 'scooter'],
  landmarks: {
    cathedral: {
      lat: 38.192,
      lon: 15.555,
      name: {en: 'Messina Cathedral', it: 'Duomo di Messina', es: 'Catedral de Mesina', fr: 'Cathédrale de Messine', de: 'Dom von Messina', pt: 'Catedral de Messina'},
    },
  },
};

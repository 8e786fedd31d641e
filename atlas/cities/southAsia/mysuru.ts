import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mysuru: CityDefinition = {
  placeId: '1262321',
  terrain: ['hills'],
  houseKits: ['southIndian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    palace: {
      lat: 12.305,
      lon: 76.655,
      name: {en: 'Mysore Palace', es: 'Palacio de Mysore', fr: 'Palais de Mysore', de: 'Palast von Mysore', it: 'Palazzo di Mysore', pt: 'Palácio de Mysore'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kandy: CityDefinition = {
  placeId: '1241622',
  terrain: ['lake', 'hills'],
  houseKits: ['southIndian'],
  streetLife: ['tukTuk'],
  landmarks: {
    templeOfTheTooth: {
      lat: 7.294,
      lon: 80.641,
      name: {en: 'Temple of the Tooth', es: 'Templo del Diente', fr: 'Temple de la Dent', de: 'Zahntempel', it: 'Tempio del Dente', pt: 'Templo do Dente'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const agra: CityDefinition = {
  placeId: '1279259',
  name: {en: 'Agra'},
  terrain: ['river'],
  houseKits: ['southAsian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    tajMahal: {lat: 27.175, lon: 78.042, name: {en: 'Taj Mahal'}},
    agraFort: {lat: 27.18, lon: 78.021, name: {en: 'Agra Fort', es: 'Fuerte de Agra', fr: 'Fort d’Agra', de: 'Rotes Fort', it: 'Forte di Agra', pt: 'Forte de Agra'}},
  },
};

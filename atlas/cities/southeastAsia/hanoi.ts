import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hanoi: CityDefinition = {
  placeId: '1581130',
  terrain: ['lake'],
  houseKits: ['vietnamese'],
  streetLife: ['scooter', 'bicycle'],
  landmarks: {
    turtleTower: {
      lat: 21.028,
      lon: 105.852,
      name: {en: 'Turtle Tower', es: 'Torre de la Tortuga', fr: 'Tour de la Tortue', de: 'Schildkrötenturm', it: 'Torre della Tartaruga', pt: 'Torre da Tartaruga'},
    },
    onePillarPagoda: {
      lat: 21.036,
      lon: 105.834,
      name: {
        en: 'One Pillar Pagoda',
        es: 'Pagoda del Pilar Único',
        fr: 'Pagode au Pilier unique',
        de: 'Einsäulenpagode',
        it: 'Pagoda su una sola colonna',
        pt: 'Pagode de Um Pilar',
      },
    },
    hoChiMinhMausoleum: {
      lat: 21.037,
      lon: 105.835,
      name: {
        en: 'Ho Chi Minh Mausoleum',
        es: 'Mausoleo de Ho Chi Minh',
        fr: 'Mausolée de Hô Chi Minh',
        de: 'Ho-Chi-Minh-Mausoleum',
        it: 'Mausoleo di Ho Chi Minh',
        pt: 'Mausoléu de Ho Chi Minh',
      },
    },
  },
  neighborhoods: [
    {name: 'Old Quarter', lat: 21.034, lon: 105.85, character: 'oldTown'},
    {name: 'Tây Hồ', lat: 21.066, lon: 105.824, character: 'waterfront'},
    {name: 'Ba Đình', lat: 21.036, lon: 105.83, character: 'leafy'},
    {name: 'Cầu Giấy', lat: 21.031, lon: 105.793, character: 'towers'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const abidjan: CityDefinition = {
  placeId: '2293538',
  terrain: ['coast'],
  houseKits: ['african', 'highRise'],
  streetLife: ['minibus', 'ferry'],
  landmarks: {
    stPaulsCathedral: {
      lat: 5.333,
      lon: -4.02,
      name: {
        en: 'St Paul’s Cathedral',
        es: 'Catedral de San Pablo',
        fr: 'Cathédrale Saint-Paul',
        de: 'Pauluskathedrale',
        it: 'Cattedrale di San Paolo',
        pt: 'Catedral de São Paulo',
      },
    },
  },
};

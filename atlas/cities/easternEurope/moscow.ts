import type {CityDefinition} from '@veduta/atlas/listedCity';

export const moscow: CityDefinition = {
  placeId: '524901',
  terrain: ['river'],
  houseKits: ['easternEuropean', 'highRise'],
  landmarks: {
    stBasilsCathedral: {
      lat: 55.753,
      lon: 37.623,
      name: {
        en: 'St Basil’s Cathedral',
        es: 'Catedral de San Basilio',
        fr: 'Cathédrale Saint-Basile',
        de: 'Basilius-Kathedrale',
        it: 'Cattedrale di San Basilio',
        pt: 'Catedral de São Basílio',
      },
    },
    spasskayaTower: {lat: 55.753, lon: 37.621, name: {en: 'Kremlin', de: 'Kreml', it: 'Cremlino'}},
    stateUniversity: {
      lat: 55.703,
      lon: 37.531,
      name: {
        en: 'Moscow State University',
        es: 'Universidad Estatal de Moscú',
        fr: 'Université de Moscou',
        de: 'Lomonossow-Universität',
        it: 'Università statale di Mosca',
        pt: 'Universidade de Moscou',
      },
    },
  },
  neighborhoods: [
    {name: 'Kitay-Gorod', lat: 55.755, lon: 37.628, character: 'oldTown'},
    {name: 'Arbat', lat: 55.75, lon: 37.592, character: 'nightlife'},
    {name: 'Moscow City', lat: 55.749, lon: 37.538, character: 'towers'},
  ],
};

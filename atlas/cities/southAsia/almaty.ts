import type {CityDefinition} from '@veduta/atlas/listedCity';

export const almaty: CityDefinition = {
  placeId: '1526384',
  terrain: ['mountains'],
  houseKits: ['easternEuropean', 'highRise'],
  landmarks: {
    ascensionCathedral: {
      lat: 43.259,
      lon: 76.953,
      name: {
        en: 'Ascension Cathedral',
        es: 'Catedral de la Ascensión',
        fr: 'Cathédrale de l’Ascension',
        de: 'Christi-Himmelfahrt-Kathedrale',
        it: 'Cattedrale dell’Ascensione',
        pt: 'Catedral da Ascensão',
      },
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sofia: CityDefinition = {
  placeId: '727011',
  terrain: ['mountains'],
  houseKits: ['easternEuropean', 'gruenderzeit'],
  streetLife: ['yellowTram'],
  landmarks: {
    alexanderNevskyCathedral: {
      lat: 42.696,
      lon: 23.333,
      name: {
        en: 'Alexander Nevsky Cathedral',
        es: 'Catedral de Alejandro Nevski',
        fr: 'Cathédrale Alexandre-Nevski',
        de: 'Alexander-Newski-Kathedrale',
        it: 'Cattedrale di Aleksandr Nevskij',
        pt: 'Catedral de Alexandre Nevsky',
      },
    },
    nationalTheater: {
      lat: 42.694,
      lon: 23.326,
      name: {
        en: 'Ivan Vazov National Theatre',
        es: 'Teatro Nacional Ivan Vazov',
        pt: 'Teatro Nacional Ivan Vazov',
        fr: 'Théâtre national Ivan-Vazov',
        de: 'Nationaltheater Iwan Wasow',
        it: 'Teatro nazionale Ivan Vazov',
      },
    },
  },
};

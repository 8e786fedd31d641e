import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lasPalmas: CityDefinition = {
  placeId: '2515270',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial', 'mediterranean'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    cathedral: {
      lat: 28.101,
      lon: -15.415,
      name: {
        en: 'Santa Ana Cathedral',
        es: 'Catedral de Santa Ana',
        pt: 'Catedral de Santa Ana',
        fr: 'Cathédrale Sainte-Anne',
        de: 'Kathedrale Santa Ana',
        it: 'Cattedrale di Sant’Anna',
      },
    },
    auditorium: {
      lat: 28.13,
      lon: -15.45,
      name: {
        en: 'Alfredo Kraus Auditorium',
        es: 'Auditorio Alfredo Kraus',
        fr: 'Auditorium Alfredo Kraus',
        it: 'Auditorium Alfredo Kraus',
        de: 'Auditorium Alfredo Kraus',
        pt: 'Auditório Alfredo Kraus',
      },
    },
  },
  neighborhoods: [
    {name: 'Vegueta', lat: 28.1, lon: -15.415, character: 'oldTown'},
    {name: 'Las Canteras', lat: 28.139, lon: -15.436, character: 'waterfront'},
    {name: 'Ciudad Jardín', lat: 28.123, lon: -15.429, character: 'leafy'},
  ],
};

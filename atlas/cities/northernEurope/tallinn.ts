import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tallinn: CityDefinition = {
  placeId: '588409',
  terrain: ['coast'],
  houseKits: ['centralEuropean', 'nordic'],
  streetLife: ['blueTram', 'ferry'],
  landmarks: {
    nevskyCathedral: {
      lat: 59.436,
      lon: 24.739,
      name: {
        en: 'Alexander Nevsky Cathedral',
        es: 'Catedral de Alejandro Nevski',
        fr: 'Cathédrale Alexandre-Nevski',
        de: 'Alexander-Newski-Kathedrale',
        it: 'Cattedrale di Aleksandr Nevskij',
        pt: 'Catedral de Alexandre Nevsky',
      },
    },
  },
  neighborhoods: [
    {name: 'Vanalinn', lat: 59.437, lon: 24.745, character: 'oldTown'},
    {name: 'Kalamaja', lat: 59.447, lon: 24.733, character: 'waterfront'},
    {name: 'Kadriorg', lat: 59.438, lon: 24.785, character: 'leafy'},
  ],
};

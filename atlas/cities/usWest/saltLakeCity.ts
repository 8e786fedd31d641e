import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saltLakeCity: CityDefinition = {
  placeId: '5780993',
  terrain: ['mountains'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    temple: {
      lat: 40.77,
      lon: -111.892,
      name: {en: 'Salt Lake Temple', es: 'Templo de Salt Lake', pt: 'Templo de Salt Lake', fr: 'Temple de Salt Lake', de: 'Salt-Lake-Tempel', it: 'Tempio di Salt Lake'},
    },
  },
  neighborhoods: [
    {name: 'Downtown', lat: 40.765, lon: -111.891, character: 'towers'},
    {name: 'The Avenues', lat: 40.776, lon: -111.872, character: 'oldTown'},
    {name: 'Sugar House', lat: 40.723, lon: -111.858, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chennai: CityDefinition = {
  placeId: '1264527',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['southIndian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    centralStation: {lat: 13.083, lon: 80.275, name: {en: 'Chennai Central'}},
    kapaleeshwararTemple: {
      lat: 13.034,
      lon: 80.27,
      name: {
        en: 'Kapaleeshwarar Temple',
        es: 'Templo Kapaleeshwarar',
        pt: 'Templo Kapaleeshwarar',
        fr: 'Temple de Kapaleeshwarar',
        de: 'Kapaleeshwarar-Tempel',
        it: 'Tempio Kapaleeshwarar',
      },
    },
  },
  neighborhoods: [
    {name: 'Mylapore', lat: 13.034, lon: 80.269, character: 'oldTown'},
    {name: 'Besant Nagar', lat: 13, lon: 80.268, character: 'waterfront'},
    {name: 'George Town', lat: 13.094, lon: 80.286, character: 'oldTown'},
    {name: 'Adyar', lat: 13.006, lon: 80.253, character: 'leafy'},
  ],
};

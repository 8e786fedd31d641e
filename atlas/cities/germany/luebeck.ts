import type {CityDefinition} from '@veduta/atlas/listedCity';

export const luebeck: CityDefinition = {
  placeId: '2875601',
  name: {en: 'Lübeck', it: 'Lubecca'},
  terrain: ['river'],
  houseKits: ['lowCountries'],
  streetLife: ['bicycle', 'sailboat'],
  landmarks: {
    holstentor: {lat: 53.866, lon: 10.68, name: {en: 'Holsten Gate', de: 'Holstentor', fr: 'Holstentor', it: 'Holstentor', pt: 'Holstentor', es: 'Puerta de Holsten'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 53.867, lon: 10.687, character: 'oldTown'},
    {name: 'St. Jürgen', lat: 53.85, lon: 10.702, character: 'leafy'},
  ],
};

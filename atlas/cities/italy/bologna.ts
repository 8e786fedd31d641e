import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bologna: CityDefinition = {
  placeId: '3181928',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter', 'bicycle'],
  landmarks: {
    twoTowers: {lat: 44.494, lon: 11.347, name: {en: 'Two Towers', it: 'Due Torri', es: 'Dos Torres', fr: 'Deux Tours', de: 'Zwei Türme', pt: 'Duas Torres'}},
    sanPetronio: {lat: 44.493, lon: 11.343, name: {en: 'San Petronio'}},
    sanLuca: {
      lat: 44.479,
      lon: 11.298,
      name: {
        en: 'Sanctuary of San Luca',
        it: 'Santuario di San Luca',
        es: 'Santuario de San Luca',
        fr: 'Sanctuaire de San Luca',
        de: 'Wallfahrtskirche San Luca',
        pt: 'Santuário de San Luca',
      },
    },
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 44.494, lon: 11.343, character: 'oldTown'},
    {name: 'Bolognina', lat: 44.512, lon: 11.347, character: 'nightlife'},
    {name: 'Murri', lat: 44.478, lon: 11.364, character: 'leafy'},
  ],
};

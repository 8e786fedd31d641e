import type {CityDefinition} from '@veduta/atlas/listedCity';

export const amsterdam: CityDefinition = {
  placeId: '2759794',
  name: {en: 'Amsterdam', es: 'Ámsterdam', pt: 'Amsterdã'},
  terrain: ['river'],
  hasCanals: true,
  houseKits: ['lowCountries'],
  streetLife: ['bicycle', 'tourBoat', 'blueTram'],
  landmarks: {
    canalRing: {
      lat: 52.367,
      lon: 4.887,
      name: {en: 'Canal Ring', es: 'Cinturón de canales', fr: 'Ceinture de canaux', de: 'Grachtengürtel', it: 'Cintura dei canali', pt: 'Cinturão de canais'},
    },
    rijksmuseum: {lat: 52.36, lon: 4.885, name: {en: 'Rijksmuseum'}},
    westerkerk: {lat: 52.375, lon: 4.884, name: {en: 'Westerkerk'}},
    centralStation: {lat: 52.379, lon: 4.9, name: {en: 'Amsterdam Centraal'}},
    royalPalace: {lat: 52.373, lon: 4.891, name: {en: 'Royal Palace', es: 'Palacio Real', fr: 'Palais royal', de: 'Königlicher Palast', it: 'Palazzo Reale', pt: 'Palácio Real'}},
    deGooyerWindmill: {
      lat: 52.367,
      lon: 4.926,
      name: {en: 'De Gooyer Windmill', es: 'Molino De Gooyer', fr: 'Moulin De Gooyer', de: 'Windmühle De Gooyer', it: 'Mulino De Gooyer', pt: 'Moinho De Gooyer'},
    },
    nemo: {lat: 52.374, lon: 4.912, name: {en: 'NEMO Science Museum'}},
  },
  neighborhoods: [
    {name: 'Jordaan', lat: 52.377, lon: 4.881, character: 'oldTown'},
    {name: 'Grachtengordel', lat: 52.367, lon: 4.887, character: 'waterfront'},
    {name: 'De Wallen', lat: 52.373, lon: 4.898, character: 'nightlife'},
    {name: 'De Pijp', lat: 52.354, lon: 4.895, character: 'nightlife'},
    {name: 'Museumkwartier', lat: 52.356, lon: 4.878, character: 'leafy'},
    {name: 'Plantage', lat: 52.366, lon: 4.913, character: 'leafy'},
    {name: 'Oud-West', lat: 52.365, lon: 4.868, character: 'oldTown'},
    {name: 'Westerpark', lat: 52.386, lon: 4.874, character: 'leafy'},
    {name: 'Zuidas', lat: 52.338, lon: 4.873, character: 'towers'},
    {name: 'Oostelijk Havengebied', lat: 52.374, lon: 4.938, character: 'waterfront'},
    {name: 'IJburg', lat: 52.355, lon: 4.998, character: 'waterfront'},
    {name: 'Watergraafsmeer', lat: 52.351, lon: 4.935, character: 'leafy'},
  ],
};

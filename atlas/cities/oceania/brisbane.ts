import type {CityDefinition} from '@veduta/atlas/listedCity';

export const brisbane: CityDefinition = {
  placeId: '2174003',
  terrain: ['river', 'hills'],
  houseKits: ['australian', 'highRise'],
  streetLife: ['ferry'],
  landmarks: {
    storyBridge: {lat: -27.464, lon: 153.036, name: {en: 'Story Bridge'}},
    cityHall: {
      lat: -27.469,
      lon: 153.024,
      name: {
        en: 'Brisbane City Hall',
        es: 'Ayuntamiento de Brisbane',
        fr: 'Hôtel de ville de Brisbane',
        de: 'Rathaus von Brisbane',
        it: 'Municipio di Brisbane',
        pt: 'Prefeitura de Brisbane',
      },
    },
  },
  neighborhoods: [
    {name: 'Brisbane CBD', lat: -27.469, lon: 153.026, character: 'towers'},
    {name: 'South Bank', lat: -27.478, lon: 153.022, character: 'waterfront'},
    {name: 'Fortitude Valley', lat: -27.457, lon: 153.034, character: 'nightlife'},
    {name: 'New Farm', lat: -27.467, lon: 153.048, character: 'leafy'},
    {name: 'Paddington', lat: -27.46, lon: 152.999, character: 'leafy'},
  ],
};

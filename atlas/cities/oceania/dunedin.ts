import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dunedin: CityDefinition = {
  placeId: '2191562',
  terrain: ['coast', 'hills'],
  houseKits: ['australian'],
  landmarks: {
    railwayStation: {
      lat: -45.875,
      lon: 170.509,
      name: {en: 'Dunedin Railway Station', es: 'Estación de Dunedin', fr: 'Gare de Dunedin', de: 'Bahnhof Dunedin', it: 'Stazione di Dunedin', pt: 'Estação de Dunedin'},
    },
  },
  neighborhoods: [
    {name: 'The Octagon', lat: -45.874, lon: 170.504, character: 'oldTown'},
    {name: 'North Dunedin', lat: -45.863, lon: 170.513, character: 'nightlife'},
    {name: 'Roslyn', lat: -45.867, lon: 170.488, character: 'leafy'},
  ],
};

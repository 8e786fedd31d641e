import type {CityDefinition} from '@veduta/atlas/listedCity';

export const halifax: CityDefinition = {
  placeId: '6324729',
  terrain: ['coast', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    townClock: {lat: 44.647, lon: -63.578, name: {en: 'Halifax Town Clock', fr: 'Tour de l’horloge d’Halifax'}},
    peggysCoveLighthouse: {lat: 44.492, lon: -63.919, name: {en: 'Peggy’s Cove Lighthouse', fr: 'Phare de Peggy’s Cove'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 44.647, lon: -63.574, character: 'waterfront'},
    {name: 'North End', lat: 44.659, lon: -63.595, character: 'nightlife'},
    {name: 'South End', lat: 44.632, lon: -63.577, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const theHague: CityDefinition = {
  placeId: '2747373',
  terrain: ['coast'],
  hasBeach: true,
  hasCanals: true,
  houseKits: ['lowCountries', 'highRise'],
  streetLife: ['bicycle', 'redTram'],
  landmarks: {
    peacePalace: {
      lat: 52.087,
      lon: 4.296,
      name: {en: 'Peace Palace', es: 'Palacio de la Paz', fr: 'Palais de la Paix', de: 'Friedenspalast', it: 'Palazzo della Pace', pt: 'Palácio da Paz'},
    },
    ridderzaal: {lat: 52.08, lon: 4.313, name: {en: 'Ridderzaal'}},
  },
  neighborhoods: [
    {name: 'Scheveningen', lat: 52.107, lon: 4.277, character: 'waterfront'},
    {name: 'Centrum', lat: 52.078, lon: 4.311, character: 'oldTown'},
    {name: 'Statenkwartier', lat: 52.094, lon: 4.278, character: 'leafy'},
  ],
};

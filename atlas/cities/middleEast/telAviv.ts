import type {CityDefinition} from '@veduta/atlas/listedCity';

export const telAviv: CityDefinition = {
  placeId: '293397',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['athenian', 'highRise'],
  streetLife: ['bicycle', 'sailboat'],
  landmarks: {
    azrieliCenter: {lat: 32.074, lon: 34.792, name: {en: 'Azrieli Center'}},
    jaffaClockTower: {
      lat: 32.055,
      lon: 34.756,
      name: {
        en: 'Jaffa Clock Tower',
        es: 'Torre del Reloj de Jaffa',
        fr: 'Tour de l’Horloge de Jaffa',
        de: 'Uhrturm von Jaffa',
        it: 'Torre dell’Orologio di Giaffa',
        pt: 'Torre do Relógio de Jafa',
      },
    },
  },
  neighborhoods: [
    {name: 'Jaffa', lat: 32.053, lon: 34.754, character: 'oldTown'},
    {name: 'Florentin', lat: 32.056, lon: 34.769, character: 'nightlife'},
    {name: 'Neve Tzedek', lat: 32.062, lon: 34.765, character: 'oldTown'},
    {name: 'Ramat Aviv', lat: 32.112, lon: 34.796, character: 'leafy'},
    {name: 'Old North', lat: 32.089, lon: 34.776, character: 'waterfront'},
  ],
};

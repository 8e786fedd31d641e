import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kualaLumpur: CityDefinition = {
  placeId: '1735161',
  name: {en: 'Kuala Lumpur'},
  terrain: [],
  houseKits: ['southeastAsian', 'highRise'],
  streetLife: ['scooter', 'redTaxi'],
  landmarks: {
    petronasTowers: {lat: 3.158, lon: 101.712, name: {en: 'Petronas Towers', es: 'Torres Petronas', fr: 'Tours Petronas', it: 'Torri Petronas', pt: 'Torres Petronas'}},
    klTower: {lat: 3.153, lon: 101.704, name: {en: 'KL Tower', es: 'Torre de Kuala Lumpur', fr: 'Tour de Kuala Lumpur', it: 'Torre di Kuala Lumpur', pt: 'Torre de Kuala Lumpur'}},
    sultanAbdulSamadBuilding: {
      lat: 3.149,
      lon: 101.694,
      name: {
        en: 'Sultan Abdul Samad Building',
        es: 'Edificio Sultán Abdul Samad',
        fr: 'Bâtiment Sultan Abdul Samad',
        de: 'Sultan-Abdul-Samad-Gebäude',
        it: 'Palazzo del Sultano Abdul Samad',
        pt: 'Edifício Sultão Abdul Samad',
      },
    },
  },
  neighborhoods: [
    {name: 'KLCC', lat: 3.157, lon: 101.712, character: 'towers'},
    {name: 'Bukit Bintang', lat: 3.147, lon: 101.711, character: 'nightlife'},
    {name: 'Chinatown', lat: 3.144, lon: 101.698, character: 'oldTown'},
    {name: 'Kampung Baru', lat: 3.164, lon: 101.705, character: 'oldTown'},
    {name: 'Chow Kit', lat: 3.165, lon: 101.698, character: 'oldTown'},
    {name: 'Brickfields', lat: 3.13, lon: 101.686, character: 'oldTown'},
    {name: 'Bangsar', lat: 3.131, lon: 101.671, character: 'nightlife'},
    {name: 'Mont Kiara', lat: 3.168, lon: 101.652, character: 'towers'},
    {name: 'Titiwangsa', lat: 3.178, lon: 101.707, character: 'waterfront'},
    {name: 'Bukit Tunku', lat: 3.168, lon: 101.681, character: 'leafy'},
    {name: 'Bukit Damansara', lat: 3.149, lon: 101.66, character: 'leafy'},
  ],
};

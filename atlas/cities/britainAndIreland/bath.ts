import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bath: CityDefinition = {
  placeId: '2656173',
  terrain: ['river', 'hills'],
  houseKits: ['scottish'],
  landmarks: {
    royalCrescent: {lat: 51.387, lon: -2.368, name: {en: 'Royal Crescent'}},
    pulteneyBridge: {lat: 51.383, lon: -2.358, name: {en: 'Pulteney Bridge'}},
    abbey: {
      lat: 51.381,
      lon: -2.359,
      name: {
        en: 'Bath Abbey and the Roman Baths',
        es: 'Abadía y termas romanas de Bath',
        fr: 'Abbaye et thermes romains de Bath',
        de: 'Abtei und römische Bäder von Bath',
        it: 'Abbazia e terme romane di Bath',
        pt: 'Abadia e termas romanas de Bath',
      },
    },
  },
  neighborhoods: [
    {name: 'City Centre', lat: 51.381, lon: -2.36, character: 'oldTown'},
    {name: 'Bathwick', lat: 51.385, lon: -2.349, character: 'leafy'},
    {name: 'Widcombe', lat: 51.375, lon: -2.353, character: 'waterfront'},
    {name: 'Lansdown', lat: 51.394, lon: -2.365, character: 'leafy'},
  ],
};

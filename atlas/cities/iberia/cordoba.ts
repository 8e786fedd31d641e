import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cordoba: CityDefinition = {
  placeId: '2519240',
  terrain: ['river', 'hills'],
  houseKits: ['whitewashed', 'mediterranean'],
  landmarks: {
    mosqueCathedral: {
      lat: 37.879,
      lon: -4.78,
      name: {
        en: 'Mosque-Cathedral of Córdoba',
        es: 'Mezquita-Catedral de Córdoba',
        fr: 'Mosquée-cathédrale de Cordoue',
        de: 'Mezquita von Córdoba',
        it: 'Moschea-cattedrale di Cordova',
        pt: 'Mesquita-Catedral de Córdova',
      },
    },
    romanBridge: {
      lat: 37.877,
      lon: -4.778,
      name: {
        en: 'Roman Bridge of Córdoba',
        es: 'Puente Romano de Córdoba',
        fr: 'Pont romain de Cordoue',
        de: 'Römische Brücke',
        it: 'Ponte romano di Cordova',
        pt: 'Ponte Romana de Córdova',
      },
    },
  },
  neighborhoods: [
    {name: 'Judería', lat: 37.88, lon: -4.782, character: 'oldTown'},
    {name: 'Ribera', lat: 37.879, lon: -4.774, character: 'waterfront'},
    {name: 'El Brillante', lat: 37.906, lon: -4.795, character: 'leafy'},
  ],
};

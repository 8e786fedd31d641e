import type {CityDefinition} from '@veduta/atlas/listedCity';

export const budapest: CityDefinition = {
  placeId: '3054643',
  name: {en: 'Budapest', pt: 'Budapeste'},
  terrain: ['river', 'hills'],
  houseKits: ['gruenderzeit'],
  streetLife: ['yellowTram', 'tourBoat'],
  landmarks: {
    parliament: {
      lat: 47.507,
      lon: 19.046,
      name: {en: 'Hungarian Parliament', es: 'Parlamento de Budapest', fr: 'Parlement hongrois', de: 'Parlamentsgebäude', it: 'Parlamento di Budapest', pt: 'Parlamento Húngaro'},
    },
    chainBridge: {
      lat: 47.499,
      lon: 19.044,
      name: {en: 'Chain Bridge', es: 'Puente de las Cadenas', fr: 'Pont des Chaînes', de: 'Kettenbrücke', it: 'Ponte delle Catene', pt: 'Ponte das Correntes'},
    },
    fishermansBastion: {
      lat: 47.502,
      lon: 19.035,
      name: {
        en: 'Fisherman’s Bastion',
        es: 'Bastión de los Pescadores',
        fr: 'Bastion des pêcheurs',
        de: 'Fischerbastei',
        it: 'Bastione dei Pescatori',
        pt: 'Bastião dos Pescadores',
      },
    },
  },
  neighborhoods: [
    {name: 'Belváros', lat: 47.493, lon: 19.055, character: 'oldTown'},
    {name: 'Lipótváros', lat: 47.504, lon: 19.05, character: 'oldTown'},
    {name: 'Várnegyed', lat: 47.502, lon: 19.033, character: 'oldTown'},
    {name: 'Erzsébetváros', lat: 47.501, lon: 19.069, character: 'nightlife'},
    {name: 'Terézváros', lat: 47.508, lon: 19.065, character: 'nightlife'},
    {name: 'Palotanegyed', lat: 47.491, lon: 19.066, character: 'oldTown'},
    {name: 'Ferencváros', lat: 47.479, lon: 19.071, character: 'waterfront'},
    {name: 'Újlipótváros', lat: 47.518, lon: 19.053, character: 'waterfront'},
    {name: 'Víziváros', lat: 47.508, lon: 19.037, character: 'waterfront'},
    {name: 'Margitsziget', lat: 47.527, lon: 19.047, character: 'leafy'},
    {name: 'Rózsadomb', lat: 47.519, lon: 19.026, character: 'leafy'},
    {name: 'Óbuda', lat: 47.541, lon: 19.042, character: 'oldTown'},
  ],
};

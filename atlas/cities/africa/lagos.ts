import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lagos: CityDefinition = {
  placeId: '2332459',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['african', 'highRise'],
  streetLife: ['minibus', 'ferry'],
  landmarks: {
    nationalTheater: {
      lat: 6.476,
      lon: 3.369,
      name: {en: 'National Theatre', es: 'Teatro Nacional', pt: 'Teatro Nacional', fr: 'Théâtre national', de: 'Nationaltheater', it: 'Teatro nazionale'},
    },
    lekkiIkoyiBridge: {
      lat: 6.449,
      lon: 3.453,
      name: {en: 'Lekki–Ikoyi Bridge', es: 'Puente Lekki–Ikoyi', fr: 'Pont Lekki–Ikoyi', de: 'Lekki-Ikoyi-Brücke', it: 'Ponte Lekki–Ikoyi', pt: 'Ponte Lekki–Ikoyi'},
    },
  },
  neighborhoods: [
    {name: 'Victoria Island', lat: 6.429, lon: 3.422, character: 'towers'},
    {name: 'Ikoyi', lat: 6.453, lon: 3.436, character: 'leafy'},
    {name: 'Lagos Island', lat: 6.455, lon: 3.394, character: 'oldTown'},
    {name: 'Lekki', lat: 6.447, lon: 3.472, character: 'waterfront'},
    {name: 'Yaba', lat: 6.509, lon: 3.378, character: 'nightlife'},
  ],
};

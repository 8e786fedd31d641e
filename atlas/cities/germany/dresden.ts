import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dresden: CityDefinition = {
  placeId: '2935022',
  terrain: ['river'],
  houseKits: ['gruenderzeit', 'centralEuropean'],
  streetLife: ['yellowTram', 'paddleSteamer'],
  landmarks: {
    frauenkirche: {lat: 51.052, lon: 13.742, name: {en: 'Frauenkirche'}},
    zwinger: {lat: 51.053, lon: 13.734, name: {en: 'Zwinger'}},
    semperoper: {lat: 51.054, lon: 13.735, name: {en: 'Semperoper', es: 'Ópera Semper', pt: 'Ópera Semper'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 51.051, lon: 13.738, character: 'oldTown'},
    {name: 'Äußere Neustadt', lat: 51.067, lon: 13.754, character: 'nightlife'},
    {name: 'Blasewitz', lat: 51.053, lon: 13.798, character: 'leafy'},
    {name: 'Loschwitz', lat: 51.054, lon: 13.814, character: 'waterfront'},
  ],
};

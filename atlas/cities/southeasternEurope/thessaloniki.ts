import type {CityDefinition} from '@veduta/atlas/listedCity';

export const thessaloniki: CityDefinition = {
  placeId: '734077',
  terrain: ['coast', 'hills'],
  houseKits: ['athenian'],
  landmarks: {
    whiteTower: {lat: 40.626, lon: 22.948, name: {en: 'White Tower', es: 'Torre Blanca', fr: 'Tour blanche', de: 'Weißer Turm', it: 'Torre Bianca', pt: 'Torre Branca'}},
    rotunda: {lat: 40.633, lon: 22.953, name: {en: 'Rotunda', es: 'Rotonda', it: 'Rotonda', fr: 'Rotonde', de: 'Rotonde'}},
  },
};

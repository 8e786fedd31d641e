import type {CityDefinition} from '@veduta/atlas/listedCity';

export const laguna: CityDefinition = {
  placeId: '3459094',
  terrain: ['coast', 'lake'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  landmarks: {
    anitaGaribaldiBridge: {lat: -28.43, lon: -48.84, name: {en: 'Anita Garibaldi Bridge', pt: 'Ponte Anita Garibaldi'}},
    santaMartaLighthouse: {lat: -28.604, lon: -48.814, name: {en: 'Santa Marta Lighthouse', pt: 'Farol de Santa Marta'}},
  },
};

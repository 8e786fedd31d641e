import type {CityDefinition} from '@veduta/atlas/listedCity';

export const goiania: CityDefinition = {
  placeId: '3462377',
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    railwayStation: {lat: -16.664, lon: -49.26, name: {en: 'Goiânia Railway Station', pt: 'Estação Ferroviária de Goiânia'}},
    latifSebbaViaduct: {lat: -16.697, lon: -49.264, name: {en: 'Latif Sebba Viaduct', pt: 'Viaduto Latif Sebba'}},
  },
};

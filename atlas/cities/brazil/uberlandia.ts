import type {CityDefinition} from '@veduta/atlas/listedCity';

export const uberlandia: CityDefinition = {
  placeId: '3445831',
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    espiritoSantoChurch: {lat: -18.921, lon: -48.305, name: {en: 'Espírito Santo do Cerrado Church', pt: 'Igreja Espírito Santo do Cerrado'}},
  },
};

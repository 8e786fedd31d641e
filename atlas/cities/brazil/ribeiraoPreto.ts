import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ribeiraoPreto: CityDefinition = {
  placeId: '3451328',
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    pedroSegundoTheater: {lat: -21.174, lon: -47.81, name: {en: 'Theatro Pedro II'}},
  },
};

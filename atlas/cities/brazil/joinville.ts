import type {CityDefinition} from '@veduta/atlas/listedCity';

export const joinville: CityDefinition = {
  placeId: '3459712',
  terrain: ['river', 'hills'],
  houseKits: ['alpine', 'highRise'],
  streetLife: ['bicycle'],
  landmarks: {
    gateAndWindmill: {lat: -26.3, lon: -48.879, name: {en: 'Joinville Gate and Windmill', pt: 'Pórtico e Moinho de Joinville'}},
  },
};

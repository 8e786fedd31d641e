import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ouroPreto: CityDefinition = {
  placeId: '3455671',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    saoFranciscoChurch: {lat: -20.387, lon: -43.503, name: {en: 'Church of São Francisco de Assis', pt: 'Igreja de São Francisco de Assis'}},
    inconfidenciaMuseum: {lat: -20.386, lon: -43.504, name: {en: 'Museum of the Inconfidência', pt: 'Museu da Inconfidência'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saoJoaoDelRei: CityDefinition = {
  placeId: '3448879',
  name: {en: 'São João del-Rei'},
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    saoFranciscoChurch: {lat: -21.139, lon: -44.26, name: {en: 'Church of São Francisco de Assis', pt: 'Igreja de São Francisco de Assis'}},
  },
};

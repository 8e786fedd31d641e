import type {CityDefinition} from '@veduta/atlas/listedCity';

export const boaVista: CityDefinition = {
  placeId: '3664980',
  terrain: ['river'],
  houseKits: ['latinColonial'],
  landmarks: {
    prospectorsMonument: {lat: 2.82, lon: -60.672, name: {en: 'Prospectors’ Monument', pt: 'Monumento ao Garimpeiro'}},
  },
};

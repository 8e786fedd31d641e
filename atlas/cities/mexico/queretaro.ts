import type {CityDefinition} from '@veduta/atlas/listedCity';

export const queretaro: CityDefinition = {
  placeId: '3991164',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    aqueduct: {lat: 20.596, lon: -100.373, name: {en: 'Querétaro Aqueduct', es: 'Acueducto de Querétaro'}},
    penaDeBernal: {lat: 20.749, lon: -99.946, name: {en: 'Peña de Bernal'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const queretaro: CityDefinition = {
  placeId: '3991164',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    aqueduct: {lat: 20.596, lon: -100.373, name: {en: 'Querétaro Aqueduct', es: 'Acueducto de Querétaro'}},
    penaDeBernal: {lat: 20.749, lon: -99.946, name: {en: 'Peña de Bernal'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: 20.593, lon: -100.392, character: 'oldTown'},
    {name: 'Álamos', lat: 20.606, lon: -100.378, character: 'leafy'},
    {name: 'Centro Sur', lat: 20.565, lon: -100.362, character: 'towers'},
    {name: 'Jurica', lat: 20.652, lon: -100.445, character: 'leafy'},
  ],
};

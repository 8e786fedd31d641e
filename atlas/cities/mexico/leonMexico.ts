import type {CityDefinition} from '@veduta/atlas/listedCity';

export const leonMexico: CityDefinition = {
  placeId: '3998655',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    expiatoryTemple: {lat: 21.12, lon: -101.675, name: {en: 'Templo Expiatorio'}},
    arcoDeLaCalzada: {lat: 21.119, lon: -101.672, name: {en: 'Arco de la Calzada'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 21.122, lon: -101.683, character: 'oldTown'},
    {name: 'San Juan de Dios', lat: 21.115, lon: -101.685, character: 'oldTown'},
    {name: 'El Coecillo', lat: 21.127, lon: -101.671, character: 'oldTown'},
    {name: 'Campestre', lat: 21.158, lon: -101.697, character: 'leafy'},
  ],
};

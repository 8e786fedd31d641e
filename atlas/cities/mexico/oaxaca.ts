import type {CityDefinition} from '@veduta/atlas/listedCity';

export const oaxaca: CityDefinition = {
  placeId: '3522507',
  terrain: ['mountains'],
  houseKits: ['latinColonial'],
  landmarks: {
    santoDomingo: {lat: 17.066, lon: -96.723, name: {en: 'Santo Domingo de Guzmán'}},
    monteAlban: {lat: 17.044, lon: -96.768, name: {en: 'Monte Albán'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 17.062, lon: -96.725, character: 'oldTown'},
    {name: 'Jalatlaco', lat: 17.067, lon: -96.716, character: 'oldTown'},
    {name: 'Reforma', lat: 17.079, lon: -96.714, character: 'leafy'},
  ],
};

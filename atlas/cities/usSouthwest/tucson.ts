import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tucson: CityDefinition = {
  placeId: '5318313',
  terrain: ['mountains'],
  houseKits: ['southwestern'],
  landmarks: {
    sanXavierDelBac: {lat: 32.107, lon: -111.008, name: {en: 'Mission San Xavier del Bac', es: 'Misión de San Xavier del Bac'}},
    pimaCountyCourthouse: {lat: 32.223, lon: -110.973, name: {en: 'Pima County Courthouse'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 32.222, lon: -110.971, character: 'towers'},
    {name: 'Barrio Viejo', lat: 32.214, lon: -110.973, character: 'oldTown'},
    {name: 'Fourth Avenue', lat: 32.228, lon: -110.965, character: 'nightlife'},
    {name: 'Sam Hughes', lat: 32.229, lon: -110.935, character: 'leafy'},
  ],
};

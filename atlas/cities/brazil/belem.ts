import type {CityDefinition} from '@veduta/atlas/listedCity';

export const belem: CityDefinition = {
  placeId: '3405870',
  terrain: ['river'],
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['ferry'],
  landmarks: {
    verOPeso: {lat: -1.452, lon: -48.504, name: {en: 'Ver-o-Peso Market', pt: 'Mercado Ver-o-Peso', es: 'Mercado Ver-o-Peso'}},
  },
  neighborhoods: [
    {name: 'Cidade Velha', lat: -1.46, lon: -48.503, character: 'oldTown'},
    {name: 'Campina', lat: -1.451, lon: -48.497, character: 'oldTown'},
    {name: 'Umarizal', lat: -1.441, lon: -48.484, character: 'towers'},
    {name: 'Nazaré', lat: -1.453, lon: -48.482, character: 'leafy'},
    {name: 'Batista Campos', lat: -1.461, lon: -48.489, character: 'leafy'},
  ],
};

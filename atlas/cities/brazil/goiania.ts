import type {CityDefinition} from '@veduta/atlas/listedCity';

export const goiania: CityDefinition = {
  placeId: '3462377',
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    railwayStation: {lat: -16.664, lon: -49.26, name: {en: 'Goiânia Railway Station', pt: 'Estação Ferroviária de Goiânia'}},
    latifSebbaViaduct: {lat: -16.697, lon: -49.264, name: {en: 'Latif Sebba Viaduct', pt: 'Viaduto Latif Sebba'}},
  },
  neighborhoods: [
    {name: 'Setor Central', lat: -16.674, lon: -49.257, character: 'oldTown'},
    {name: 'Setor Bueno', lat: -16.704, lon: -49.272, character: 'towers'},
    {name: 'Setor Marista', lat: -16.698, lon: -49.261, character: 'nightlife'},
    {name: 'Setor Oeste', lat: -16.683, lon: -49.269, character: 'leafy'},
    {name: 'Jardim Goiás', lat: -16.7, lon: -49.239, character: 'towers'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ciudadJuarez: CityDefinition = {
  placeId: '4013708',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    laEquis: {lat: 31.759, lon: -106.441, name: {en: 'La Equis'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 31.738, lon: -106.486, character: 'oldTown'},
    {name: 'El Chamizal', lat: 31.757, lon: -106.457, character: 'leafy'},
    {name: 'Pronaf', lat: 31.74, lon: -106.45, character: 'nightlife'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanLuisPotosi: CityDefinition = {
  placeId: '3985606',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cajaDelAgua: {lat: 22.143, lon: -100.974, name: {en: 'Caja del Agua'}},
    cathedral: {lat: 22.152, lon: -100.975, name: {en: 'San Luis Potosí Cathedral', es: 'Catedral de San Luis Potosí'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: 22.151, lon: -100.976, character: 'oldTown'},
    {name: 'Tequisquiapan', lat: 22.15, lon: -100.992, character: 'leafy'},
  ],
};

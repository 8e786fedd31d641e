import type {CityDefinition} from '@veduta/atlas/listedCity';

export const oviedo: CityDefinition = {
  placeId: '3114711',
  terrain: ['hills'],
  houseKits: ['ensanche', 'mediterranean'],
  landmarks: {
    cathedral: {
      lat: 43.363,
      lon: -5.843,
      name: {en: 'Oviedo Cathedral', es: 'Catedral de Oviedo', pt: 'Catedral de Oviedo', fr: 'Cathédrale d’Oviedo', de: 'Kathedrale von Oviedo', it: 'Cattedrale di Oviedo'},
    },
    santaMariaDelNaranco: {lat: 43.379, lon: -5.866, name: {en: 'Santa María del Naranco'}},
  },
  neighborhoods: [
    {name: 'El Antiguo', lat: 43.362, lon: -5.844, character: 'oldTown'},
    {name: 'Ciudad Naranco', lat: 43.371, lon: -5.856, character: 'leafy'},
  ],
};

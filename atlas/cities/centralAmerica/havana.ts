import type {CityDefinition} from '@veduta/atlas/listedCity';

export const havana: CityDefinition = {
  placeId: '3553478',
  name: {en: 'Havana', es: 'La Habana', fr: 'La Havane', de: 'Havanna', it: 'L’Avana'},
  terrain: ['coast'],
  houseKits: ['latinColonial'],
  streetLife: ['classicCar', 'ferry', 'bicycle'],
  landmarks: {
    capitolio: {
      lat: 23.135,
      lon: -82.36,
      name: {en: 'El Capitolio', fr: 'Capitole de La Havane', de: 'Kapitol von Havanna', it: 'Campidoglio dell’Avana', pt: 'Capitólio de Havana'},
    },
    elMorro: {
      lat: 23.15,
      lon: -82.357,
      name: {en: 'Morro Castle', es: 'Castillo del Morro', fr: 'Fort El Morro', de: 'Festung El Morro', it: 'Castello del Morro', pt: 'Castelo do Morro'},
    },
    joseMartiMemorial: {
      lat: 23.123,
      lon: -82.387,
      name: {en: 'José Martí Memorial', es: 'Memorial José Martí', fr: 'Mémorial José-Martí', de: 'José-Martí-Denkmal', it: 'Memoriale a José Martí', pt: 'Memorial José Martí'},
    },
  },
  neighborhoods: [
    {name: 'Habana Vieja', lat: 23.137, lon: -82.353, character: 'oldTown'},
    {name: 'Vedado', lat: 23.136, lon: -82.396, character: 'nightlife'},
    {name: 'Centro Habana', lat: 23.137, lon: -82.37, character: 'oldTown'},
    {name: 'Miramar', lat: 23.119, lon: -82.423, character: 'leafy'},
    {name: 'Casablanca', lat: 23.143, lon: -82.337, character: 'waterfront'},
    {name: 'Nuevo Vedado', lat: 23.115, lon: -82.399, character: 'leafy'},
    {name: 'Cerro', lat: 23.11, lon: -82.377, character: 'oldTown'},
    {name: 'La Víbora', lat: 23.091, lon: -82.366, character: 'leafy'},
    {name: 'Cojímar', lat: 23.162, lon: -82.298, character: 'waterfront'},
  ],
};

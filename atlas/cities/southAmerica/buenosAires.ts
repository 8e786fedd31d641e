import type {CityDefinition} from '@veduta/atlas/listedCity';

export const buenosAires: CityDefinition = {
  placeId: '3435910',
  name: {en: 'Buenos Aires'},
  terrain: ['river'],
  houseKits: ['haussmann', 'latinColonial'],
  streetLife: ['blackTaxi', 'sailboat', 'bicycle'],
  landmarks: {
    obelisco: {lat: -34.604, lon: -58.382, name: {en: 'Obelisk', es: 'Obelisco', fr: 'Obélisque', it: 'Obelisco', pt: 'Obelisco'}},
    casaRosada: {lat: -34.608, lon: -58.37, name: {en: 'Casa Rosada'}},
    puenteDeLaMujer: {lat: -34.608, lon: -58.365, name: {en: 'Puente de la Mujer', fr: 'Pont de la Femme', de: 'Frauenbrücke', it: 'Ponte della Donna', pt: 'Ponte da Mulher'}},
  },
  neighborhoods: [
    {name: 'Palermo', lat: -34.585, lon: -58.426, character: 'nightlife'},
    {name: 'Recoleta', lat: -34.588, lon: -58.394, character: 'leafy'},
    {name: 'San Telmo', lat: -34.621, lon: -58.372, character: 'oldTown'},
    {name: 'La Boca', lat: -34.636, lon: -58.363, character: 'waterfront'},
    {name: 'Puerto Madero', lat: -34.612, lon: -58.363, character: 'waterfront'},
    {name: 'Belgrano', lat: -34.562, lon: -58.456, character: 'leafy'},
    {name: 'Retiro', lat: -34.593, lon: -58.377, character: 'towers'},
    {name: 'Monserrat', lat: -34.613, lon: -58.381, character: 'oldTown'},
    {name: 'San Nicolás', lat: -34.604, lon: -58.381, character: 'towers'},
    {name: 'Caballito', lat: -34.619, lon: -58.442, character: 'leafy'},
    {name: 'Almagro', lat: -34.607, lon: -58.421, character: 'nightlife'},
    {name: 'Villa Crespo', lat: -34.598, lon: -58.442, character: 'nightlife'},
  ],
};

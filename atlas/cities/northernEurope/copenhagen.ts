import type {CityDefinition} from '@veduta/atlas/listedCity';

export const copenhagen: CityDefinition = {
  placeId: '2618425',
  name: {en: 'Copenhagen', es: 'Copenhague', fr: 'Copenhague', de: 'Kopenhagen', it: 'Copenaghen', pt: 'Copenhague'},
  terrain: ['coast'],
  houseKits: ['nordic'],
  streetLife: ['bicycle', 'tourBoat', 'sailboat'],
  landmarks: {
    nyhavn: {lat: 55.68, lon: 12.59, name: {en: 'Nyhavn'}},
    littleMermaid: {
      lat: 55.693,
      lon: 12.599,
      name: {en: 'The Little Mermaid', es: 'La Sirenita', fr: 'La Petite Sirène', de: 'Die Kleine Meerjungfrau', it: 'La Sirenetta', pt: 'A Pequena Sereia'},
    },
    churchOfOurSaviour: {
      lat: 55.673,
      lon: 12.594,
      name: {
        en: 'Church of Our Saviour',
        es: 'Iglesia de Nuestro Salvador',
        fr: 'Église de Notre-Sauveur',
        de: 'Erlöserkirche',
        it: 'Chiesa del Nostro Salvatore',
        pt: 'Igreja de Nosso Salvador',
      },
    },
  },
  neighborhoods: [
    {name: 'Indre By', lat: 55.68, lon: 12.576, character: 'oldTown'},
    {name: 'Nyhavn', lat: 55.68, lon: 12.59, character: 'waterfront'},
    {name: 'Christianshavn', lat: 55.673, lon: 12.594, character: 'waterfront'},
    {name: 'Frederiksstaden', lat: 55.685, lon: 12.591, character: 'oldTown'},
    {name: 'Vesterbro', lat: 55.668, lon: 12.552, character: 'nightlife'},
    {name: 'Nørrebro', lat: 55.694, lon: 12.55, character: 'nightlife'},
    {name: 'Østerbro', lat: 55.706, lon: 12.577, character: 'leafy'},
    {name: 'Islands Brygge', lat: 55.664, lon: 12.578, character: 'waterfront'},
    {name: 'Nordhavn', lat: 55.709, lon: 12.597, character: 'waterfront'},
    {name: 'Ørestad', lat: 55.632, lon: 12.579, character: 'towers'},
    {name: 'Valby', lat: 55.662, lon: 12.513, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const stockholm: CityDefinition = {
  placeId: '2673730',
  name: {en: 'Stockholm', es: 'Estocolmo', it: 'Stoccolma', pt: 'Estocolmo'},
  terrain: ['coast', 'lake'],
  houseKits: ['nordic', 'gruenderzeit'],
  streetLife: ['ferry', 'blueTram', 'sailboat', 'bicycle'],
  landmarks: {
    cityHall: {
      lat: 59.327,
      lon: 18.055,
      name: {
        en: 'Stockholm City Hall',
        es: 'Ayuntamiento de Estocolmo',
        fr: 'Hôtel de ville de Stockholm',
        de: 'Stockholmer Rathaus',
        it: 'Municipio di Stoccolma',
        pt: 'Prefeitura de Estocolmo',
      },
    },
    stortorget: {lat: 59.325, lon: 18.071, name: {en: 'Stortorget'}},
    globen: {lat: 59.294, lon: 18.083, name: {en: 'Globen'}},
  },
  neighborhoods: [
    {name: 'Gamla stan', lat: 59.325, lon: 18.071, character: 'oldTown'},
    {name: 'Norrmalm', lat: 59.334, lon: 18.063, character: 'towers'},
    {name: 'Södermalm', lat: 59.314, lon: 18.072, character: 'nightlife'},
    {name: 'Östermalm', lat: 59.338, lon: 18.085, character: 'oldTown'},
    {name: 'Vasastan', lat: 59.344, lon: 18.047, character: 'oldTown'},
    {name: 'Kungsholmen', lat: 59.331, lon: 18.035, character: 'waterfront'},
    {name: 'Djurgården', lat: 59.326, lon: 18.11, character: 'leafy'},
    {name: 'Gärdet', lat: 59.345, lon: 18.103, character: 'leafy'},
    {name: 'Hornstull', lat: 59.316, lon: 18.034, character: 'nightlife'},
    {name: 'Hammarby sjöstad', lat: 59.304, lon: 18.103, character: 'waterfront'},
  ],
};

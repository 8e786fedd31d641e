import type {CityDefinition} from '@veduta/atlas/listedCity';

export const barcelona: CityDefinition = {
  placeId: '3128760',
  name: {en: 'Barcelona', fr: 'Barcelone', it: 'Barcellona'},
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['ensanche'],
  streetLife: ['scooter', 'blackTaxi', 'sailboat', 'bicycle'],
  landmarks: {
    sagradaFamilia: {lat: 41.404, lon: 2.174, name: {en: 'Sagrada Família', es: 'Sagrada Familia'}},
    parkGuell: {lat: 41.414, lon: 2.153, name: {en: 'Park Güell', es: 'Parque Güell', fr: 'Parc Güell', it: 'Parco Güell', pt: 'Parque Güell'}},
    casaBatllo: {lat: 41.392, lon: 2.165, name: {en: 'Casa Batlló'}},
    casaMila: {lat: 41.395, lon: 2.162, name: {en: 'Casa Milà'}},
    torreGlories: {lat: 41.403, lon: 2.189, name: {en: 'Torre Glòries'}},
    palauNacional: {lat: 41.368, lon: 2.153, name: {en: 'Palau Nacional', es: 'Palacio Nacional', fr: 'Palais national'}},
    arcDeTriomf: {lat: 41.391, lon: 2.181, name: {en: 'Arc de Triomf', es: 'Arco de Triunfo'}},
    columbusMonument: {
      lat: 41.376,
      lon: 2.178,
      name: {en: 'Columbus Monument', es: 'Monumento a Colón', fr: 'Colonne Christophe-Colomb', de: 'Kolumbus-Denkmal', it: 'Monumento a Colombo', pt: 'Monumento a Colombo'},
    },
  },
  neighborhoods: [
    {name: 'Barri Gòtic', lat: 41.382, lon: 2.177, character: 'oldTown'},
    {name: 'El Born', lat: 41.385, lon: 2.183, character: 'oldTown'},
    {name: 'El Raval', lat: 41.38, lon: 2.168, character: 'nightlife'},
    {name: 'Eixample', lat: 41.392, lon: 2.164, character: 'oldTown'},
    {name: 'Gràcia', lat: 41.403, lon: 2.157, character: 'nightlife'},
    {name: 'La Barceloneta', lat: 41.38, lon: 2.19, character: 'waterfront'},
    {name: 'Vila Olímpica', lat: 41.39, lon: 2.197, character: 'waterfront'},
    {name: 'El Poblenou', lat: 41.4, lon: 2.202, character: 'waterfront'},
    {name: 'Diagonal Mar', lat: 41.409, lon: 2.216, character: 'towers'},
    {name: 'El Poble-sec', lat: 41.373, lon: 2.163, character: 'nightlife'},
    {name: 'Sarrià', lat: 41.4, lon: 2.121, character: 'leafy'},
    {name: 'Pedralbes', lat: 41.391, lon: 2.112, character: 'leafy'},
  ],
};

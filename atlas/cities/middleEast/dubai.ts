import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dubai: CityDefinition = {
  placeId: '292223',
  name: {en: 'Dubai', es: 'Dubái', fr: 'Dubaï'},
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['arabian', 'highRise'],
  streetLife: ['dhow', 'sailboat'],
  landmarks: {
    burjKhalifa: {lat: 25.197, lon: 55.274, name: {en: 'Burj Khalifa'}},
    burjAlArab: {lat: 25.141, lon: 55.185, name: {en: 'Burj Al Arab'}},
    museumOfTheFuture: {
      lat: 25.219,
      lon: 55.282,
      name: {en: 'Museum of the Future', es: 'Museo del Futuro', fr: 'Musée du Futur', de: 'Museum der Zukunft', it: 'Museo del Futuro', pt: 'Museu do Futuro'},
    },
    dubaiFrame: {lat: 25.235, lon: 55.3, name: {en: 'Dubai Frame'}},
    atlantis: {lat: 25.131, lon: 55.117, name: {en: 'Atlantis, The Palm'}},
    cayanTower: {lat: 25.087, lon: 55.145, name: {en: 'Cayan Tower', es: 'Torre Cayan', it: 'Torre Cayan', pt: 'Torre Cayan', fr: 'Tour Cayan'}},
    emiratesTowers: {lat: 25.217, lon: 55.283, name: {en: 'Emirates Towers'}},
  },
  neighborhoods: [
    {name: 'Downtown Dubai', lat: 25.195, lon: 55.276, character: 'towers'},
    {name: 'Dubai Marina', lat: 25.08, lon: 55.14, character: 'waterfront'},
    {name: 'Palm Jumeirah', lat: 25.115, lon: 55.137, character: 'waterfront'},
    {name: 'Deira', lat: 25.271, lon: 55.307, character: 'oldTown'},
    {name: 'Jumeirah', lat: 25.215, lon: 55.251, character: 'waterfront'},
    {name: 'Al Fahidi', lat: 25.264, lon: 55.3, character: 'oldTown'},
    {name: 'Business Bay', lat: 25.184, lon: 55.268, character: 'towers'},
    {name: 'Al Barsha', lat: 25.11, lon: 55.198, character: 'towers'},
    {name: 'Jumeirah Lakes Towers', lat: 25.071, lon: 55.144, character: 'towers'},
    {name: 'Umm Suqeim', lat: 25.152, lon: 55.205, character: 'waterfront'},
    {name: 'Emirates Hills', lat: 25.067, lon: 55.17, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sydney: CityDefinition = {
  placeId: '2147714',
  name: {en: 'Sydney', es: 'Sídney'},
  terrain: ['coast'],
  houseKits: ['australian', 'highRise'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    operaHouse: {
      lat: -33.857,
      lon: 151.215,
      name: {en: 'Sydney Opera House', es: 'Ópera de Sídney', fr: 'Opéra de Sydney', de: 'Opernhaus Sydney', it: 'Teatro dell’Opera di Sydney', pt: 'Ópera de Sydney'},
    },
    harbourBridge: {lat: -33.852, lon: 151.211, name: {en: 'Sydney Harbour Bridge', es: 'Puente de la bahía de Sídney', pt: 'Ponte da Baía de Sydney'}},
    sydneyTower: {lat: -33.871, lon: 151.209, name: {en: 'Sydney Tower', es: 'Torre de Sídney', fr: 'Tour de Sydney', pt: 'Torre de Sydney'}},
    queenVictoriaBuilding: {lat: -33.872, lon: 151.207, name: {en: 'Queen Victoria Building'}},
    lunaPark: {lat: -33.848, lon: 151.21, name: {en: 'Luna Park'}},
    stMarysCathedral: {
      lat: -33.871,
      lon: 151.213,
      name: {en: 'St Mary’s Cathedral', es: 'Catedral de Santa María', fr: 'Cathédrale Sainte-Marie', it: 'Cattedrale di Santa Maria', pt: 'Catedral de Santa Maria'},
    },
    townHall: {
      lat: -33.873,
      lon: 151.206,
      name: {en: 'Sydney Town Hall', es: 'Ayuntamiento de Sídney', fr: 'Hôtel de ville de Sydney', de: 'Rathaus von Sydney', it: 'Municipio di Sydney', pt: 'Prefeitura de Sydney'},
    },
  },
  neighborhoods: [
    {name: 'Sydney CBD', lat: -33.869, lon: 151.209, character: 'towers'},
    {name: 'The Rocks', lat: -33.859, lon: 151.208, character: 'oldTown'},
    {name: 'Darling Harbour', lat: -33.873, lon: 151.2, character: 'waterfront'},
    {name: 'Surry Hills', lat: -33.886, lon: 151.211, character: 'nightlife'},
    {name: 'Kings Cross', lat: -33.874, lon: 151.223, character: 'nightlife'},
    {name: 'Paddington', lat: -33.884, lon: 151.229, character: 'oldTown'},
    {name: 'Newtown', lat: -33.897, lon: 151.179, character: 'nightlife'},
    {name: 'Barangaroo', lat: -33.863, lon: 151.202, character: 'towers'},
    {name: 'Glebe', lat: -33.88, lon: 151.186, character: 'leafy'},
    {name: 'Pyrmont', lat: -33.869, lon: 151.194, character: 'waterfront'},
    {name: 'Redfern', lat: -33.893, lon: 151.205, character: 'oldTown'},
  ],
};

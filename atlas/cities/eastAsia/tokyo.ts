import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tokyo: CityDefinition = {
  placeId: '1850147',
  name: {en: 'Tokyo', es: 'Tokio', de: 'Tokio', pt: 'Tóquio'},
  terrain: ['river'],
  houseKits: ['japanese', 'highRise'],
  streetLife: ['blackTaxi', 'bicycle', 'tourBoat'],
  landmarks: {
    tokyoTower: {lat: 35.659, lon: 139.746, name: {en: 'Tokyo Tower', es: 'Torre de Tokio', fr: 'Tour de Tokyo', it: 'Torre di Tokyo', pt: 'Torre de Tóquio'}},
    sensoJi: {lat: 35.715, lon: 139.797, name: {en: 'Sensō-ji'}},
    mountFuji: {lat: 35.361, lon: 138.727, name: {en: 'Mount Fuji', es: 'Monte Fuji', fr: 'Mont Fuji', de: 'Fuji', it: 'Monte Fuji', pt: 'Monte Fuji'}},
    skytree: {lat: 35.71, lon: 139.811, name: {en: 'Tokyo Skytree'}},
    metropolitanGovernment: {
      lat: 35.69,
      lon: 139.692,
      name: {
        en: 'Metropolitan Government Building',
        es: 'Gobierno Metropolitano de Tokio',
        fr: 'Mairie de Tokyo',
        de: 'Rathaus Tokio',
        it: 'Palazzo del governo metropolitano',
        pt: 'Governo Metropolitano de Tóquio',
      },
    },
    tokyoStation: {
      lat: 35.681,
      lon: 139.766,
      name: {en: 'Tokyo Station', es: 'Estación de Tokio', fr: 'Gare de Tokyo', de: 'Bahnhof Tokio', it: 'Stazione di Tokyo', pt: 'Estação de Tóquio'},
    },
    rainbowBridge: {lat: 35.637, lon: 139.763, name: {en: 'Rainbow Bridge'}},
  },
  neighborhoods: [
    {name: 'Shinjuku', lat: 35.69, lon: 139.696, character: 'towers'},
    {name: 'Shibuya', lat: 35.66, lon: 139.701, character: 'nightlife'},
    {name: 'Asakusa', lat: 35.714, lon: 139.796, character: 'oldTown'},
    {name: 'Ginza', lat: 35.671, lon: 139.765, character: 'nightlife'},
    {name: 'Marunouchi', lat: 35.681, lon: 139.764, character: 'towers'},
    {name: 'Akihabara', lat: 35.7, lon: 139.772, character: 'nightlife'},
    {name: 'Ueno', lat: 35.714, lon: 139.774, character: 'leafy'},
    {name: 'Yanaka', lat: 35.726, lon: 139.768, character: 'oldTown'},
    {name: 'Roppongi', lat: 35.663, lon: 139.732, character: 'nightlife'},
    {name: 'Odaiba', lat: 35.627, lon: 139.776, character: 'waterfront'},
    {name: 'Nakameguro', lat: 35.644, lon: 139.699, character: 'leafy'},
    {name: 'Kagurazaka', lat: 35.702, lon: 139.739, character: 'oldTown'},
    {name: 'Ikebukuro', lat: 35.73, lon: 139.712, character: 'towers'},
    {name: 'Tsukishima', lat: 35.663, lon: 139.782, character: 'waterfront'},
  ],
};

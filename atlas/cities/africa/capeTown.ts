import type {CityDefinition} from '@veduta/atlas/listedCity';

export const capeTown: CityDefinition = {
  placeId: '3369157',
  name: {en: 'Cape Town', es: 'Ciudad del Cabo', fr: 'Le Cap', de: 'Kapstadt', it: 'Città del Capo', pt: 'Cidade do Cabo'},
  terrain: ['coast', 'mountains'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  streetLife: ['minibus', 'sailboat', 'ferry'],
  landmarks: {
    tableMountain: {
      lat: -33.963,
      lon: 18.41,
      name: {en: 'Table Mountain', es: 'Montaña de la Mesa', fr: 'Montagne de la Table', de: 'Tafelberg', it: 'Montagna della Tavola', pt: 'Montanha da Mesa'},
    },
    cityHall: {lat: -33.925, lon: 18.424, name: {en: 'City Hall', es: 'Ayuntamiento', fr: 'Hôtel de ville', de: 'Rathaus', it: 'Municipio', pt: 'Prefeitura'}},
    clockTower: {
      lat: -33.906,
      lon: 18.422,
      name: {en: 'Waterfront Clock Tower', es: 'Torre del Reloj', fr: 'Tour de l’Horloge', de: 'Uhrturm', it: 'Torre dell’Orologio', pt: 'Torre do Relógio'},
    },
  },
  neighborhoods: [
    {name: 'City Centre', lat: -33.922, lon: 18.423, character: 'towers'},
    {name: 'Bo-Kaap', lat: -33.921, lon: 18.414, character: 'oldTown'},
    {name: 'V&A Waterfront', lat: -33.905, lon: 18.42, character: 'waterfront'},
    {name: 'Green Point', lat: -33.907, lon: 18.405, character: 'nightlife'},
    {name: 'Sea Point', lat: -33.917, lon: 18.388, character: 'waterfront'},
    {name: 'Gardens', lat: -33.936, lon: 18.413, character: 'leafy'},
    {name: 'Camps Bay', lat: -33.951, lon: 18.381, character: 'waterfront'},
    {name: 'Woodstock', lat: -33.929, lon: 18.447, character: 'oldTown'},
    {name: 'Observatory', lat: -33.938, lon: 18.469, character: 'nightlife'},
    {name: 'Rondebosch', lat: -33.963, lon: 18.476, character: 'leafy'},
    {name: 'Newlands', lat: -33.977, lon: 18.456, character: 'leafy'},
  ],
};

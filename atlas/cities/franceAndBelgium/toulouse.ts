import type {CityDefinition} from '@veduta/atlas/listedCity';

export const toulouse: CityDefinition = {
  placeId: '2972315',
  terrain: ['river'],
  houseKits: ['mediterranean'],
  streetLife: ['bicycle', 'tourBoat'],
  landmarks: {
    capitole: {lat: 43.604, lon: 1.444, name: {en: 'Capitole', es: 'Capitolio de Toulouse', de: 'Kapitol', it: 'Campidoglio di Tolosa', pt: 'Capitólio de Toulouse'}},
    saintSernin: {
      lat: 43.608,
      lon: 1.442,
      name: {
        en: 'Basilica of Saint-Sernin',
        fr: 'Basilique Saint-Sernin',
        es: 'Basílica de San Saturnino',
        de: 'Basilika Saint-Sernin',
        it: 'Basilica di Saint-Sernin',
        pt: 'Basílica de Saint-Sernin',
      },
    },
  },
  neighborhoods: [
    {name: 'Capitole', lat: 43.604, lon: 1.443, character: 'oldTown'},
    {name: 'Carmes', lat: 43.597, lon: 1.445, character: 'nightlife'},
    {name: 'Saint-Cyprien', lat: 43.598, lon: 1.431, character: 'waterfront'},
    {name: 'Côte Pavée', lat: 43.594, lon: 1.47, character: 'leafy'},
  ],
};

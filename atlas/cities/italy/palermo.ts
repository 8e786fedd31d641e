import type {CityDefinition} from '@veduta/atlas/listedCity';

export const palermo: CityDefinition = {
  placeId: '2523920',
  terrain: ['coast', 'mountains'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter', 'ferry'],
  landmarks: {
    cathedral: {
      lat: 38.114,
      lon: 13.356,
      name: {en: 'Palermo Cathedral', it: 'Cattedrale di Palermo', es: 'Catedral de Palermo', pt: 'Catedral de Palermo', fr: 'Cathédrale de Palerme', de: 'Kathedrale von Palermo'},
    },
    teatroMassimo: {lat: 38.12, lon: 13.357, name: {en: 'Teatro Massimo'}},
    sanCataldo: {lat: 38.115, lon: 13.363, name: {en: 'San Cataldo'}},
  },
  neighborhoods: [
    {name: 'Kalsa', lat: 38.116, lon: 13.37, character: 'oldTown'},
    {name: 'Vucciria', lat: 38.118, lon: 13.364, character: 'nightlife'},
    {name: 'Libertà', lat: 38.135, lon: 13.347, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const liege: CityDefinition = {
  placeId: '2792413',
  terrain: ['river', 'hills'],
  houseKits: ['lowCountries'],
  landmarks: {
    guilleminsStation: {
      lat: 50.624,
      lon: 5.567,
      name: {
        en: 'Liège-Guillemins Station',
        fr: 'Gare de Liège-Guillemins',
        de: 'Bahnhof Lüttich-Guillemins',
        es: 'Estación de Lieja-Guillemins',
        it: 'Stazione di Liegi-Guillemins',
        pt: 'Estação de Liège-Guillemins',
      },
    },
  },
  neighborhoods: [
    {name: 'Centre', lat: 50.645, lon: 5.574, character: 'oldTown'},
    {name: 'Outremeuse', lat: 50.64, lon: 5.585, character: 'waterfront'},
    {name: 'Le Carré', lat: 50.641, lon: 5.568, character: 'nightlife'},
    {name: 'Cointe', lat: 50.619, lon: 5.563, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const florence: CityDefinition = {
  placeId: '3176959',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter'],
  landmarks: {
    cathedral: {
      lat: 43.773,
      lon: 11.257,
      name: {en: 'Florence Cathedral', es: 'Catedral de Florencia', fr: 'Cathédrale de Florence', de: 'Dom von Florenz', it: 'Duomo di Firenze', pt: 'Catedral de Florença'},
    },
    ponteVecchio: {lat: 43.768, lon: 11.253, name: {en: 'Ponte Vecchio'}},
    palazzoVecchio: {lat: 43.769, lon: 11.256, name: {en: 'Palazzo Vecchio'}},
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 43.772, lon: 11.255, character: 'oldTown'},
    {name: 'Santo Spirito', lat: 43.766, lon: 11.247, character: 'nightlife'},
    {name: 'San Niccolò', lat: 43.764, lon: 11.262, character: 'waterfront'},
    {name: 'Campo di Marte', lat: 43.777, lon: 11.277, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const regensburg: CityDefinition = {
  placeId: '2849483',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  streetLife: ['tourBoat', 'bicycle'],
  landmarks: {
    cathedral: {
      lat: 49.019,
      lon: 12.098,
      name: {
        en: 'Regensburg Cathedral',
        de: 'Regensburger Dom',
        es: 'Catedral de Ratisbona',
        fr: 'Cathédrale de Ratisbonne',
        it: 'Duomo di Ratisbona',
        pt: 'Catedral de Ratisbona',
      },
    },
    stoneBridge: {
      lat: 49.023,
      lon: 12.097,
      name: {en: 'Stone Bridge', de: 'Steinerne Brücke', es: 'Puente de Piedra', fr: 'Pont de pierre', it: 'Ponte di Pietra', pt: 'Ponte de Pedra'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 49.019, lon: 12.096, character: 'oldTown'},
    {name: 'Stadtamhof', lat: 49.025, lon: 12.097, character: 'waterfront'},
    {name: 'Kumpfmühl', lat: 49.007, lon: 12.085, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mainz: CityDefinition = {
  placeId: '2874225',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  landmarks: {
    cathedral: {
      lat: 49.999,
      lon: 8.274,
      name: {en: 'Mainz Cathedral', de: 'Mainzer Dom', es: 'Catedral de Maguncia', fr: 'Cathédrale de Mayence', it: 'Duomo di Magonza', pt: 'Catedral de Mainz'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 49.998, lon: 8.273, character: 'oldTown'},
    {name: 'Neustadt', lat: 50.009, lon: 8.258, character: 'nightlife'},
    {name: 'Oberstadt', lat: 49.988, lon: 8.27, character: 'leafy'},
  ],
};

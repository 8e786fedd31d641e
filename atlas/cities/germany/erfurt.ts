import type {CityDefinition} from '@veduta/atlas/listedCity';

export const erfurt: CityDefinition = {
  placeId: '2929670',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  streetLife: ['redTram'],
  landmarks: {
    cathedral: {
      lat: 50.976,
      lon: 11.023,
      name: {
        en: 'Erfurt Cathedral and St Severus',
        de: 'Erfurter Dom und Severikirche',
        es: 'Catedral de Erfurt',
        pt: 'Catedral de Erfurt',
        fr: 'Cathédrale d’Erfurt',
        it: 'Duomo di Erfurt',
      },
    },
    merchantsBridge: {
      lat: 50.979,
      lon: 11.031,
      name: {en: 'Merchants’ Bridge', de: 'Krämerbrücke', es: 'Krämerbrücke', fr: 'Krämerbrücke', it: 'Krämerbrücke', pt: 'Krämerbrücke'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 50.978, lon: 11.029, character: 'oldTown'},
    {name: 'Brühlervorstadt', lat: 50.968, lon: 11.01, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const magdeburg: CityDefinition = {
  placeId: '2874545',
  terrain: ['river'],
  houseKits: ['gruenderzeit', 'easternEuropean'],
  streetLife: ['greenTram'],
  landmarks: {
    cathedral: {
      lat: 52.125,
      lon: 11.635,
      name: {
        en: 'Magdeburg Cathedral',
        de: 'Magdeburger Dom',
        es: 'Catedral de Magdeburgo',
        pt: 'Catedral de Magdeburgo',
        fr: 'Cathédrale de Magdebourg',
        it: 'Duomo di Magdeburgo',
      },
    },
    greenCitadel: {
      lat: 52.127,
      lon: 11.634,
      name: {en: 'Green Citadel', de: 'Grüne Zitadelle', es: 'Ciudadela Verde', fr: 'Citadelle verte', it: 'Cittadella Verde', pt: 'Cidadela Verde'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 52.13, lon: 11.636, character: 'oldTown'},
    {name: 'Hasselbachplatz', lat: 52.12, lon: 11.627, character: 'nightlife'},
    {name: 'Werder', lat: 52.128, lon: 11.653, character: 'waterfront'},
    {name: 'Stadtfeld', lat: 52.131, lon: 11.606, character: 'leafy'},
  ],
};

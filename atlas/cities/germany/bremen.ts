import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bremen: CityDefinition = {
  placeId: '2944388',
  terrain: ['river'],
  houseKits: ['lowCountries'],
  streetLife: ['redTram', 'bicycle'],
  landmarks: {
    townHall: {
      lat: 53.076,
      lon: 8.808,
      name: {
        en: 'Bremen Town Hall and Roland',
        de: 'Bremer Rathaus und Roland',
        es: 'Ayuntamiento y Rolando de Bremen',
        fr: 'Hôtel de ville et Roland de Brême',
        it: 'Municipio e Rolando di Brema',
        pt: 'Prefeitura e Rolando de Bremen',
      },
    },
    cathedral: {
      lat: 53.075,
      lon: 8.809,
      name: {en: 'Bremen Cathedral', de: 'Bremer Dom', es: 'Catedral de Bremen', pt: 'Catedral de Bremen', fr: 'Cathédrale de Brême', it: 'Duomo di Brema'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 53.076, lon: 8.807, character: 'oldTown'},
    {name: 'Viertel', lat: 53.073, lon: 8.823, character: 'nightlife'},
    {name: 'Überseestadt', lat: 53.095, lon: 8.772, character: 'waterfront'},
    {name: 'Schwachhausen', lat: 53.09, lon: 8.838, character: 'leafy'},
  ],
};

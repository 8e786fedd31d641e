import type {CityDefinition} from '@veduta/atlas/listedCity';

export const antwerp: CityDefinition = {
  placeId: '2803138',
  terrain: ['river'],
  houseKits: ['lowCountries'],
  streetLife: ['bicycle', 'redTram'],
  landmarks: {
    cathedral: {
      lat: 51.22,
      lon: 4.401,
      name: {
        en: 'Cathedral of Our Lady',
        fr: 'Cathédrale Notre-Dame d’Anvers',
        de: 'Liebfrauenkathedrale',
        es: 'Catedral de Amberes',
        it: 'Cattedrale di Anversa',
        pt: 'Catedral de Antuérpia',
      },
    },
    centralStation: {
      lat: 51.217,
      lon: 4.421,
      name: {
        en: 'Antwerp Central Station',
        fr: 'Gare d’Anvers-Central',
        de: 'Bahnhof Antwerpen-Centraal',
        es: 'Estación Central de Amberes',
        it: 'Stazione di Anversa Centrale',
        pt: 'Estação Central de Antuérpia',
      },
    },
    mas: {lat: 51.229, lon: 4.405, name: {en: 'Museum aan de Stroom'}},
  },
  neighborhoods: [
    {name: 'Oude Stad', lat: 51.221, lon: 4.4, character: 'oldTown'},
    {name: 'Eilandje', lat: 51.231, lon: 4.407, character: 'waterfront'},
    {name: 'Zuid', lat: 51.209, lon: 4.392, character: 'nightlife'},
    {name: 'Zurenborg', lat: 51.206, lon: 4.43, character: 'leafy'},
  ],
};

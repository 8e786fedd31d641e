import type {CityDefinition} from '@veduta/atlas/listedCity';

export const milan: CityDefinition = {
  placeId: '3173435',
  name: {en: 'Milan', es: 'Milán', de: 'Mailand', it: 'Milano', pt: 'Milão'},
  terrain: [],
  houseKits: ['ensanche', 'highRise'],
  streetLife: ['yellowTram', 'scooter', 'bicycle'],
  landmarks: {
    duomo: {
      lat: 45.464,
      lon: 9.191,
      name: {en: 'Milan Cathedral', es: 'Catedral de Milán', fr: 'Cathédrale de Milan', de: 'Mailänder Dom', it: 'Duomo di Milano', pt: 'Catedral de Milão'},
    },
    galleria: {
      lat: 45.466,
      lon: 9.19,
      name: {en: 'Galleria Vittorio Emanuele II', es: 'Galería Víctor Manuel II', fr: 'Galerie Victor-Emmanuel II', pt: 'Galeria Vittorio Emanuele II'},
    },
    sforzaCastle: {
      lat: 45.47,
      lon: 9.179,
      name: {en: 'Sforza Castle', es: 'Castillo Sforzesco', fr: 'Château des Sforza', de: 'Castello Sforzesco', it: 'Castello Sforzesco', pt: 'Castelo Sforzesco'},
    },
    boscoVerticale: {lat: 45.486, lon: 9.19, name: {en: 'Bosco Verticale'}},
    arcoDellaPace: {lat: 45.476, lon: 9.172, name: {en: 'Arco della Pace'}},
    sanSiro: {lat: 45.478, lon: 9.124, name: {en: 'San Siro'}},
    unicreditTower: {lat: 45.484, lon: 9.19, name: {en: 'UniCredit Tower', it: 'Torre UniCredit', es: 'Torre UniCredit', pt: 'Torre UniCredit', fr: 'Tour UniCredit'}},
  },
  neighborhoods: [
    {name: 'Duomo', lat: 45.464, lon: 9.19, character: 'oldTown'},
    {name: 'Brera', lat: 45.472, lon: 9.187, character: 'oldTown'},
    {name: 'Navigli', lat: 45.451, lon: 9.173, character: 'waterfront'},
    {name: 'Porta Nuova', lat: 45.482, lon: 9.192, character: 'towers'},
    {name: 'Isola', lat: 45.489, lon: 9.188, character: 'nightlife'},
    {name: 'CityLife', lat: 45.478, lon: 9.156, character: 'towers'},
    {name: 'Porta Venezia', lat: 45.475, lon: 9.205, character: 'nightlife'},
    {name: 'Porta Romana', lat: 45.452, lon: 9.202, character: 'oldTown'},
    {name: 'Sempione', lat: 45.476, lon: 9.172, character: 'leafy'},
    {name: 'Città Studi', lat: 45.478, lon: 9.227, character: 'leafy'},
    {name: 'San Siro', lat: 45.478, lon: 9.13, character: 'leafy'},
  ],
};

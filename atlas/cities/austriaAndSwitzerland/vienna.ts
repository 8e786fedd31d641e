import type {CityDefinition} from '@veduta/atlas/listedCity';

export const vienna: CityDefinition = {
  placeId: '2761369',
  name: {en: 'Vienna', es: 'Viena', fr: 'Vienne', de: 'Wien', pt: 'Viena'},
  terrain: ['river'],
  houseKits: ['gruenderzeit'],
  streetLife: ['redTram', 'bicycle', 'tourBoat'],
  landmarks: {
    stStephensCathedral: {
      lat: 48.208,
      lon: 16.373,
      name: {
        en: 'St. Stephen’s Cathedral',
        es: 'Catedral de San Esteban',
        fr: 'Cathédrale Saint-Étienne',
        de: 'Stephansdom',
        it: 'Duomo di Santo Stefano',
        pt: 'Catedral de Santo Estêvão',
      },
    },
    schoenbrunnPalace: {
      lat: 48.185,
      lon: 16.312,
      name: {
        en: 'Schönbrunn Palace',
        es: 'Palacio de Schönbrunn',
        fr: 'Château de Schönbrunn',
        de: 'Schloss Schönbrunn',
        it: 'Castello di Schönbrunn',
        pt: 'Palácio de Schönbrunn',
      },
    },
    giantWheel: {
      lat: 48.217,
      lon: 16.396,
      name: {en: 'Giant Ferris Wheel', es: 'Noria de Viena', fr: 'Grande roue de Vienne', de: 'Wiener Riesenrad', it: 'Ruota panoramica di Vienna', pt: 'Roda-gigante de Viena'},
    },
    karlskirche: {lat: 48.198, lon: 16.372, name: {en: 'Karlskirche', es: 'Iglesia de San Carlos Borromeo', fr: 'Église Saint-Charles', it: 'Chiesa di San Carlo'}},
    cityHall: {
      lat: 48.211,
      lon: 16.357,
      name: {en: 'Vienna City Hall', de: 'Wiener Rathaus', es: 'Ayuntamiento de Viena', fr: 'Hôtel de ville de Vienne', it: 'Municipio di Vienna', pt: 'Prefeitura de Viena'},
    },
    hofburg: {lat: 48.208, lon: 16.366, name: {en: 'Hofburg'}},
    danubeTower: {lat: 48.24, lon: 16.41, name: {en: 'Danube Tower', de: 'Donauturm', it: 'Donauturm', es: 'Torre del Danubio', fr: 'Tour du Danube', pt: 'Torre do Danúbio'}},
  },
  neighborhoods: [
    {name: 'Innere Stadt', lat: 48.209, lon: 16.37, character: 'oldTown'},
    {name: 'Leopoldstadt', lat: 48.217, lon: 16.392, character: 'leafy'},
    {name: 'Landstraße', lat: 48.198, lon: 16.394, character: 'oldTown'},
    {name: 'Wieden', lat: 48.192, lon: 16.369, character: 'oldTown'},
    {name: 'Mariahilf', lat: 48.196, lon: 16.351, character: 'nightlife'},
    {name: 'Neubau', lat: 48.203, lon: 16.348, character: 'nightlife'},
    {name: 'Josefstadt', lat: 48.211, lon: 16.347, character: 'oldTown'},
    {name: 'Alsergrund', lat: 48.224, lon: 16.357, character: 'oldTown'},
    {name: 'Hietzing', lat: 48.185, lon: 16.298, character: 'leafy'},
    {name: 'Grinzing', lat: 48.255, lon: 16.341, character: 'leafy'},
    {name: 'Donau City', lat: 48.234, lon: 16.413, character: 'towers'},
    {name: 'Kaisermühlen', lat: 48.226, lon: 16.426, character: 'waterfront'},
  ],
};

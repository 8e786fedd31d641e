import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bruges: CityDefinition = {
  placeId: '2800931',
  terrain: ['river'],
  hasCanals: true,
  houseKits: ['lowCountries'],
  streetLife: ['bicycle', 'tourBoat'],
  landmarks: {
    belfry: {
      lat: 51.208,
      lon: 3.225,
      name: {en: 'Belfry of Bruges', fr: 'Beffroi de Bruges', de: 'Belfried von Brügge', es: 'Campanario de Brujas', it: 'Torre civica di Bruges', pt: 'Campanário de Bruges'},
    },
    churchOfOurLady: {
      lat: 51.205,
      lon: 3.224,
      name: {
        en: 'Church of Our Lady',
        fr: 'Église Notre-Dame',
        de: 'Liebfrauenkirche',
        es: 'Iglesia de Nuestra Señora',
        it: 'Chiesa di Nostra Signora',
        pt: 'Igreja de Nossa Senhora',
      },
    },
  },
  neighborhoods: [
    {name: 'Markt', lat: 51.209, lon: 3.224, character: 'oldTown'},
    {name: 'Sint-Anna', lat: 51.213, lon: 3.234, character: 'waterfront'},
  ],
};

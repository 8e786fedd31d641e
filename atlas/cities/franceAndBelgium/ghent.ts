import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ghent: CityDefinition = {
  placeId: '2797656',
  terrain: ['river'],
  houseKits: ['lowCountries'],
  streetLife: ['bicycle', 'tourBoat'],
  landmarks: {
    gravensteen: {
      lat: 51.057,
      lon: 3.721,
      name: {
        en: 'Gravensteen',
        fr: 'Château des comtes de Flandre',
        es: 'Castillo de los Condes de Flandes',
        it: 'Castello dei conti di Fiandra',
        pt: 'Castelo dos Condes de Flandres',
      },
    },
    belfry: {
      lat: 51.054,
      lon: 3.725,
      name: {en: 'Belfry of Ghent', fr: 'Beffroi de Gand', de: 'Genter Belfried', es: 'Campanario de Gante', it: 'Torre civica di Gand', pt: 'Campanário de Gante'},
    },
  },
  neighborhoods: [
    {name: 'Binnenstad', lat: 51.054, lon: 3.723, character: 'oldTown'},
    {name: 'Patershol', lat: 51.058, lon: 3.723, character: 'waterfront'},
    {name: 'Overpoort', lat: 51.04, lon: 3.726, character: 'nightlife'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const riga: CityDefinition = {
  placeId: '456172',
  terrain: ['river'],
  houseKits: ['centralEuropean', 'gruenderzeit'],
  streetLife: ['blueTram'],
  landmarks: {
    houseOfTheBlackheads: {
      lat: 56.947,
      lon: 24.107,
      name: {
        en: 'House of the Blackheads',
        es: 'Casa de los Cabezas Negras',
        fr: 'Maison des Têtes noires',
        de: 'Schwarzhäupterhaus',
        it: 'Casa delle Teste Nere',
        pt: 'Casa dos Cabeças Negras',
      },
    },
    freedomMonument: {
      lat: 56.951,
      lon: 24.113,
      name: {
        en: 'Freedom Monument',
        es: 'Monumento a la Libertad',
        fr: 'Monument de la Liberté',
        de: 'Freiheitsdenkmal',
        it: 'Monumento alla Libertà',
        pt: 'Monumento da Liberdade',
      },
    },
    stPetersChurch: {
      lat: 56.948,
      lon: 24.109,
      name: {en: 'St Peter’s Church', es: 'Iglesia de San Pedro', fr: 'Église Saint-Pierre', de: 'Petrikirche', it: 'Chiesa di San Pietro', pt: 'Igreja de São Pedro'},
    },
  },
  neighborhoods: [
    {name: 'Vecrīga', lat: 56.948, lon: 24.107, character: 'oldTown'},
    {name: 'Centrs', lat: 56.957, lon: 24.122, character: 'nightlife'},
    {name: 'Ķīpsala', lat: 56.955, lon: 24.082, character: 'waterfront'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const utrecht: CityDefinition = {
  placeId: '2745912',
  terrain: ['river'],
  hasCanals: true,
  houseKits: ['lowCountries'],
  streetLife: ['bicycle', 'tourBoat'],
  landmarks: {
    domTower: {lat: 52.091, lon: 5.121, name: {en: 'Dom Tower', es: 'Torre Dom', fr: 'Tour du Dom', de: 'Domturm', it: 'Torre del Duomo', pt: 'Torre da Catedral'}},
    schroederHouse: {
      lat: 52.085,
      lon: 5.148,
      name: {
        en: 'Rietveld Schröder House',
        es: 'Casa Rietveld Schröder',
        it: 'Casa Rietveld Schröder',
        pt: 'Casa Rietveld Schröder',
        fr: 'Maison Schröder',
        de: 'Rietveld-Schröder-Haus',
      },
    },
  },
};

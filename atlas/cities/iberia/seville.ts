import type {CityDefinition} from '@veduta/atlas/listedCity';

export const seville: CityDefinition = {
  placeId: '2510911',
  terrain: ['river'],
  houseKits: ['whitewashed', 'mediterranean'],
  landmarks: {
    giralda: {lat: 37.386, lon: -5.992, name: {en: 'Giralda'}},
    plazaDeEspana: {lat: 37.377, lon: -5.987, name: {en: 'Plaza de España', fr: 'Place d’Espagne', pt: 'Praça da Espanha'}},
    torreDelOro: {lat: 37.382, lon: -5.996, name: {en: 'Torre del Oro', fr: 'Tour de l’Or', pt: 'Torre do Ouro'}},
  },
  neighborhoods: [
    {name: 'Santa Cruz', lat: 37.386, lon: -5.989, character: 'oldTown'},
    {name: 'Triana', lat: 37.384, lon: -6.005, character: 'waterfront'},
    {name: 'Alameda', lat: 37.399, lon: -5.994, character: 'nightlife'},
    {name: 'Nervión', lat: 37.383, lon: -5.972, character: 'towers'},
  ],
};

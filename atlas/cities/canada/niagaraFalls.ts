import type {CityDefinition} from '@veduta/atlas/listedCity';

export const niagaraFalls: CityDefinition = {
  placeId: '6087892',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  streetLife: ['tourBoat'],
  landmarks: {
    horseshoeFalls: {
      lat: 43.078,
      lon: -79.075,
      name: {en: 'Horseshoe Falls', fr: 'Chutes du Fer-à-Cheval', es: 'Cataratas del Niágara', de: 'Niagarafälle', it: 'Cascate del Niagara', pt: 'Cataratas do Niágara'},
    },
    skylonTower: {lat: 43.085, lon: -79.08, name: {en: 'Skylon Tower', fr: 'Tour Skylon'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const algiers: CityDefinition = {
  placeId: '2507480',
  terrain: ['coast', 'hills'],
  houseKits: ['whitewashed', 'haussmann'],
  streetLife: ['ferry'],
  landmarks: {
    martyrsMemorial: {
      lat: 36.746,
      lon: 3.07,
      name: {en: 'Martyrs’ Memorial', es: 'Monumento a los Mártires', fr: 'Mémorial du Martyr', de: 'Märtyrerdenkmal', it: 'Memoriale dei Martiri', pt: 'Memorial dos Mártires'},
    },
    notreDameDAfrique: {lat: 36.801, lon: 3.043, name: {en: 'Notre-Dame d’Afrique'}},
  },
};

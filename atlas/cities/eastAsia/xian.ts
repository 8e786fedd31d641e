import type {CityDefinition} from '@veduta/atlas/listedCity';

export const xian: CityDefinition = {
  placeId: '1790630',
  name: {en: 'Xi’an'},
  terrain: [],
  houseKits: ['chinese', 'highRise'],
  landmarks: {
    bellTower: {
      lat: 34.261,
      lon: 108.942,
      name: {en: 'Bell Tower', es: 'Torre de la Campana', fr: 'Tour de la Cloche', de: 'Glockenturm', it: 'Torre della Campana', pt: 'Torre do Sino'},
    },
    wildGoosePagoda: {
      lat: 34.22,
      lon: 108.959,
      name: {
        en: 'Giant Wild Goose Pagoda',
        es: 'Gran Pagoda del Ganso Salvaje',
        fr: 'Grande pagode de l’Oie sauvage',
        de: 'Große Wildganspagode',
        it: 'Grande Pagoda dell’Oca Selvatica',
        pt: 'Grande Pagode do Ganso Selvagem',
      },
    },
    terracottaArmy: {
      lat: 34.385,
      lon: 109.273,
      name: {en: 'Terracotta Army', es: 'Guerreros de terracota', fr: 'Armée de terre cuite', de: 'Terrakotta-Armee', it: 'Esercito di terracotta', pt: 'Exército de Terracota'},
    },
  },
};

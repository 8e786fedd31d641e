import type {CityDefinition} from '@veduta/atlas/listedCity';

export const casablanca: CityDefinition = {
  placeId: '2553604',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['whitewashed', 'medina'],
  streetLife: ['redTaxi', 'redTram'],
  landmarks: {
    hassanIiMosque: {
      lat: 33.608,
      lon: -7.633,
      name: {en: 'Hassan II Mosque', es: 'Mezquita Hassan II', fr: 'Mosquée Hassan-II', de: 'Hassan-II.-Moschee', it: 'Moschea di Hassan II', pt: 'Mesquita Hassan II'},
    },
  },
};

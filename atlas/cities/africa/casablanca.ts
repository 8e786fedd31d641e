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
  neighborhoods: [
    {name: 'Old Medina', lat: 33.601, lon: -7.619, character: 'oldTown'},
    {name: 'Maârif', lat: 33.582, lon: -7.636, character: 'towers'},
    {name: 'Aïn Diab', lat: 33.591, lon: -7.679, character: 'waterfront'},
    {name: 'Habous', lat: 33.577, lon: -7.606, character: 'oldTown'},
  ],
};

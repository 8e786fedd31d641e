import type {CityDefinition} from '@veduta/atlas/listedCity';

export const islamabad: CityDefinition = {
  placeId: '1176615',
  terrain: ['hills'],
  houseKits: ['southAsian'],
  landmarks: {
    faisalMosque: {
      lat: 33.73,
      lon: 73.037,
      name: {en: 'Faisal Mosque', es: 'Mezquita Faisal', fr: 'Mosquée Faisal', de: 'Faisal-Moschee', it: 'Moschea Faisal', pt: 'Mesquita Faisal'},
    },
    pakistanMonument: {
      lat: 33.693,
      lon: 73.068,
      name: {en: 'Pakistan Monument', es: 'Monumento de Pakistán', fr: 'Monument du Pakistan', de: 'Pakistan-Monument', it: 'Monumento del Pakistan', pt: 'Monumento do Paquistão'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const newcastleAustralia: CityDefinition = {
  placeId: '2155472',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['australian'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    nobbysLighthouse: {
      lat: -32.919,
      lon: 151.798,
      name: {en: 'Nobbys Head Lighthouse', es: 'Faro de Nobbys Head', fr: 'Phare de Nobbys Head', it: 'Faro di Nobbys Head', pt: 'Farol de Nobbys Head'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lindau: CityDefinition = {
  placeId: '2877550',
  terrain: ['lake', 'mountains'],
  houseKits: ['centralEuropean'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    harborEntrance: {
      lat: 47.543,
      lon: 9.684,
      name: {
        en: 'Lindau Lighthouse and Bavarian Lion',
        de: 'Lindauer Hafeneinfahrt',
        es: 'Faro y león de Lindau',
        fr: 'Phare et lion de Lindau',
        it: 'Faro e leone di Lindau',
        pt: 'Farol e leão de Lindau',
      },
    },
  },
};

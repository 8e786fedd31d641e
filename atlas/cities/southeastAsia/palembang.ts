import type {CityDefinition} from '@veduta/atlas/listedCity';

export const palembang: CityDefinition = {
  placeId: '1633070',
  terrain: ['river'],
  houseKits: ['southeastAsian'],
  streetLife: ['scooter', 'longtailBoat'],
  landmarks: {
    amperaBridge: {lat: -2.992, lon: 104.764, name: {en: 'Ampera Bridge', es: 'Puente Ampera', fr: 'Pont Ampera', de: 'Ampera-Brücke', it: 'Ponte Ampera', pt: 'Ponte Ampera'}},
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hallstatt: CityDefinition = {
  placeId: '2776943',
  terrain: ['lake', 'mountains'],
  isCarFree: true,
  houseKits: ['alpine'],
  streetLife: ['tourBoat'],
  landmarks: {
    lakesideChurch: {
      lat: 47.562,
      lon: 13.65,
      name: {
        en: 'Hallstatt Lutheran Church',
        de: 'Evangelische Pfarrkirche Hallstatt',
        es: 'Iglesia evangélica de Hallstatt',
        fr: 'Église protestante de Hallstatt',
        it: 'Chiesa evangelica di Hallstatt',
        pt: 'Igreja evangélica de Hallstatt',
      },
    },
  },
};

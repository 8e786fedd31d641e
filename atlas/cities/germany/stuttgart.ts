import type {CityDefinition} from '@veduta/atlas/listedCity';

export const stuttgart: CityDefinition = {
  placeId: '2825297',
  terrain: ['hills'],
  houseKits: ['gruenderzeit', 'centralEuropean'],
  streetLife: ['yellowTram'],
  landmarks: {
    tvTower: {
      lat: 48.756,
      lon: 9.19,
      name: {
        en: 'Stuttgart TV Tower',
        es: 'Torre de televisión de Stuttgart',
        fr: 'Tour de télévision de Stuttgart',
        de: 'Stuttgarter Fernsehturm',
        it: 'Torre della televisione di Stoccarda',
        pt: 'Torre de TV de Stuttgart',
      },
    },
  },
  neighborhoods: [
    {name: 'Mitte', lat: 48.777, lon: 9.179, character: 'nightlife'},
    {name: 'Bad Cannstatt', lat: 48.805, lon: 9.215, character: 'oldTown'},
    {name: 'Degerloch', lat: 48.748, lon: 9.17, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const clermontFerrand: CityDefinition = {
  placeId: '3024635',
  terrain: ['hills'],
  houseKits: ['haussmann', 'mediterranean'],
  streetLife: ['redTram'],
  landmarks: {
    cathedral: {
      lat: 45.779,
      lon: 3.086,
      name: {
        en: 'Clermont-Ferrand Cathedral',
        fr: 'Cathédrale de Clermont',
        de: 'Kathedrale von Clermont-Ferrand',
        es: 'Catedral de Clermont-Ferrand',
        pt: 'Catedral de Clermont-Ferrand',
        it: 'Cattedrale di Clermont-Ferrand',
      },
    },
    puyDeDome: {lat: 45.772, lon: 2.964, name: {en: 'Puy de Dôme'}},
  },
  neighborhoods: [
    {name: 'Centre', lat: 45.778, lon: 3.086, character: 'oldTown'},
    {name: 'Montferrand', lat: 45.793, lon: 3.113, character: 'oldTown'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santander: CityDefinition = {
  placeId: '3109718',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['ensanche'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    magdalenaPalace: {
      lat: 43.469,
      lon: -3.766,
      name: {
        en: 'Magdalena Palace',
        es: 'Palacio de la Magdalena',
        fr: 'Palais de la Magdalena',
        de: 'Magdalena-Palast',
        it: 'Palazzo della Magdalena',
        pt: 'Palácio da Magdalena',
      },
    },
  },
  neighborhoods: [
    {name: 'Centro', lat: 43.462, lon: -3.806, character: 'oldTown'},
    {name: 'El Sardinero', lat: 43.475, lon: -3.786, character: 'waterfront'},
  ],
};

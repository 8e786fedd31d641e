import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kassel: CityDefinition = {
  placeId: '2892518',
  terrain: ['river', 'hills'],
  houseKits: ['gruenderzeit'],
  streetLife: ['blueTram'],
  landmarks: {
    hercules: {
      lat: 51.316,
      lon: 9.393,
      name: {en: 'Hercules Monument', de: 'Herkules', es: 'Monumento a Hércules', pt: 'Monumento a Hércules', fr: 'Monument d’Hercule', it: 'Monumento a Ercole'},
    },
  },
  neighborhoods: [
    {name: 'Mitte', lat: 51.315, lon: 9.496, character: 'oldTown'},
    {name: 'Vorderer Westen', lat: 51.317, lon: 9.468, character: 'nightlife'},
    {name: 'Bad Wilhelmshöhe', lat: 51.312, lon: 9.425, character: 'leafy'},
  ],
};

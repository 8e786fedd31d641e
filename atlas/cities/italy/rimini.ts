import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rimini: CityDefinition = {
  placeId: '3169361',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['mediterranean'],
  streetLife: ['bicycle', 'sailboat'],
  landmarks: {
    archOfAugustus: {
      lat: 44.057,
      lon: 12.571,
      name: {en: 'Arch of Augustus', it: 'Arco d’Augusto', es: 'Arco de Augusto', pt: 'Arco de Augusto', fr: 'Arc d’Auguste', de: 'Augustusbogen'},
    },
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 44.06, lon: 12.567, character: 'oldTown'},
    {name: 'Marina Centro', lat: 44.071, lon: 12.579, character: 'waterfront'},
  ],
};

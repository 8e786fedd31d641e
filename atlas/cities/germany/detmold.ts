import type {CityDefinition} from '@veduta/atlas/listedCity';

export const detmold: CityDefinition = {
  placeId: '2937936',
  terrain: ['hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    hermannMonument: {
      lat: 51.912,
      lon: 8.839,
      name: {en: 'Hermann Monument', de: 'Hermannsdenkmal', es: 'Monumento a Arminio', fr: 'Monument d’Arminius', it: 'Monumento ad Arminio', pt: 'Monumento a Armínio'},
    },
  },
};

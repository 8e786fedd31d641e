import type {CityDefinition} from '@veduta/atlas/listedCity';

export const split: CityDefinition = {
  placeId: '3190261',
  terrain: ['coast', 'mountains'],
  houseKits: ['mediterranean'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    diocletiansPalace: {
      lat: 43.508,
      lon: 16.44,
      name: {
        en: 'Diocletian’s Palace',
        es: 'Palacio de Diocleciano',
        fr: 'Palais de Dioclétien',
        de: 'Diokletianpalast',
        it: 'Palazzo di Diocleziano',
        pt: 'Palácio de Diocleciano',
      },
    },
  },
};

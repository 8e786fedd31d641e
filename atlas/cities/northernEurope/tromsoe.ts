import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tromsoe: CityDefinition = {
  placeId: '3133895',
  terrain: ['coast', 'mountains'],
  houseKits: ['nordic'],
  streetLife: ['ferry'],
  landmarks: {
    arcticCathedral: {
      lat: 69.648,
      lon: 18.987,
      name: {en: 'Arctic Cathedral', es: 'Catedral del Ártico', fr: 'Cathédrale arctique', de: 'Eismeerkathedrale', it: 'Cattedrale dell’Artico', pt: 'Catedral do Ártico'},
    },
  },
};

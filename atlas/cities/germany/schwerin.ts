import type {CityDefinition} from '@veduta/atlas/listedCity';

export const schwerin: CityDefinition = {
  placeId: '2834282',
  terrain: ['lake'],
  houseKits: ['gruenderzeit'],
  streetLife: ['sailboat'],
  landmarks: {
    castle: {
      lat: 53.624,
      lon: 11.419,
      name: {en: 'Schwerin Castle', de: 'Schweriner Schloss', es: 'Palacio de Schwerin', fr: 'Château de Schwerin', it: 'Castello di Schwerin', pt: 'Castelo de Schwerin'},
    },
  },
};

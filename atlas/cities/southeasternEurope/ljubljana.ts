import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ljubljana: CityDefinition = {
  placeId: '3196359',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['bicycle', 'tourBoat'],
  landmarks: {
    dragonBridge: {
      lat: 46.052,
      lon: 14.51,
      name: {en: 'Dragon Bridge', es: 'Puente de los Dragones', fr: 'Pont des Dragons', de: 'Drachenbrücke', it: 'Ponte dei Draghi', pt: 'Ponte dos Dragões'},
    },
    castle: {
      lat: 46.049,
      lon: 14.508,
      name: {en: 'Ljubljana Castle', es: 'Castillo de Liubliana', fr: 'Château de Ljubljana', de: 'Laibacher Schloss', it: 'Castello di Lubiana', pt: 'Castelo de Liubliana'},
    },
  },
};

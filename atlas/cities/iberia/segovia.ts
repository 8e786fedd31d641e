import type {CityDefinition} from '@veduta/atlas/listedCity';

export const segovia: CityDefinition = {
  placeId: '3109256',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    aqueduct: {
      lat: 40.948,
      lon: -4.118,
      name: {en: 'Aqueduct of Segovia', es: 'Acueducto de Segovia', fr: 'Aqueduc de Ségovie', de: 'Aquädukt von Segovia', it: 'Acquedotto di Segovia', pt: 'Aqueduto de Segóvia'},
    },
    alcazar: {
      lat: 40.953,
      lon: -4.133,
      name: {en: 'Alcázar of Segovia', es: 'Alcázar de Segovia', fr: 'Alcazar de Ségovie', de: 'Alcázar von Segovia', it: 'Alcázar di Segovia', pt: 'Alcácer de Segóvia'},
    },
  },
};

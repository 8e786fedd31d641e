import type {CityDefinition} from '@veduta/atlas/listedCity';

export const madurai: CityDefinition = {
  placeId: '1264521',
  terrain: ['river'],
  houseKits: ['southIndian'],
  landmarks: {
    meenakshiTemple: {
      lat: 9.92,
      lon: 78.119,
      name: {en: 'Meenakshi Temple', es: 'Templo de Meenakshi', pt: 'Templo de Meenakshi', fr: 'Temple de Mînâkshî', de: 'Minakshi-Tempel', it: 'Tempio di Meenakshi'},
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const millau: CityDefinition = {
  placeId: '2993875',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    viaduct: {
      lat: 44.08,
      lon: 3.022,
      name: {en: 'Millau Viaduct', fr: 'Viaduc de Millau', de: 'Viadukt von Millau', es: 'Viaducto de Millau', it: 'Viadotto di Millau', pt: 'Viaduto de Millau'},
    },
  },
};

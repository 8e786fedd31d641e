import type {CityDefinition} from '@veduta/atlas/listedCity';

export const edirne: CityDefinition = {
  placeId: '747712',
  terrain: ['river'],
  houseKits: ['ottoman'],
  landmarks: {
    selimiyeMosque: {
      lat: 41.678,
      lon: 26.559,
      name: {en: 'Selimiye Mosque', es: 'Mezquita de Selim', fr: 'Mosquée Selimiye', de: 'Selimiye-Moschee', it: 'Moschea Selimiye', pt: 'Mesquita Selimiye'},
    },
  },
};

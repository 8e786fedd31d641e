import type {CityDefinition} from '@veduta/atlas/listedCity';

export const thanjavur: CityDefinition = {
  placeId: '1254649',
  terrain: ['river'],
  houseKits: ['southIndian'],
  streetLife: ['tukTuk'],
  landmarks: {
    brihadisvaraTemple: {
      lat: 10.783,
      lon: 79.132,
      name: {
        en: 'Brihadisvara Temple',
        es: 'Templo de Brihadisvara',
        pt: 'Templo de Brihadisvara',
        fr: 'Temple de Brihadesvara',
        de: 'Brihadishvara-Tempel',
        it: 'Tempio di Brihadisvara',
      },
    },
  },
};

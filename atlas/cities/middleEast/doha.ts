import type {CityDefinition} from '@veduta/atlas/listedCity';

export const doha: CityDefinition = {
  placeId: '290030',
  terrain: ['coast'],
  houseKits: ['arabian', 'highRise'],
  streetLife: ['dhow'],
  landmarks: {
    museumOfIslamicArt: {
      lat: 25.295,
      lon: 51.539,
      name: {
        en: 'Museum of Islamic Art',
        es: 'Museo de Arte Islámico',
        fr: 'Musée d’Art islamique',
        de: 'Museum für Islamische Kunst',
        it: 'Museo d’arte islamica',
        pt: 'Museu de Arte Islâmica',
      },
    },
    fanar: {lat: 25.29, lon: 51.536, name: {en: 'Fanar Mosque', es: 'Mezquita Fanar', fr: 'Mosquée Fanar', de: 'Fanar-Moschee', it: 'Moschea Fanar', pt: 'Mesquita Fanar'}},
  },
};

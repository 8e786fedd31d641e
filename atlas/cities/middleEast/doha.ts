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
  neighborhoods: [
    {name: 'West Bay', lat: 25.322, lon: 51.53, character: 'towers'},
    {name: 'The Pearl', lat: 25.37, lon: 51.549, character: 'waterfront'},
    {name: 'Msheireb', lat: 25.286, lon: 51.526, character: 'oldTown'},
  ],
};

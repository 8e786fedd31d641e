import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dakar: CityDefinition = {
  placeId: '2253354',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['african'],
  streetLife: ['minibus'],
  landmarks: {
    renaissanceMonument: {
      lat: 14.722,
      lon: -17.495,
      name: {
        en: 'African Renaissance Monument',
        es: 'Monumento al Renacimiento Africano',
        fr: 'Monument de la Renaissance africaine',
        de: 'Monument der afrikanischen Renaissance',
        it: 'Monumento al Rinascimento africano',
        pt: 'Monumento da Renascença Africana',
      },
    },
    divinityMosque: {
      lat: 14.714,
      lon: -17.49,
      name: {
        en: 'Mosque of the Divinity',
        es: 'Mezquita de la Divinidad',
        fr: 'Mosquée de la Divinité',
        de: 'Moschee der Göttlichkeit',
        it: 'Moschea della Divinità',
        pt: 'Mesquita da Divindade',
      },
    },
  },
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const samarra: CityDefinition = {
  placeId: '91597',
  terrain: ['river'],
  houseKits: ['arabian'],
  landmarks: {
    malwiyaMinaret: {
      lat: 34.207,
      lon: 43.88,
      name: {en: 'Malwiya Minaret', es: 'Minarete Malwiya', fr: 'Minaret Malwiya', de: 'Spiralminarett', it: 'Minareto Malwiyya', pt: 'Minarete Malwiya'},
    },
  },
};

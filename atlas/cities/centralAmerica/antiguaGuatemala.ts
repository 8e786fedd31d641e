import type {CityDefinition} from '@veduta/atlas/listedCity';

export const antiguaGuatemala: CityDefinition = {
  placeId: '3599699',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  streetLife: ['tukTuk'],
  landmarks: {
    santaCatalinaArch: {lat: 14.56, lon: -90.734, name: {en: 'Santa Catalina Arch', es: 'Arco de Santa Catalina'}},
    aguaVolcano: {lat: 14.465, lon: -90.743, name: {en: 'Volcán de Agua'}},
  },
};

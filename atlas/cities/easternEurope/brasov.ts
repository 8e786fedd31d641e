import type {CityDefinition} from '@veduta/atlas/listedCity';

export const brasov: CityDefinition = {
  placeId: '683844',
  name: {en: 'Brașov', de: 'Kronstadt'},
  terrain: ['mountains'],
  houseKits: ['centralEuropean'],
  landmarks: {
    councilHouse: {
      lat: 45.642,
      lon: 25.589,
      name: {en: 'Council House', es: 'Casa del Consejo', fr: 'Maison du Conseil', de: 'Altes Rathaus', it: 'Casa del Consiglio', pt: 'Casa do Conselho'},
    },
    blackChurch: {lat: 45.641, lon: 25.588, name: {en: 'Black Church', es: 'Iglesia Negra', fr: 'Église noire', de: 'Schwarze Kirche', it: 'Chiesa Nera', pt: 'Igreja Negra'}},
  },
};

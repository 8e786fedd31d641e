import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bratislava: CityDefinition = {
  placeId: '3060972',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean', 'easternEuropean'],
  streetLife: ['redTram'],
  landmarks: {
    castle: {
      lat: 48.142,
      lon: 17.1,
      name: {en: 'Bratislava Castle', es: 'Castillo de Bratislava', fr: 'Château de Bratislava', de: 'Burg Bratislava', it: 'Castello di Bratislava', pt: 'Castelo de Bratislava'},
    },
    snpBridge: {lat: 48.138, lon: 17.105, name: {en: 'UFO Bridge', es: 'Puente SNP', fr: 'Pont SNP', de: 'SNP-Brücke', it: 'Ponte SNP', pt: 'Ponte SNP'}},
    blueChurch: {lat: 48.143, lon: 17.117, name: {en: 'Blue Church', es: 'Iglesia Azul', fr: 'Église bleue', de: 'Blaue Kirche', it: 'Chiesa Blu', pt: 'Igreja Azul'}},
  },
};

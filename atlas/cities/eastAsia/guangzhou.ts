import type {CityDefinition} from '@veduta/atlas/listedCity';

export const guangzhou: CityDefinition = {
  placeId: '1809858',
  terrain: ['river'],
  houseKits: ['chinese', 'highRise'],
  streetLife: ['tourBoat'],
  landmarks: {
    cantonTower: {lat: 23.109, lon: 113.319, name: {en: 'Canton Tower', es: 'Torre de Cantón', fr: 'Tour de Canton', it: 'Torre di Canton', pt: 'Torre de Cantão'}},
    sunYatSenHall: {
      lat: 23.135,
      lon: 113.26,
      name: {
        en: 'Sun Yat-sen Memorial Hall',
        es: 'Memorial de Sun Yat-sen',
        pt: 'Memorial de Sun Yat-sen',
        fr: 'Mémorial Sun Yat-sen',
        de: 'Sun-Yat-sen-Gedenkhalle',
        it: 'Memoriale di Sun Yat-sen',
      },
    },
  },
  neighborhoods: [
    {name: 'Zhujiang New Town', lat: 23.12, lon: 113.323, character: 'towers'},
    {name: 'Shamian', lat: 23.109, lon: 113.24, character: 'oldTown'},
    {name: 'Xiguan', lat: 23.119, lon: 113.237, character: 'oldTown'},
    {name: 'Yuexiu', lat: 23.132, lon: 113.266, character: 'leafy'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const valletta: CityDefinition = {
  placeId: '2562305',
  terrain: ['coast', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    skyline: {
      lat: 35.9,
      lon: 14.512,
      name: {
        en: 'Carmelite Dome and St Paul’s Spire',
        es: 'Basílica del Carmen y San Pablo',
        fr: 'Basilique du Mont-Carmel et Saint-Paul',
        de: 'Karmeliterkirche und St. Paul',
        it: 'Basilica del Carmelo e San Paolo',
        pt: 'Basílica do Carmo e São Paulo',
      },
    },
  },
};

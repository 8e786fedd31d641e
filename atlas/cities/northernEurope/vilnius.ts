import type {CityDefinition} from '@veduta/atlas/listedCity';

export const vilnius: CityDefinition = {
  placeId: '593116',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean', 'easternEuropean'],
  landmarks: {
    gediminasTower: {
      lat: 54.687,
      lon: 25.291,
      name: {en: 'Gediminas Tower', es: 'Torre de Gediminas', pt: 'Torre de Gediminas', fr: 'Tour de Gediminas', de: 'Gediminas-Turm', it: 'Torre di Gediminas'},
    },
    cathedral: {
      lat: 54.686,
      lon: 25.288,
      name: {en: 'Vilnius Cathedral', es: 'Catedral de Vilna', fr: 'Cathédrale de Vilnius', de: 'Kathedrale von Vilnius', it: 'Cattedrale di Vilnius', pt: 'Catedral de Vilnius'},
    },
  },
};

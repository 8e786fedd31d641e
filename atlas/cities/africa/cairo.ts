import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cairo: CityDefinition = {
  placeId: '360630',
  name: {en: 'Cairo', es: 'El Cairo', fr: 'Le Caire', de: 'Kairo', it: 'Il Cairo'},
  terrain: ['river'],
  houseKits: ['arabian'],
  streetLife: ['dhow', 'minibus', 'tukTuk'],
  landmarks: {
    pyramids: {
      lat: 29.976,
      lon: 31.131,
      name: {en: 'Pyramids of Giza', es: 'Pirámides de Guiza', fr: 'Pyramides de Gizeh', de: 'Pyramiden von Gizeh', it: 'Piramidi di Giza', pt: 'Pirâmides de Gizé'},
    },
    citadel: {
      lat: 30.029,
      lon: 31.261,
      name: {en: 'Cairo Citadel', es: 'Ciudadela de El Cairo', fr: 'Citadelle du Caire', de: 'Zitadelle von Kairo', it: 'Cittadella del Cairo', pt: 'Cidadela do Cairo'},
    },
    cairoTower: {
      lat: 30.046,
      lon: 31.224,
      name: {en: 'Cairo Tower', es: 'Torre de El Cairo', fr: 'Tour du Caire', de: 'Fernsehturm Kairo', it: 'Torre del Cairo', pt: 'Torre do Cairo'},
    },
  },
  neighborhoods: [
    {name: 'Downtown', lat: 30.048, lon: 31.24, character: 'nightlife'},
    {name: 'Zamalek', lat: 30.061, lon: 31.22, character: 'leafy'},
    {name: 'Khan el-Khalili', lat: 30.048, lon: 31.262, character: 'oldTown'},
    {name: 'Garden City', lat: 30.036, lon: 31.231, character: 'leafy'},
    {name: 'Coptic Cairo', lat: 30.006, lon: 31.23, character: 'oldTown'},
    {name: 'Heliopolis', lat: 30.091, lon: 31.323, character: 'leafy'},
    {name: 'Maadi', lat: 29.96, lon: 31.258, character: 'leafy'},
    {name: 'Nasr City', lat: 30.057, lon: 31.34, character: 'towers'},
    {name: 'Sayyida Zeinab', lat: 30.03, lon: 31.243, character: 'oldTown'},
    {name: 'Bulaq', lat: 30.063, lon: 31.231, character: 'waterfront'},
    {name: 'Manial', lat: 30.02, lon: 31.226, character: 'waterfront'},
  ],
};

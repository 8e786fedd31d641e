import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lyon: CityDefinition = {
  placeId: '2996944',
  name: {en: 'Lyon', it: 'Lione'},
  terrain: ['river', 'hills'],
  houseKits: ['ensanche', 'haussmann'],
  streetLife: ['tourBoat', 'bicycle', 'scooter'],
  landmarks: {
    fourviere: {
      lat: 45.762,
      lon: 4.823,
      name: {
        en: 'Basilica of Fourvière',
        es: 'Basílica de Fourvière',
        fr: 'Basilique de Fourvière',
        de: 'Basilika von Fourvière',
        it: 'Basilica di Fourvière',
        pt: 'Basílica de Fourvière',
      },
    },
    saintJeanCathedral: {
      lat: 45.761,
      lon: 4.827,
      name: {
        en: 'Saint-Jean Cathedral',
        es: 'Catedral de San Juan',
        fr: 'Cathédrale Saint-Jean',
        de: 'Kathedrale Saint-Jean',
        it: 'Cattedrale di San Giovanni',
        pt: 'Catedral de São João',
      },
    },
    partDieuTower: {
      lat: 45.761,
      lon: 4.854,
      name: {en: 'Part-Dieu Tower', es: 'Torre Part-Dieu', fr: 'Tour Part-Dieu', de: 'Tour Part-Dieu', it: 'Torre Part-Dieu', pt: 'Torre Part-Dieu'},
    },
  },
  neighborhoods: [
    {name: 'Vieux Lyon', lat: 45.763, lon: 4.828, character: 'oldTown'},
    {name: 'Terreaux', lat: 45.768, lon: 4.834, character: 'nightlife'},
    {name: 'Bellecour', lat: 45.757, lon: 4.833, character: 'oldTown'},
    {name: 'La Croix-Rousse', lat: 45.778, lon: 4.829, character: 'oldTown'},
    {name: 'Confluence', lat: 45.741, lon: 4.817, character: 'waterfront'},
    {name: 'La Part-Dieu', lat: 45.761, lon: 4.856, character: 'towers'},
    {name: 'La Guillotière', lat: 45.753, lon: 4.844, character: 'nightlife'},
    {name: 'Les Brotteaux', lat: 45.769, lon: 4.853, character: 'leafy'},
    {name: 'Monplaisir', lat: 45.744, lon: 4.872, character: 'leafy'},
    {name: 'Montchat', lat: 45.754, lon: 4.887, character: 'leafy'},
    {name: 'Vaise', lat: 45.777, lon: 4.805, character: 'waterfront'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saoJoseDosCampos: CityDefinition = {
  placeId: '3448636',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    innovationArch: {lat: -23.205, lon: -45.904, name: {en: 'Innovation Arch', pt: 'Arco da Inovação'}},
  },
};

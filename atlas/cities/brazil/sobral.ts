import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sobral: CityDefinition = {
  placeId: '3387296',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    fatimaArch: {lat: -3.685, lon: -40.344, name: {en: 'Arch of Our Lady of Fátima', pt: 'Arco de Nossa Senhora de Fátima'}},
  },
};

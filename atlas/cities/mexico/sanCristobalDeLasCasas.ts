import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanCristobalDeLasCasas: CityDefinition = {
  placeId: '3519537',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 16.738, lon: -92.638, name: {en: 'San Cristóbal Cathedral', es: 'Catedral de San Cristóbal'}},
  },
};

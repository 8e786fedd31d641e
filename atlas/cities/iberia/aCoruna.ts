import type {CityDefinition} from '@veduta/atlas/listedCity';

export const aCoruna: CityDefinition = {
  placeId: '3119841',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['ensanche'],
  streetLife: ['sailboat'],
  landmarks: {
    towerOfHercules: {
      lat: 43.386,
      lon: -8.407,
      name: {en: 'Tower of Hercules', es: 'Torre de Hércules', pt: 'Torre de Hércules', fr: 'Tour d’Hercule', de: 'Herkulesturm', it: 'Torre di Ercole'},
    },
  },
  neighborhoods: [
    {name: 'Cidade Vella', lat: 43.37, lon: -8.392, character: 'oldTown'},
    {name: 'Riazor', lat: 43.368, lon: -8.414, character: 'waterfront'},
    {name: 'Monte Alto', lat: 43.379, lon: -8.402, character: 'nightlife'},
  ],
};

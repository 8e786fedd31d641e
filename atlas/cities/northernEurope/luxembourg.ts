import type {CityDefinition} from '@veduta/atlas/listedCity';

export const luxembourg: CityDefinition = {
  placeId: '2960316',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean', 'haussmann'],
  landmarks: {
    adolpheBridge: {lat: 49.608, lon: 6.127, name: {en: 'Adolphe Bridge', es: 'Puente Adolfo', fr: 'Pont Adolphe', de: 'Adolphe-Brücke', it: 'Ponte Adolfo', pt: 'Ponte Adolfo'}},
  },
};

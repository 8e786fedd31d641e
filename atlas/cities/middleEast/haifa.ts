import type {CityDefinition} from '@veduta/atlas/listedCity';

export const haifa: CityDefinition = {
  placeId: '294801',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['athenian'],
  landmarks: {
    shrineOfTheBab: {
      lat: 32.814,
      lon: 34.987,
      name: {en: 'Shrine of the Báb', es: 'Santuario del Báb', fr: 'Mausolée du Báb', de: 'Schrein des Bab', it: 'Mausoleo del Báb', pt: 'Santuário do Báb'},
    },
  },
};

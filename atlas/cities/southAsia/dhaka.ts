import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dhaka: CityDefinition = {
  placeId: '1185241',
  terrain: ['river'],
  houseKits: ['southAsian', 'highRise'],
  streetLife: ['tukTuk', 'ferry'],
  landmarks: {
    ahsanManzil: {lat: 23.709, lon: 90.406, name: {en: 'Ahsan Manzil'}},
    parliament: {lat: 23.762, lon: 90.379, name: {en: 'National Parliament House', es: 'Parlamento', it: 'Parlamento', pt: 'Parlamento', fr: 'Parlement', de: 'Parlamentsgebäude'}},
  },
  neighborhoods: [
    {name: 'Old Dhaka', lat: 23.712, lon: 90.405, character: 'oldTown'},
    {name: 'Gulshan', lat: 23.792, lon: 90.415, character: 'towers'},
    {name: 'Dhanmondi', lat: 23.746, lon: 90.376, character: 'leafy'},
    {name: 'Motijheel', lat: 23.729, lon: 90.419, character: 'towers'},
  ],
};

import type {CityDefinition} from '@veduta/atlas/listedCity';

export const siemReap: CityDefinition = {
  placeId: '1822214',
  name: {en: 'Siem Reap'},
  terrain: ['river'],
  houseKits: ['southeastAsian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    angkorWat: {lat: 13.412, lon: 103.867, name: {en: 'Angkor Wat', fr: 'Angkor Vat'}},
    bayon: {lat: 13.441, lon: 103.859, name: {en: 'Bayon'}},
  },
};

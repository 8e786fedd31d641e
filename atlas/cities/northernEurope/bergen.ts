import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bergen: CityDefinition = {
  placeId: '3161732',
  terrain: ['coast', 'mountains'],
  houseKits: ['nordic'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    bryggen: {lat: 60.397, lon: 5.324, name: {en: 'Bryggen'}},
    fantoftStaveChurch: {
      lat: 60.339,
      lon: 5.353,
      name: {en: 'Fantoft Stave Church', es: 'Iglesia de Fantoft', fr: 'Église de Fantoft', de: 'Stabkirche Fantoft', it: 'Chiesa di Fantoft', pt: 'Igreja de Fantoft'},
    },
  },
};

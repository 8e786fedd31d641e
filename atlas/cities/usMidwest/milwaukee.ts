import type {CityDefinition} from '@veduta/atlas/listedCity';

export const milwaukee: CityDefinition = {
  placeId: '5263045',
  terrain: ['lake', 'river'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    artMuseum: {lat: 43.04, lon: -87.897, name: {en: 'Milwaukee Art Museum', es: 'Museo de Arte de Milwaukee'}},
    cityHall: {lat: 43.042, lon: -87.91, name: {en: 'Milwaukee City Hall'}},
  },
  neighborhoods: [
    {name: 'East Town', lat: 43.042, lon: -87.904, character: 'towers'},
    {name: 'Historic Third Ward', lat: 43.032, lon: -87.906, character: 'oldTown'},
    {name: 'Brady Street', lat: 43.053, lon: -87.897, character: 'nightlife'},
    {name: 'Bay View', lat: 42.998, lon: -87.895, character: 'leafy'},
  ],
};

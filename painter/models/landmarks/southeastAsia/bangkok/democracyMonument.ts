import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const democracyMonument = createBuilding({
  apron: 'round',
  palette: {wall: 0xf0dcb0, material: 'concrete'},
  volumes: {
    base: [{size: 28, plan: 'round', height: 1.4, taper: 0.88, facade: 'steps'}],
    turret: [
      {on: 'base', size: 6, sides: 6, height: 6, facade: 'blindArches', color: 0xd89070, roof: {type: 'dome', height: 2, color: 'wall'}},
      {profile: listPoints([1.6, 0], [0.8, 0.8], [2, 1.8], [0.8, 2.2], [1.8, 3.2], [0, 3.2]), color: 'gold'},
      {size: [2.8, 1.4], sides: 4, height: 1, color: 'gold'},
    ],
    wings: [
      {on: 'base', x: 8.5, repeat: 4, size: [5.4, 3], height: 3.4, facade: 'niches'},
      {outline: listPoints([-2, 0], [2, 0], [2.4, 6], [2, 12], [0.8, 17], [-1.2, 21], [-1.6, 12]), depth: 1.3},
    ],
  },
});

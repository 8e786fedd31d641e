import {createBuilding} from '@veduta/painter/models/archetypes';

export const guggenheimMuseum = createBuilding({
  palette: {wall: 0xf4f0e4, glass: 0x7ca0b0, material: 'concrete'},
  volumes: {
    lobby: [
      {size: [28, 14], height: 2.6, facade: 'ribbons'},
      {size: [33, 18], plan: 'rounded', height: 3},
    ],
    rotunda: [
      {x: 6.5, y: 5.6, size: 14.6, plan: 'round', height: 2.8, taper: 1.05},
      {size: 14.2, height: 0.9, color: 'dark'},
      {size: 15.8, height: 2.8, taper: 1.05},
      {size: 15.4, height: 0.9, color: 'dark'},
      {size: 17.2, height: 2.8, taper: 1.05},
      {size: 16.8, height: 0.9, color: 'dark'},
      {size: 18.6, height: 3.6, taper: 1.06},
      {size: 10, sides: 12, height: 0.8, roof: {type: 'dome', height: 2, color: 'glass', ribs: 'wall'}},
    ],
    monitor: [
      {x: -10, y: 5.6, z: 2, size: 8, plan: 'round', height: 2.4, facade: 'ribbons'},
      {size: 10.4, height: 1.2},
      {size: 7.4, height: 2, facade: 'ribbons', roof: {type: 'slab', height: 0.6, color: 'wall'}},
    ],
    annex: [{x: -8, y: 5.6, z: -6.4, size: [14, 4], height: 17, facade: 'slits', color: 0xe0d8c4}],
  },
});

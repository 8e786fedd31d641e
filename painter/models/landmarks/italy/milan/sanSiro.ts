import {createStadium} from '@veduta/painter/models/archetypes';

export const sanSiro = createStadium({
  palette: {wall: 0xc8c4bc, accent: 0xd86838, roof: 0xdce4e8, material: 'concrete'},
  bowl: {size: [35, 28], height: 11, facade: 'ribbons'},
  field: 'soccer',
  canopy: 'ring',
  volumes: {
    cornerTowers: [{x: 16.4, z: 12.8, repeat: 'xz', size: 5, sides: 12, height: 1, tiers: 9, color: 0x8c8c88, roof: {type: 'slab', height: 0.5, color: 'wall'}}],
    rampTowers: [{x: 5.4, z: 14.6, repeat: 'x', size: 3.2, sides: 12, height: 1, tiers: 6, color: 0x8c8c88, roof: {type: 'slab', height: 0.5, color: 'wall'}}],
    longGirders: [{x: 21, y: 14.6, z: 12, repeat: 'z', roll: 90, size: 2.4, height: 42, facade: 'lattice', rows: 14, color: 0xc03430}],
    crossGirders: [{x: 15.6, y: 14.6, z: -16.5, repeat: 'x', pitch: 90, size: 2.4, height: 33, facade: 'lattice', rows: 11, color: 0xc03430}],
  },
});

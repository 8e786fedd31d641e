import {createStadium} from '@veduta/painter/models/archetypes';

export const arenaPantanal = createStadium({
  field: 'soccer',
  palette: {wall: 0x88b888, accent: 0x4888c8, roof: 0xf0f0ec, material: 'metal'},
  bowl: {size: [36, 29], height: 7, facade: 'ribbons'},
  volumes: {
    sideRoofs: [{z: 13, repeat: 'z', size: [23, 6], height: 10, facade: 'stilts', color: 'steel', roof: {type: 'slab', height: 0.9}}],
    endRoofs: [{x: 16.6, repeat: 'x', size: [6, 16], height: 10, facade: 'stilts', color: 'steel', roof: {type: 'slab', height: 0.9}}],
  },
});

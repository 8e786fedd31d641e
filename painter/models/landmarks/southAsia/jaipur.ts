import {createBuilding} from '@veduta/painter/models/archetypes';

export const hawaMahal = createBuilding({
  palette: {wall: 0xdc8c6c, roof: 0xdc8c6c, trim: 0xf0c8b0, arch: 'ogee'},
  volumes: {
    screen: [
      {size: [30, 5], height: 13, facade: 'pilasters', bays: 15, rows: 3, corners: 'cupolas'},
      {size: [20, 4], height: 4.5, facade: 'pilasters', bays: 9, corners: 'cupolas'},
      {size: [11, 3], height: 4.5, facade: 'pilasters', bays: 5, corners: 'cupolas', roof: {type: 'dome', height: 2.5, size: [6, 3]}, finial: 'spike'},
    ],
    centerBay: [{z: 2, size: 3.6, sides: 8, height: 21, facade: 'arches', rows: 5, roof: {type: 'dome', height: 2}, finial: 'spike'}],
    innerBays: [{x: 6, z: 2, repeat: 'x', size: 3.2, sides: 8, height: 17, facade: 'arches', rows: 4, roof: {type: 'dome', height: 2}, finial: 'spike'}],
    outerBays: [{x: 12, z: 2, repeat: 'x', size: 3.2, sides: 8, height: 13, facade: 'arches', rows: 3, roof: {type: 'dome', height: 2}, finial: 'spike'}],
  },
});

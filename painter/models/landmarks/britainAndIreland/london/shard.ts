import {createBuilding} from '@veduta/painter/models/archetypes';

export const shard = createBuilding({
  floodlight: 0,
  palette: {wall: 0xc4d4dc, glass: 0x94bcd8, material: 'metal'},
  volumes: {
    tower: [
      {size: [17, 15], chamfer: 2, height: 66, taper: 0.2, facade: 'curtainWall'},
      {size: 2.4, sides: 4, height: 6, taper: 0.6, facade: 'lattice', rows: 3},
    ],
    frontShards: [{y: 65.6, z: 1.5, repeat: 'z', size: [2.8, 0.3], height: 10, taper: [0.4, 1], shift: [0, -0.7], slope: 2.4, color: 'glass'}],
    sideShards: [{y: 65.6, x: 1.7, repeat: 'x', size: [0.3, 2.4], height: 8, taper: [1, 0.3], shift: [-0.6, 0], color: 'glass'}],
    annex: [{x: 7.6, size: [7, 10], height: 17, taper: 0.86, facade: 'curtainWall'}],
  },
});

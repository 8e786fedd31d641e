import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const botanicalGarden = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfafaf8, trim: 0xfafaf8, glass: 0xa8d4d8, material: 'metal'},
  volumes: {
    nave: [{z: -7, size: [26, 8], height: 5, facade: 'curtainWall', roof: {type: 'barrel', height: 3.6, color: 'glass'}}],
    centerDome: [
      {z: -7, size: 11, sides: 12, height: 9, facade: 'fins', roof: {type: 'pointedDome', height: 7, color: 'glass', ribs: 'white'}},
      {size: 2.4, height: 1.4, roof: {type: 'dome', height: 1.4, color: 'white'}, finial: 'spike'},
    ],
    sideDomes: [
      {x: 11, z: -7, repeat: 'x', size: 9, sides: 12, height: 6, facade: 'fins', roof: {type: 'pointedDome', height: 5.4, color: 'glass', ribs: 'white'}, finial: 'spike'},
    ],
    parterres: [{x: 7.6, z: 6, repeat: 'x', row: {count: 2, step: [0, 0, 7]}, size: [11, 5.6], thickness: 0.9, height: 0.9, color: 0x488848}],
    flowerBeds: [{x: 7.6, z: 6, repeat: 'x', row: {count: 2, step: [0, 0, 7]}, size: [7.6, 3], plan: 'lens', height: 0.7, color: 0xe05880}],
  },
});

export const niemeyerMuseum = createBuilding({
  palette: {wall: 0xfafaf8, glass: 0x384c64, material: 'concrete'},
  volumes: {
    pool: [{size: [34, 20], plan: 'rounded', height: 0.4, facade: 'basin'}],
    pedestal: [{size: [7, 6], height: 9.4, color: 0xf8cc28}],
    eye: [{y: 8.6, outline: listPoints([3, 0], [10, 1.6], [18, 5.4], [13, 9.4], [7, 12], [0, 13]), depth: 9}],
    glazing: [{y: 9.5, outline: listPoints([3, 0], [9.6, 1.5], [16, 4.6], [12.2, 7.8], [6.6, 10.2], [0, 11.2]), depth: 9.3, facade: 'curtainWall', color: 'glass'}],
    ramp: [{path: listPoints([-15, 0.4, 9], [-6, 1.4, 9], [4, 2.4, 7], [3, 3, 3]), isSmooth: true, thickness: 1.2}],
  },
});

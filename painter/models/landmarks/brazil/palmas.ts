import {createBuilding} from '@veduta/painter/models/archetypes';

export const araguaiaPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc87858, glass: 0x486078, material: 'concrete'},
  volumes: {
    offices: [{size: [28, 18], height: 9, facade: 'curtainWall'}],
    arcade: [
      {size: [33, 23], height: 8, facade: 'arcade', bays: 5},
      {size: [34, 24], height: 1.6},
      {size: [20, 13], height: 2.6, facade: 'ribbons'},
    ],
    lawnPalms: [{x: 12, z: 15, repeat: 'x', part: 'palm', height: 10, size: 6}],
  },
});

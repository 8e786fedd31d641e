import {createBuilding} from '@veduta/painter/models/archetypes';

export const cityHall = createBuilding({
  palette: {wall: 0xe8dec8, roof: 0x748490, arch: 'pointed'},
  volumes: {
    hall: [
      {size: [38, 12], height: 3.6, facade: 'loggia'},
      {height: 7.4, facade: 'arches', rows: 2, roof: {type: 'hip', height: 4, dormers: 1}},
    ],
    pavilions: [{x: 17, repeat: 'x', size: [6, 13], height: 12.6, facade: 'arches', rows: 3, roof: {type: 'pavilion', height: 5}}],
    sideTowers: [
      {x: 5.6, z: 6.4, row: {count: 2, step: [5, 0, 0]}, repeat: 'x', size: 2.6, height: 16, facade: 'arches', rows: 4, bays: 1, corners: 'pinnacles'},
      {size: 2, sides: 8, height: 3.6, facade: 'belfry', roof: {type: 'spire', height: 6, color: 'wall'}},
    ],
    tower: [
      {z: 7.4, size: 5, height: 20, facade: 'lancets', rows: 3, bays: 1},
      {size: 4.6, height: 4.4, facade: 'clocks', corners: 'pinnacles'},
      {size: 3.8, sides: 8, height: 6, facade: 'belfry', parapet: 'gables', roof: {type: 'spire', height: 10, color: 'wall'}},
      {y: -0.8, statue: 'figure', height: 3, rightArm: 'staff', rightHand: 'spear', color: 'copper'},
    ],
  },
});

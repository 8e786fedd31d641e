import {createBuilding} from '@veduta/painter/models/archetypes';

export const vulcan = createBuilding({
  hill: {height: 7, cover: 'forest', summitRadius: 11},
  palette: {wall: 0xc8a07c, accent: 0x8c9098},
  volumes: {
    pedestal: [
      {size: 11, sides: 8, height: 3, facade: 'loggia'},
      {size: 5.6, height: 18, taper: 0.86, pattern: 'ashlar', parapet: 'gallery'},
      {statue: 'figure', height: 13, color: 'accent', isRobed: false, rightArm: 'raised', rightHand: 'spear', leftArm: 'resting'},
    ],
    elevator: [{z: -6, size: 3, height: 21, facade: 'fins'}],
    anvil: [{x: 2, y: 21, size: 1.4, height: 4.6, color: 'accent'}],
  },
});

export const slossFurnaces = createBuilding({
  palette: {wall: 0xb85c38, roof: 0x8c5440, material: 'metal'},
  volumes: {
    castingShed: [{x: -6, z: 7, size: [22, 8], height: 4, facade: 'loggia', roof: {type: 'gable', height: 3}}],
    stoves: [{x: -13, z: -2, row: {count: 6, step: [4.6, 0, 0]}, size: 4, plan: 'round', height: 15, roof: {type: 'dome', height: 2, color: 'wall'}}],
    stacks: [{x: -9, z: -6.4, row: {count: 3, step: [8, 0, 0]}, size: 1.8, plan: 'round', height: 28, taper: 0.8}],
    furnace: [
      {x: -17, z: 3, size: 5, plan: 'round', height: 13, taper: 0.7},
      {size: 4, sides: 4, height: 8, facade: 'lattice'},
    ],
    waterTower: [
      {x: 15, z: 5, size: 6, height: 16, taper: 0.7, facade: 'lattice'},
      {size: 7, plan: 'round', height: 5, color: 0x98908c, roof: {type: 'pyramid', height: 2}},
    ],
  },
});

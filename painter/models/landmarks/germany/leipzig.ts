import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const battleOfTheNationsMonument = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xbca488, trim: 0xd0bc9c},
  volumes: {
    monument: [
      {size: [26, 20], height: 6, taper: 0.92, pattern: 'rusticated', parapet: 'battlements'},
      {size: 18, height: 3, taper: 0.82, facade: 'steps', rows: 4},
      {size: 14, chamfer: 1.4, height: 13, taper: 0.9, pattern: 'rusticated'},
      {size: 13.4, height: 1.6, facade: 'blindArches', bays: 9},
      {size: 10.4, sides: 12, height: 7, pattern: 'ashlar'},
      {size: 11.4, height: 1.2, facade: 'blindArches', bays: 24},
      {size: 10.6, height: 3.6, taper: 0.62, bulge: 0.08, facade: 'steps', rows: 5},
      {size: 6, sides: 4, height: 1.8, facade: 'slits'},
    ],
    guardians: [{y: 23.6, z: 5.6, repeat: 12, statue: 'figure', height: 6.6, color: 'trim', leftArm: 'bent', rightArm: 'bent'}],
    cornerPiers: [{x: 7, y: 6, z: 7, repeat: 'xz', size: 3.6, height: 8, taper: 0.8, pattern: 'rusticated', roof: {type: 'stepped', height: 1.6, color: 'wall'}}],
    archangel: [{z: 10.8, statue: 'figure', height: 7.6, color: 'trim', hasWings: true, rightHand: 'sword', leftHand: 'shield'}],
    pool: [{z: 17, size: [17, 8], height: 0.5, facade: 'basin'}],
  },
  features: [
    {type: 'tracery', on: 'monument', size: [6, 9], y: 10.4, faces: 'all'},
    {type: 'relief', on: 'monument', size: [8, 4], x: [-6.6, 6.6], y: 0.8},
  ],
});

export const cityHochhaus = createBuilding({
  palette: {wall: 0xc4c8cc, glass: 0x6894b8, material: 'concrete', arch: 'pointed'},
  volumes: {
    tower: [
      {x: -8, plan: listPoints([-7, 4], [0, 2.8], [7, 4], [7.6, 2.4], [3, -2], [1, -7], [-1, -7], [-3, -2], [-7.6, 2.4]), height: 40, facade: 'grid'},
      {height: 5.4, slope: 10},
    ],
    paulinum: [{x: 8, z: 4, outline: listPoints([5, 0], [5, 9], [0, 19]), depth: 13, facade: 'curtainWall'}],
    augusteum: [{z: 5.6, size: [8, 8], height: 9, facade: 'fins'}],
  },
  features: [
    {type: 'tracery', on: 'paulinum', size: [3.4, 8], y: 2},
    {type: 'rose', on: 'paulinum', size: 3, y: 12.4},
  ],
});

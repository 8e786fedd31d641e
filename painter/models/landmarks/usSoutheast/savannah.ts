import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const forsythFountain = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfafaf6, material: 'gloss'},
  volumes: {
    pool: [{size: 22, sides: 16, height: 1, facade: 'basin'}],
    fountain: [
      {profile: listPoints([3.4, 0], [3, 3], [1.4, 4], [1.4, 5.4], [5.4, 7], [5.4, 7.4], [1, 7.6], [0.9, 10.4], [3, 11.6], [3, 12], [0.8, 12.2], [0.8, 13])},
      {statue: 'figure', height: 5, color: 'white', rightArm: 'staff'},
    ],
    tritons: [{y: 0.8, z: 6, repeat: 4, statue: 'figure', height: 3.4, color: 'white', rightArm: 'raised', rightHand: 'trumpet'}],
    jets: [{x: 5.4, z: 5.4, repeat: 4, part: 'waterJet', size: 2.4, height: 6}],
    liveOaks: [{x: 14, z: -8, repeat: 'x', part: 'tree', height: 16, size: 14}],
  },
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xfaf6ee, trim: 0xdcc8b0, roof: 0x607890, arch: 'pointed'},
  volumes: {
    nave: [{size: [14, 24], height: 11, facade: 'lancets', roof: {type: 'gable', height: 6}}],
    front: [{against: 'nave', size: [7, 2], height: 14, roof: {type: 'gable', height: 5, ridge: 'z'}}],
    towers: [
      {x: 5.8, z: 12, repeat: 'x', size: 4.8, height: 15, facade: 'lancets', bays: 1, rows: 2},
      {size: 4.4, height: 5.4, facade: 'belfry', bays: 2, parapet: 'gables', corners: 'pinnacles', roof: {type: 'spire', height: 13, sides: 8, ribs: 'white'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 4.6, y: 10.6},
    {type: 'portal', on: 'front', size: [3.6, 6]},
  ],
});

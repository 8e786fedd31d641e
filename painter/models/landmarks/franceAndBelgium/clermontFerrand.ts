import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0x605c60, trim: 0x787478, roof: 0x88b0a4, arch: 'pointed'},
  volumes: {
    aisles: [{size: [15, 25], height: 7, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7, 25], height: 7, facade: 'lancets', roof: {type: 'gable', height: 5}}],
    transept: [{z: -3, size: [18, 6.6], height: 13.8, corners: 'buttresses', roof: {type: 'gable', height: 5}}],
    front: [{against: 'aisles', size: [5.4, 4], height: 17, roof: {type: 'gable', height: 4, ridge: 'z'}}],
    towers: [
      {against: 'aisles', x: 4.8, repeat: 'x', size: 4.6, height: 18, facade: 'lancets', rows: 2, bays: 1},
      {size: 4.2, height: 8, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'spire', height: 17, sides: 8, color: 'wall', ribs: 'trim'}},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [4, 7]},
    {type: 'rose', on: 'front', size: 4.2, y: 12},
    {type: 'rose', on: 'transept', size: 4.4, y: 10.4, faces: 'sides'},
  ],
});

export const puyDeDome = createMountain({
  cover: 'forest',
  treeLine: 17,
  rock: 0x88a860,
  palette: {wall: 0xf0f0ec, accent: 0xd84040, material: 'concrete'},
  masses: [
    {profile: listPoints([0, 27], [7, 26], [13, 21], [22, 9], [34, 0]), roughness: 0.4},
    {x: 25, profile: listPoints([0, 8], [3, 8.6], [5.4, 12], [14, 0]), roughness: 0.4},
  ],
  volumes: {
    transmitter: [
      {y: 26, size: 4, plan: 'round', height: 3, facade: 'ribbons'},
      {size: 1.6, height: 11, taper: 0.4, finial: 'beacon'},
    ],
  },
});

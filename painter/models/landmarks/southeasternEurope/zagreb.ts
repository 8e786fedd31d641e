import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const stMarksChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4eee0, trim: 0xffffff, roof: 0xd44438, accent: 0x3c68b8, arch: 'pointed', material: 'plaster'},
  volumes: {
    nave: [{size: [22, 12], height: 8, roof: {type: 'patterned', height: 10}}],
    kingdomArms: [{x: -4.6, y: 10.4, z: 5.2, pitch: -32, outline: listPoints([0, 0], [2.6, 1.6], [2.6, 6], [0, 6]), depth: 0.5, color: 'accent'}],
    cityArms: [{x: 4.6, y: 10.4, z: 5.2, pitch: -32, outline: listPoints([0, 0], [2.6, 1.6], [2.6, 6], [0, 6]), depth: 0.5, color: 'roof'}],
    tower: [
      {x: -6, z: -8, size: 5, height: 18, pattern: 'quoins'},
      {height: 4.4, facade: 'clocks', roof: {type: 'helm', height: 9, sides: 8, color: 0x507868}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'portal', on: 'nave', size: [4.4, 6.4]},
    {type: 'tracery', on: 'nave', size: [2, 4.6], x: [-7, 7], y: 2},
    {type: 'tracery', on: 'nave', size: [3, 5], y: 2, faces: 'sides'},
  ],
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8d8b8, roof: 0x78a090, arch: 'pointed'},
  volumes: {
    nave: [{size: [14, 22], height: 12, facade: 'lancets', roof: {type: 'gable', height: 7}}],
    westFront: [{z: 12, size: [6, 3], height: 17, roof: {type: 'gable', height: 5, ridge: 'z'}}],
    towers: [
      {x: 5.2, z: 11.5, repeat: 'x', size: 5, height: 22, facade: 'lancets', bays: 1, rows: 3, corners: 'pinnacles'},
      {size: 4, sides: 8, height: 6, facade: 'belfry', parapet: 'gables', roof: {type: 'spire', height: 13, color: 'wall'}, finial: 'cross'},
    ],
    bastions: [{x: 14, z: 9, repeat: 'x', size: 6, plan: 'round', height: 7, facade: 'slits', roof: {type: 'pyramid', height: 5, color: 0xc86044}}],
  },
  features: [
    {type: 'portal', on: 'westFront', size: [4.4, 7]},
    {type: 'rose', on: 'westFront', size: 4, y: 12},
  ],
});

import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const shandonTower = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcd8cc, roof: 0x748088, accent: 0xb86c58},
  volumes: {
    nave: [{z: -9, size: [10, 13], height: 7.4, color: 'accent', facade: 'arches', roof: {type: 'gable', height: 3.4}}],
    tower: [
      {size: 7.4, height: 18, pattern: 'ashlar', facade: 'arches', bays: 1, rows: 3},
      {size: 5.8, height: 5.6, facade: 'clocks', corners: 'urns'},
      {size: 4.2, height: 4, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 2.8, height: 3.2, facade: 'belfry', bays: 1, roof: {type: 'bellDome', height: 2.6, sides: 8, color: 'copper'}, finial: 'spike'},
    ],
    salmon: [{y: 35, outline: listPoints([-3, 0.7], [-1, 0], [1.8, 0.5], [3, -0.2], [2.7, 0.7], [3, 1.6], [1.8, 0.9], [-1, 1.5]), depth: 0.4, color: 'gold'}],
  },
  features: [
    {type: 'panel', on: 'tower', size: [6.8, 17.4], faces: 'sides', color: 'accent'},
    {type: 'archedWindow', on: 'tower', size: [1.8, 3.4], y: [6, 12.6], z: 0.3, faces: 'sides'},
    {type: 'portal', on: 'tower', size: [3, 4.6]},
  ],
});

export const stFinBarresCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd0d0c8, roof: 0x707c88, arch: 'pointed'},
  volumes: {
    aisles: [{size: [13, 21], height: 6, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{size: [6.6, 23], height: 13, pattern: 'ashlar', roof: {type: 'gable', height: 4.6}}],
    transept: [{z: -5, size: [17, 6.6], height: 12.8, facade: 'arches', rows: 2, roof: {type: 'gable', height: 4.6}}],
    centralSpire: [
      {
        y: 14,
        z: -5,
        size: 6.6,
        height: 10,
        facade: 'belfry',
        bays: 2,
        corners: 'pinnacles',
        roof: {type: 'spire', height: 18, sides: 8, color: 'wall', dormers: 1},
        finial: 'cross',
      },
    ],
    westSpires: [
      {x: 5.4, z: 9.6, repeat: 'x', size: 4.4, height: 14, facade: 'arches', bays: 1, rows: 3, corners: 'pinnacles'},
      {size: 3.8, sides: 8, height: 5.4, facade: 'belfry', roof: {type: 'spire', height: 12, color: 'wall'}},
    ],
  },
  features: [
    {type: 'rose', on: 'nave', size: 4.6, y: 10},
    {type: 'portal', on: 'nave', size: [3.2, 5.4], x: [-5.4, 0, 5.4], z: 0.4},
  ],
});

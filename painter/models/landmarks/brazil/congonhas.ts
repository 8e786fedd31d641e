import {createBuilding} from '@veduta/painter/models/archetypes';

export const bomJesusSanctuary = createBuilding({
  isSacred: true,
  palette: {wall: 0xfcf8ec, trim: 0xd0ac70, roof: 0xb86040, material: 'plaster'},
  volumes: {
    terrace: [{size: [26, 28], height: 3}],
    nave: [{y: 3, z: -4, size: [10, 18], height: 10, facade: 'windows', rows: 1, roof: {type: 'dutchGable', height: 4, ridge: 'z'}}],
    towers: [
      {x: 6.6, y: 3, z: 3, repeat: 'x', size: 4, height: 10.6, pattern: 'quoins'},
      {height: 4, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'bellDome', height: 3, color: 'wall'}, finial: 'spike'},
    ],
    upperProphets: [
      {x: 3.6, y: 3, z: 13, repeat: 'x', row: {count: 3, step: [4.2, 0, 0]}, size: 1.4, height: 1.2},
      {statue: 'figure', height: 4, color: 0x8c988c},
    ],
    lowerProphets: [
      {x: 4.4, z: 17, repeat: 'x', row: {count: 3, step: [3.8, 0, 0]}, size: 1.6, height: 2},
      {statue: 'figure', height: 4, color: 0x8c988c, rightArm: 'raised'},
    ],
  },
  features: [
    {type: 'stairs', on: 'terrace', size: [6, 3]},
    {type: 'portal', on: 'nave', size: [3, 5.4], z: 0.2, color: 0x8c988c},
  ],
});

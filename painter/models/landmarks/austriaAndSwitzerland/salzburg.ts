import {createBuilding} from '@veduta/painter/models/archetypes';

export const hohensalzburg = createBuilding({
  hill: {height: 14, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xf2eee4, roof: 0x80848c},
  volumes: {
    bastions: [
      {size: [35, 17], chamfer: 4, height: 4, taper: 0.94, facade: 'rampart', color: 0xc4c0b4},
      {size: [30, 14], thickness: 3, height: 5.4, facade: 'slits', parapet: 'battlements'},
    ],
    palace: [{x: -1, y: 4, size: [13, 8], height: 12, facade: 'windows', roof: {type: 'hip', height: 2}}],
    towers: [{x: 14, y: 3, z: 3.6, repeat: 'x', size: 4.4, height: 10, facade: 'slits', roof: {type: 'pyramid', height: 1.6}}],
    bellTower: [{x: 3, y: 3, z: 7, size: 4, sides: 12, height: 10.4, facade: 'slits', bays: 4, parapet: 'battlements', flag: 'AT'}],
    chapelTurret: [{x: -9.6, y: 8, z: 3, size: 1.8, sides: 8, height: 6, roof: {type: 'onionDome', height: 3.4, color: 'copper'}}],
  },
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xece4d4, roof: 0x70b4a0, accent: 0xa8a8a0},
  volumes: {
    nave: [{size: [13, 26], height: 13, color: 'accent', facade: 'windows', rows: 3, roof: {type: 'gable', height: 3}}],
    transept: [{z: -7, size: [25, 10], plan: 'rounded', height: 13.2, color: 'accent', facade: 'windows', rows: 3, roof: {type: 'hip', height: 3}}],
    dome: [{y: 14, z: -7, size: 10, sides: 8, height: 6.4, color: 'accent', facade: 'pedimented', rows: 1, roof: {type: 'dome', height: 6, dormers: 1}, finial: 'lantern'}],
    front: [
      {against: 'nave', size: [9, 4], height: 6.6, facade: 'loggia', bays: 3},
      {height: 9, facade: 'pilasters', bays: 3, corners: 'statues', roof: {type: 'dutchGable', height: 5, ridge: 'z'}},
    ],
    towers: [
      {against: 'nave', x: 7, repeat: 'x', size: 5.4, height: 7, tiers: 3, facade: 'pilasters', bays: 1},
      {size: 4.6, sides: 8, height: 4, facade: 'belfry', roof: {type: 'dome', height: 3}, finial: 'lantern'},
    ],
  },
});

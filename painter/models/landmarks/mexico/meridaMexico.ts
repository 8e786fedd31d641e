import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8dcc0, roof: 0xd0b8a0},
  volumes: {
    nave: [{size: [19, 22], height: 11, facade: 'slits'}],
    dome: [{on: 'nave', z: -5, size: 8, sides: 16, height: 2, roof: {type: 'dome', height: 4}, finial: 'lantern'}],
    front: [{against: 'nave', size: [22, 4], height: 15, pattern: 'ashlar', parapet: 'balustrade'}],
    towers: [
      {x: 8.6, y: 15, z: 13, repeat: 'x', size: 4.4, height: 4.6, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.2, height: 3.4, facade: 'belfry', bays: 1, roof: {type: 'dome', height: 2, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'niche', on: 'front', size: [8, 13.6]},
    {type: 'portal', on: 'front', size: [3.4, 5.6], z: 0.3},
    {type: 'coatOfArms', on: 'front', size: [3, 3.6], y: 8, z: 0.3},
    {type: 'portal', on: 'front', size: [2.2, 4], x: [-6.4, 6.4]},
  ],
});

export const monumentoALaPatria = createBuilding({
  apron: 'round',
  palette: {wall: 0xe4ccac, trim: 0xecd8bc, roof: 0xd0b490, accent: 0xc8a884},
  volumes: {
    platform: [{size: [32, 28], plan: 'round', height: 1.4, taper: 0.88, facade: 'steps'}],
    hemicycle: [{y: 1.4, z: -3, size: [27, 14], plan: 'crescent', height: 5.6, facade: 'sculpted'}],
    stele: [
      {y: 1.4, z: 4, size: [8, 4], height: 5, facade: 'sculpted'},
      {size: [6, 2.4], height: 9, taper: 0.8, facade: 'sculpted'},
    ],
    homeland: [{y: 3, z: 6.4, statue: 'figure', height: 12, color: 'wall', leftArm: 'bent', rightArm: 'bent', headdress: 'crown'}],
  },
});

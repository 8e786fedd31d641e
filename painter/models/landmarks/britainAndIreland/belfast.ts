import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cityHall = createBuilding({
  apron: 'garden',
  palette: {wall: 0xece6d8, roof: 0x70bca4},
  volumes: {
    hall: [
      {size: [34, 20], height: 3.6, pattern: 'rusticated', facade: 'windows'},
      {height: 5.6, facade: 'pilasters', parapet: 'balustrade', roof: {type: 'hip', height: 1.6, color: 0x8894a0}},
    ],
    dome: [
      {on: 'hall', z: 3, size: 11, height: 4, corners: 'urns'},
      {size: 10, sides: 16, height: 6, facade: 'colonnade', parapet: 'gallery'},
      {size: 8, height: 2, facade: 'oculi', roof: {type: 'dome', height: 5.4, ribs: 'roof'}, finial: 'lantern'},
    ],
    towers: [
      {x: 15.4, z: 8.4, repeat: 'xz', size: 4.6, height: 11.4, facade: 'pedimented', bays: 1, corners: 'urns'},
      {size: 3.6, sides: 8, height: 4, facade: 'belfry', roof: {type: 'dome', height: 2.6}, finial: 'spike'},
    ],
  },
  features: [{type: 'portico', on: 'hall', size: [10, 5.6], y: 3.6, columns: 4}],
});

export const titanicBelfast = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd0d8e0, accent: 0xa0b0c0, glass: 0x405c74, material: 'metal'},
  volumes: {
    atrium: [{size: 12, height: 14, facade: 'curtainWall'}],
    prows: [{x: 5, z: 5, yaw: 45, repeat: 4, plan: listPoints([-4, -4], [-4, 0], [0, 5], [4, 0], [4, -4]), height: 16, taper: 1.25, shift: [0, 4], pattern: 'speckle'}],
    gantryLegs: [{x: 15, z: -17, repeat: 'x', path: listPoints([0, 0, -2.4], [0, 22, 0], [0, 0, 2.4]), thickness: 1.2, color: 0xf4c420}],
    gantry: [{y: 21, z: -17, size: [33, 2], height: 3, color: 0xf4c420}],
  },
});

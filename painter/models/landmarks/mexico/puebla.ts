import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xa09c98, trim: 0xd8d4c8, roof: 0xb85c44, accent: 0xe8c048},
  volumes: {
    nave: [{size: [16, 24], height: 11, facade: 'slits', parapet: 'balustrade'}],
    dome: [{on: 'nave', z: -5, size: 8, sides: 8, height: 3.4, facade: 'arches', roof: {type: 'dome', height: 4.6, color: 'accent', sides: 16}, finial: 'lantern'}],
    front: [{against: 'nave', size: [12, 2], height: 13, parapet: 'urns'}],
    towers: [
      {x: 8.6, z: 11.4, repeat: 'x', size: 5.6, height: 19, facade: 'slits'},
      {size: 5.4, height: 6, facade: 'belfry', bays: 1},
      {size: 4.8, height: 5, facade: 'belfry', bays: 2, rows: 2, corners: 'urns'},
      {size: 4, sides: 8, height: 0.8, roof: {type: 'dome', height: 2.8}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [6, 13]},
    {type: 'portal', on: 'front', size: [2, 4.4], x: [-4.4, 4.4]},
  ],
});

export const cholula = createBuilding({
  isSacred: true,
  hill: {height: 13, cover: 'grass', summitRadius: 14},
  palette: {wall: 0xf4b038, trim: 0xfcf8ec, roof: 0xe8c050, accent: 0x48906c},
  volumes: {
    terrace: [{size: [18, 21], height: 1.4, parapet: 'balustrade'}],
    nave: [{y: 1.4, size: [8, 16], height: 7, facade: 'oculi', roof: {type: 'dutchGable', height: 2, ridge: 'z'}}],
    dome: [{y: 8, z: -3.6, size: 6.6, sides: 8, height: 3.6, facade: 'arches', roof: {type: 'dome', height: 4, sides: 16, pattern: 'checker'}, finial: 'lantern'}],
    towers: [
      {x: 4.4, y: 1.4, z: 7, repeat: 'x', size: 3.2, height: 8, pattern: 'quoins'},
      {size: 2.9, height: 3, tiers: 2, shrink: 0.82, facade: 'belfry', bays: 1},
      {size: 2, sides: 8, height: 0.4, roof: {type: 'pointedDome', height: 2}, finial: 'cross'},
    ],
  },
  features: [{type: 'frontispiece', on: 'nave', size: [4.4, 7]}],
});

export const popocatepetl = createMountain({
  cover: 'forest',
  rock: 0x847c80,
  treeLine: 11,
  snowLine: 26,
  palette: {wall: 0x847c80},
  masses: [{profile: listPoints([0, 36], [4, 38], [15, 23], [29, 9], [43, 0])}],
  volumes: {
    vent: [{y: 35, size: 1.4, plan: 'round', height: 2, finial: 'smoke'}],
  },
});

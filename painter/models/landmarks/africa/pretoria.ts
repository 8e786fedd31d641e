import {createBuilding} from '@veduta/painter/models/archetypes';

export const unionBuildings = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0b888, roof: 0xc46444},
  volumes: {
    colonnade: [{z: -4, size: [22, 11], plan: 'crescent', height: 7, facade: 'colonnade', roof: {type: 'hip', height: 1.6}}],
    wings: [
      {x: 15.6, z: 3, repeat: 'x', size: [12, 8], height: 2.6, pattern: 'rusticated'},
      {height: 5, facade: 'pilasters', roof: {type: 'hip', height: 2.4}},
    ],
    towers: [
      {x: 8.6, z: 1.6, repeat: 'x', size: 3.6, height: 12},
      {height: 3, facade: 'clocks'},
      {size: 3.2, sides: 8, height: 3.4, facade: 'columns', roof: {type: 'dome', height: 2.2, color: 'wall'}, finial: 'spike'},
    ],
  },
});

export const voortrekkerMonument = createBuilding({
  hill: {height: 6, cover: 'grass', summitRadius: 19},
  palette: {wall: 0xd8b488, trim: 0xecd4ac, accent: 0xa88058, glass: 0xc88c30},
  volumes: {
    base: [{size: 24, height: 3, pattern: 'rusticated', parapet: 'balustrade'}],
    hall: [
      {on: 'base', size: 15, height: 14, pattern: 'rusticated'},
      {size: 15.4, height: 1.2, pattern: 'checker', stripeCount: 24},
      {size: 14.4, height: 3, facade: 'belfry', bays: 9},
      {size: 12.4, height: 1.2, roof: {type: 'dome', height: 1.6, size: 10, sides: 16, color: 'wall'}},
    ],
    cornerPiers: [
      {x: 6.6, y: 3, z: 6.6, repeat: 'xz', size: 4, height: 9, taper: 0.94, pattern: 'rusticated', color: 'accent'},
      {size: 3.3, height: 6, facade: 'slits', pattern: 'rusticated'},
      {size: 2.7, height: 2, pattern: 'ashlar'},
    ],
    leaders: [
      {x: 9.4, y: 3, z: 9.4, yaw: 45, repeat: 'xz', size: 2.6, height: 1.6},
      {statue: 'figure', height: 6.4, color: 'trim', headdress: 'hat', rightHand: 'spear'},
    ],
    mullions: [{y: 7, z: 7.8, repeat: 4, size: [7, 0.4], height: 6, facade: 'viaduct', bays: 6, opening: [0.7, 0.92], color: 'trim'}],
    motherAndChildren: [
      {z: 14.6, size: [4, 2.6], height: 2, pattern: 'ashlar'},
      {statue: 'figure', height: 5},
    ],
    cypresses: [{x: 6, z: 14.4, repeat: 'x', row: {count: 2, step: [3.4, 0, 0]}, part: 'cypress', height: 5.4, size: 2}],
  },
  features: [
    {type: 'tracery', on: 'hall', size: [7.6, 9.6], y: 4, faces: 'all'},
    {type: 'relief', on: 'hall', size: [8.4, 2.6], y: 0.8, faces: 'sides'},
    {type: 'portal', on: 'hall', size: [3.2, 3.6]},
    {type: 'relief', on: 'base', size: [6, 1.8], x: [-7.6, 7.6], y: 0.6, faces: 'all'},
  ],
});

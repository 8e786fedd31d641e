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
  hill: {height: 6, cover: 'grass', summitRadius: 16},
  palette: {wall: 0xc8a880, glass: 0xa87830},
  volumes: {
    base: [{size: 22, height: 3, pattern: 'rusticated'}],
    hall: [
      {on: 'base', size: 16, height: 15, taper: 0.95, pattern: 'rusticated'},
      {size: 14, height: 2.4, facade: 'blindArches', bays: 9, roof: {type: 'dome', height: 1.4, size: 10, sides: 16, color: 'wall'}},
    ],
    leaders: [{x: 8.8, y: 3, z: 8.8, repeat: 'xz', statue: 'figure', height: 7, color: 'trim', headdress: 'hat'}],
    cornerPiers: [{x: 7, y: 3, z: 7, repeat: 'xz', size: 2.8, height: 15.6, taper: 0.86, pattern: 'rusticated'}],
  },
  features: [
    {type: 'tracery', on: 'hall', size: [8, 11], y: 2.4, faces: 'all'},
    {type: 'stairs', on: 'base', size: [8, 3]},
  ],
});

import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const lunaPark = createBuilding({
  site: 'waterfront',
  yaws: [0],
  palette: {wall: 0xf8e4a8, trim: 0xfaf4e8, roof: 0x48a8c8, accent: 0xe04440, material: 'plaster'},
  volumes: {
    towers: [
      {x: 9.6, z: 6, repeat: 'x', size: 4.8, height: 15, pattern: 'flutes', stripeCount: 12},
      {size: 4.6, height: 2.2, tiers: 5, shrink: 0.76, parapet: 'gables', color: 'roof'},
      {size: 1, height: 5, taper: 0, color: 'accent'},
    ],
    sunburst: [{y: 12, z: 5, pitch: 90, plan: 'star', sides: 14, size: 16, height: 0.8, color: 0xf4b830, hasCornice: false, roof: {type: 'slab', height: 0.2, color: 0xf4b830}}],
    face: [{z: 6.6, outline: listPoints([5.4, 0], [7, 5], [6.8, 11], [5, 15], [2.6, 16.4], [0, 16.8]), depth: 2, color: 0xf8ccac}],
    lips: [{z: 7.7, outline: listPoints([3.8, 0], [5.2, 6.8], [1.4, 7.2], [0, 6.8]), depth: 0.5, color: 'accent'}],
    mouth: [{z: 7.9, outline: listPoints([3, 0], [4.2, 6], [0, 5.8]), depth: 0.5, color: 'dark'}],
    teeth: [{x: -3, y: 4.5, z: 8.2, row: {count: 6, step: [1.2, 0, 0]}, size: [1.05, 0.4], height: 1.4, color: 'white', hasCornice: false}],
    nose: [{y: 7.6, z: 7.7, part: 'sphere', height: 2.4, color: 0xf4a890}],
    cheeks: [{x: 4.6, y: 7.2, z: 7.1, repeat: 'x', part: 'sphere', height: 2.6, color: 0xf08c84}],
    eyes: [{x: 2.7, y: 10, z: 7.1, repeat: 'x', part: 'sphere', height: 3.4, color: 'white'}],
    irises: [{x: 2.7, y: 10.9, z: 8.3, repeat: 'x', part: 'sphere', height: 1.7, color: 0x2868b8}],
    eyebrows: [{z: 7.7, repeat: 'x', path: listPoints([1, 13.8, 0], [2.8, 14.6, 0], [4.6, 13.4, 0]), thickness: 0.5, isSmooth: true, color: 'dark'}],
    wheel: [{x: -9, z: -7, part: 'wheel', height: 22}],
  },
});

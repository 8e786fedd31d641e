import {createBuilding} from '@veduta/painter/models/archetypes';

export const clockTower = createBuilding({
  hill: {height: 11, cover: 'forest', summitRadius: 12},
  palette: {wall: 0xf0e8d8, roof: 0xa8583c},
  volumes: {
    tower: [
      {size: 10, height: 13, pattern: 'quoins'},
      {size: 12.4, height: 2.4, color: 0x785438, facade: 'belfry', hasCornice: false, roof: {type: 'concave', height: 8}, finial: 'spike'},
    ],
    oriels: [{x: 5.6, y: 12.6, z: 5.6, repeat: 'xz', size: 2.4, height: 2.8, color: 0x785438, hasCornice: false, roof: {type: 'pyramid', height: 1.8}}],
  },
  features: [{type: 'clock', on: 'tower', size: 7.6, y: 7, faces: 'all', color: 'gold'}],
});

export const kunsthaus = createBuilding({
  floodlight: 0x90c8ff,
  palette: {wall: 0x4080a8, roof: 0xb86048, material: 'gloss'},
  volumes: {
    foyer: [{size: [24, 14], plan: 'rounded', height: 4, facade: 'curtainWall'}],
    bubble: [{y: 3, size: [27, 17], plan: 'round', height: 4, taper: 1.18, bulge: 0.06, roof: {type: 'dome', height: 7.6, color: 'wall'}}],
    upperNozzles: [
      {
        x: -8,
        y: 12,
        z: -0.6,
        roll: -25,
        row: {count: 4, step: [5, 0, 0]},
        size: 3.6,
        plan: 'round',
        height: 5,
        taper: 0.6,
        bulge: -0.1,
        roof: {type: 'dome', height: 0.2, color: 'white'},
      },
    ],
    lowerNozzles: [
      {
        x: -7,
        y: 10.6,
        z: 5,
        roll: -25,
        pitch: 18,
        repeat: 'z',
        row: {count: 4, step: [4.6, 0, 0]},
        size: 3.4,
        plan: 'round',
        height: 4.6,
        taper: 0.6,
        bulge: -0.1,
        roof: {type: 'dome', height: 0.2, color: 'white'},
      },
    ],
    needle: [{y: 9, z: 10, size: [20, 2.2], height: 2, facade: 'curtainWall', roof: {type: 'slab', height: 0.2, color: 'white'}}],
  },
});

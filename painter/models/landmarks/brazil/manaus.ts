import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const amazonTheater = createBuilding({
  palette: {wall: 0xe89c90, trim: 0xfcf8f0, roof: 0xb85c44, accent: 0x40a068, material: 'plaster'},
  volumes: {
    theater: [
      {size: [19, 27], height: 4, pattern: 'rusticated', facade: 'arches'},
      {height: 8, facade: 'pedimented', parapet: 'balustrade', roof: {type: 'hip', height: 2}},
    ],
    dome: [
      {
        y: 12,
        z: -1,
        size: 11,
        sides: 16,
        height: 3.4,
        facade: 'arches',
        color: 0x4888c0,
        roof: {type: 'pointedDome', height: 7.4, color: 0xf4cc38, pattern: 'checker'},
        finial: 'lantern',
      },
    ],
    portico: [
      {z: 15, size: [13, 4], height: 4, facade: 'arcade', bays: 5, color: 'trim'},
      {height: 7, facade: 'colonnade', rows: 2, roof: {type: 'barrel', height: 3, ridge: 'z', color: 'trim'}},
    ],
  },
});

export const rioNegroBridge = createBridge({
  palette: {wall: 0xd0ccc4, accent: 0xe8e4dc},
  structure: {type: 'cableStayed', height: 30, at: [0], pylon: 'invertedY'},
});

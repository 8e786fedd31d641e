import {createBuilding} from '@veduta/painter/models/archetypes';

export const jetDEau = createBuilding({
  site: 'offshore',
  floodlight: 0xe0f0ff,
  palette: {wall: 0xc8c4b8},
  volumes: {
    jet: [
      {size: 3, plan: 'round', height: 0.8},
      {part: 'waterJet', height: 46},
    ],
    jetty: [{x: -8, size: [16, 1.8], height: 0.9}],
    light: [
      {x: -15, size: 3.4, sides: 8, height: 2},
      {size: 2, height: 6, color: 'white', parapet: 'gallery'},
      {size: 1.6, height: 1.6, facade: 'curtainWall', roof: {type: 'dome', height: 1, color: 'white'}, finial: 'beacon'},
    ],
  },
});

export const stPierreCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd0c8b0, roof: 0xa86c50},
  volumes: {
    nave: [{size: [13, 24], height: 10, facade: 'lancets', roof: {type: 'hip', height: 5}}],
    portico: [
      {against: 'nave', size: [15, 4.6], height: 1.2},
      {height: 9, facade: 'colonnade', bays: 6, roof: {type: 'pediment', height: 3, ridge: 'z', color: 0x889098}},
    ],
    towers: [
      {x: 7.6, z: -6, repeat: 'x', size: 6.4, height: 15, pattern: 'ashlar', facade: 'slits'},
      {height: 6.4, facade: 'belfry', bays: 2, roof: {type: 'pyramid', height: 3.6}},
    ],
    spire: [
      {
        y: 14,
        z: -6,
        size: 3.8,
        sides: 8,
        height: 10,
        color: 'copper',
        facade: 'belfry',
        rows: 2,
        hasCornice: false,
        roof: {type: 'spire', height: 14, color: 'copper'},
        finial: 'spike',
      },
    ],
  },
});

import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const rainbowRow = createBuilding({
  palette: {wall: 0xf4a8b0, trim: 0xfcf8f0, accent: 0x385448, roof: 0xa86850, material: 'plaster'},
  volumes: {
    pinkHouse: [{x: -13.6, size: [6.8, 10], height: 10, facade: 'shuttered', bays: 2, roof: {type: 'hip', height: 2.4}}],
    blueHouse: [{x: -6.8, size: [6.8, 10], height: 11.6, facade: 'shuttered', bays: 2, color: 0xa0cce8, roof: {type: 'gable', height: 2.6, ridge: 'x'}}],
    yellowHouse: [{size: [6.8, 10], height: 10.4, facade: 'shuttered', bays: 2, color: 0xf8e090, roof: {type: 'dutchGable', height: 3.6, ridge: 'z'}}],
    greenHouse: [{x: 6.8, size: [6.8, 10], height: 12, facade: 'shuttered', bays: 2, color: 0xb0dcac, roof: {type: 'hip', height: 2.4}}],
    lilacHouse: [{x: 13.6, size: [6.8, 10], height: 9.6, facade: 'shuttered', bays: 2, color: 0xd0b8e4, roof: {type: 'gable', height: 2.6, ridge: 'x'}}],
    palmettos: [{x: 10.4, z: 8.4, repeat: 'x', part: 'palm', height: 8, size: 4.6}],
  },
});

export const ravenelBridge = createBridge({
  palette: {wall: 0xdcdcd8, accent: 0xecece8, trim: 0xfafafa},
  structure: {type: 'cableStayed', height: 25, pylon: 'invertedY'},
});

export const saintMichaelsChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xfcfaf4, roof: 0x78808c},
  volumes: {
    nave: [{size: [13, 22], height: 9, facade: 'arches', rows: 2, roof: {type: 'hip', height: 4}}],
    steeple: [
      {z: 8.4, size: 6, height: 15, facade: 'oculi'},
      {size: 5.2, sides: 8, height: 4.4, facade: 'belfry'},
      {size: 4.4, sides: 4, chamfer: 0.8, height: 3.6, facade: 'clocks'},
      {size: 3.6, sides: 8, height: 4.4, facade: 'arcade', roof: {type: 'spire', height: 8, color: 'wall'}, finial: 'ball'},
    ],
  },
  features: [{type: 'portico', on: 'nave', size: [11, 8], columns: 4, z: 0.4}],
});

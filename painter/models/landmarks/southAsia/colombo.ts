import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const lotusTower = createBuilding({
  floodlight: 0xff90d0,
  palette: {wall: 0x68b878, accent: 0xe060a0, material: 'gloss'},
  volumes: {
    tower: [
      {size: 17, sides: 8, height: 4.4, taper: 0.75, facade: 'ribbons', color: 'white'},
      {size: 4.6, plan: 'round', height: 36, taper: 0.75},
      {profile: listPoints([1.8, 0], [4.4, 3], [5, 6.6], [3.8, 11], [1.4, 14]), isSmooth: true, color: 'accent'},
      {size: 1.6, height: 13, taper: 0.15, color: 'white', finial: 'beacon'},
    ],
    petals: [{y: 41, z: 3.2, pitch: 20, repeat: 8, outline: listPoints([0.8, 0], [2, 3.6], [0, 8]), depth: 0.5, color: 0xf090c0}],
  },
});

export const redMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xc84038, trim: 0xffffff, accent: 0xffffff, roof: 0xc84038, material: 'brick'},
  volumes: {
    hall: [{size: [19, 13], height: 14, facade: 'arches', rows: 3, pattern: 'stripes', parapet: 'battlements'}],
    clockTower: [
      {z: 6, size: 5, height: 17, facade: 'arches', rows: 3, pattern: 'stripes'},
      {height: 4, facade: 'clocks', roof: {type: 'bulbousDome', height: 5, sides: 16, pattern: 'flutes'}, finial: 'crescent'},
    ],
    minarets: [
      {
        x: 9.5,
        z: 6.5,
        repeat: 'xz',
        size: 2.4,
        plan: 'round',
        height: 19,
        pattern: 'spiral',
        roof: {type: 'bulbousDome', size: 3.2, height: 3.6, pattern: 'flutes'},
        finial: 'spike',
      },
    ],
  },
});

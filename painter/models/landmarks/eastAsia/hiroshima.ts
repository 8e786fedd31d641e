import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const peaceMemorial = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xc8bca8, accent: 0xb07860, arch: 'flat', material: 'concrete'},
  volumes: {
    shell: [{size: [20, 13], thickness: 1, height: 10, facade: 'belfry', rows: 3, pattern: 'speckle'}],
    brokenWings: [{x: 13, repeat: 'x', size: [7, 11], thickness: 1, height: 5, slope: -4, pattern: 'speckle'}],
    stairTower: [{z: 3, size: 8.4, sides: 12, height: 17, facade: 'belfry', rows: 4, roof: {type: 'dome', height: 5, isOpenwork: true, ribs: 0x70584c}}],
  },
});

export const itsukushimaTorii = createBuilding({
  isSacred: true,
  site: 'offshore',
  palette: {wall: 0xe85830, roof: 0x605448, material: 'wood'},
  volumes: {
    pillars: [{x: 7, repeat: 'x', size: 2.8, plan: 'round', height: 17, taper: 0.72, shift: [-0.6, 0]}],
    supports: [{x: 7, z: 5, repeat: 'xz', size: 1.7, sides: 8, height: 9, roof: {type: 'pyramid', size: 2.8, height: 1, sides: 4}}],
    ties: [{x: 7, y: 4, repeat: 'x', row: {count: 2, step: [0, 3, 0]}, size: [0.7, 12.6], height: 0.9}],
    tieBeam: [
      {y: 12.6, size: [20, 1], height: 1.4},
      {size: [2, 1.4], height: 3, color: 'roof'},
    ],
    lintel: [{y: 16.6, outline: listPoints([10.6, 0], [12.6, 2.4], [6, 1.7], [0, 1.6]), depth: 2}],
    barkRoof: [{y: 18.2, outline: listPoints([6, 0], [13, 0.8], [13.2, 1.5], [6, 0.8], [0, 0.7]), depth: 3.2, color: 'roof'}],
  },
});

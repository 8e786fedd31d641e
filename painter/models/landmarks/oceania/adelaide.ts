import {createBuilding, createStadium} from '@veduta/painter/models/archetypes';

export const stPetersCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xc8b090, trim: 0xe8dcc0, roof: 0x707884, arch: 'pointed'},
  volumes: {
    aisles: [{size: [13, 24], height: 5.6, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{z: 1, size: [7, 27], height: 12, pattern: 'ashlar', roof: {type: 'gable', height: 5}}],
    lantern: [
      {z: -4, size: [16, 7], height: 11.8, facade: 'lancets'},
      {size: 7.4, chamfer: 1.6, height: 9, facade: 'lancets', corners: 'pinnacles', roof: {type: 'pyramid', height: 3}},
    ],
    towers: [
      {x: 5.4, z: 12.4, repeat: 'x', size: 4.2, height: 14, facade: 'lancets', rows: 2, bays: 1, corners: 'pinnacles'},
      {size: 3.8, sides: 8, height: 5.6, facade: 'belfry', roof: {type: 'spire', height: 12, color: 'trim'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'rose', on: 'nave', size: 5, y: 10},
    {type: 'portal', on: 'nave', size: [4, 5.6]},
  ],
});

export const oval = createStadium({
  palette: {wall: 0xc09c78, accent: 0x788c80, roof: 0xfaf8f0},
  bowl: {size: [36, 30], plan: 'horseshoe', height: 6.4, facade: 'ribbons'},
  field: 'cricket',
  hasLightTowers: true,
  volumes: {
    sideCanopies: [
      {
        x: 15.4,
        y: 6.4,
        z: -4,
        repeat: 'x',
        row: {count: 4, step: [0, 0, 5.2]},
        size: [7, 5.4],
        plan: 'rounded',
        height: 1.4,
        facade: 'stilts',
        color: 'white',
        roof: {type: 'dome', height: 1.8},
      },
    ],
    southernCanopy: [{y: 6.4, z: -12, size: [25, 9], plan: 'round', height: 2, facade: 'stilts', color: 'white', roof: {type: 'dome', height: 3.4, ribs: 'steel'}}],
    scoreboard: [{x: -3, z: 16, size: [8, 2], height: 5, color: 0x48584c, facade: 'grid', roof: {type: 'hip', height: 1.4, color: 0xb85040}}],
    figTrees: [{x: 9, z: 17, repeat: 'x', part: 'tree', height: 6}],
  },
});

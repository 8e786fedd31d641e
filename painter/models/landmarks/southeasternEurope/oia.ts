import {createBuilding} from '@veduta/painter/models/archetypes';

export const blueDomes = createBuilding({
  isSacred: true,
  palette: {wall: 0xfcfcf8, roof: 0x2868d0, material: 'concrete'},
  volumes: {
    terraces: [{size: [28, 18], plan: 'rounded', height: 2.6, tiers: 2, shrink: 0.84, facade: 'slits'}],
    upperChurch: [
      {x: -5, y: 5.2, z: -2, size: 9, height: 6},
      {size: 7.4, plan: 'round', height: 3, facade: 'arches', bays: 8, roof: {type: 'dome', height: 4}, finial: 'cross'},
    ],
    lowerChurch: [
      {x: 6, y: 2.6, z: 3, size: 8.6, height: 5},
      {size: 7, plan: 'round', height: 2.6, facade: 'arches', bays: 8, roof: {type: 'dome', height: 3.8}, finial: 'cross'},
    ],
    bellGable: [
      {x: -7, y: 5.2, z: 6, size: [6, 1], height: 3.4, facade: 'viaduct', bays: 2},
      {size: [3, 1], height: 2.8, facade: 'viaduct', bays: 1, finial: 'cross'},
    ],
  },
});

export const windmill = createBuilding({
  palette: {wall: 0xfcfcf8, roof: 0xb89860, accent: 0x2868d0, material: 'concrete'},
  volumes: {
    caveHouses: [{x: -7, z: 6, row: {count: 3, step: [7, 0, 0]}, size: [6, 7], height: 3, facade: 'shuttered', roof: {type: 'barrel', height: 2, color: 'wall'}}],
    mill: [
      {size: [20, 10], height: 4},
      {size: 8.6, plan: 'round', height: 12, taper: 0.92, facade: 'slits', roof: {type: 'pyramid', height: 4.4}},
    ],
    spars: [
      {
        y: 15,
        z: 5,
        repeat: 'x',
        path: [
          [0, 8, 0],
          [0, 0, 0],
          [4, 7, 0],
          [0, 8, 0],
          [4, 7, 0],
          [7, 4, 0],
          [0, 0, 0],
          [8, 0, 0],
          [7, 4, 0],
          [8, 0, 0],
          [7, -4, 0],
          [0, 0, 0],
          [4, -7, 0],
          [7, -4, 0],
          [4, -7, 0],
          [0, -8, 0],
          [0, 0, 0],
          [0, 0, -2],
        ],
        thickness: 0.3,
        color: 'wood',
      },
    ],
  },
});

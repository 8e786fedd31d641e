import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8d8b8, roof: 0xd0bc9c},
  volumes: {
    nave: [
      {size: [12, 24], height: 12, facade: 'oculi'},
      {z: -5, size: 8.6, sides: 8, height: 3.4, facade: 'arches', roof: {type: 'dome', height: 4.6}, finial: 'lantern'},
    ],
    front: [{against: 'nave', size: [10, 2], height: 14, roof: {type: 'dutchGable', height: 4, ridge: 'z'}}],
    bellTower: [
      {x: 8, z: 11, size: 6.4, height: 15, pattern: 'ashlar'},
      {size: 6, height: 6.4, facade: 'belfry', bays: 2, corners: 'urns'},
      {size: 5, height: 5.4, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.8, sides: 8, height: 4.4, facade: 'belfry', roof: {type: 'bellDome', height: 3.6}, finial: 'cross'},
    ],
    lowTower: [
      {x: -7.4, z: 11, size: 5, height: 13, pattern: 'ashlar'},
      {size: 4.2, height: 4, facade: 'belfry', bays: 1, roof: {type: 'dome', height: 2.4}},
    ],
  },
  features: [{type: 'frontispiece', on: 'front', size: [8.6, 14]}],
});

import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4f0e4, roof: 0xe4e0d4},
  volumes: {
    nave: [{size: [42, 10], height: 10, facade: 'pairedColumns', bays: 9, parapet: 'urns'}],
    center: [{z: 1, size: [9, 10], height: 11.6, roof: {type: 'pediment', height: 2.4, ridge: 'z'}}],
    towers: [
      {x: 10.6, y: 10, z: 2.4, repeat: 'x', size: 5, height: 5.4, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 4, height: 3.6, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'spire', height: 7, sides: 8}, finial: 'cross'},
    ],
  },
  features: [{type: 'frontispiece', on: 'center', size: [7.6, 11]}],
});

export const misti = createMountain({
  cover: 'dry',
  rock: 0x988480,
  treeLine: 6,
  snowLine: 29,
  masses: [{profile: listPoints([0, 36], [3.4, 38], [14, 24], [28, 10], [44, 0])}],
});

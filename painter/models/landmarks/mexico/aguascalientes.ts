import {createBuilding} from '@veduta/painter/models/archetypes';

export const sanAntonioTemple = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0bc78, trim: 0xe8ccac, roof: 0xa8a898, accent: 0xc89880},
  volumes: {
    nave: [{size: [12, 22], height: 10, facade: 'arches', pattern: 'stripes'}],
    dome: [
      {on: 'nave', z: -5, size: 10, sides: 16, height: 4.4, facade: 'colonnade'},
      {size: 8.6, height: 3, facade: 'arches', roof: {type: 'dome', height: 5, ribs: 'trim'}, finial: 'lantern'},
    ],
    front: [{against: 'nave', size: [17, 4], height: 10, facade: 'pairedColumns', parapet: 'balustrade'}],
    centerTower: [
      {y: 10, z: 13, size: 5, height: 6, facade: 'colonnade'},
      {size: 4, sides: 8, height: 5, facade: 'belfry', roof: {type: 'onionDome', height: 5.4}, finial: 'cross'},
    ],
    sideTowers: [{x: 6.6, y: 10, z: 13, repeat: 'x', size: 3.4, sides: 8, height: 4.4, facade: 'columns', roof: {type: 'dome', height: 2.4}, finial: 'spike'}],
  },
  features: [{type: 'portal', on: 'front', size: [3.4, 6], z: 0.4}],
});

import {createBuilding} from '@veduta/painter/models/archetypes';

export const wartburg = createBuilding({
  hill: {height: 13, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xc4a884, roof: 0xb85c40, accent: 0x6c4430},
  volumes: {
    ramparts: [{size: [35, 10], chamfer: 2, height: 3, facade: 'rampart'}],
    palace: [{on: 'ramparts', x: -6, z: 1, size: [12, 7], height: 9, facade: 'pairedArches', roof: {type: 'gable', height: 3.4, color: 'copper'}}],
    keep: [{on: 'ramparts', x: 2, size: 4.4, height: 18, pattern: 'ashlar', facade: 'slits', parapet: 'battlements', roof: {type: 'pyramid', height: 2, size: 3}, finial: 'cross'}],
    bailiwick: [
      {on: 'ramparts', x: 11, z: 1, size: [12, 6], height: 2},
      {height: 4, color: 0xf6eedc, facade: 'halfTimbered', roof: {type: 'gable', height: 3.6, dormers: 1}},
    ],
    southTower: [{on: 'ramparts', x: -15, size: 4, height: 11, color: 0xe8dcc4, facade: 'slits', parapet: 'battlements'}],
  },
});

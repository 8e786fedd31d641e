import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  apron: 'garden',
  floodlight: 0xf0f4ff,
  palette: {wall: 0xfaf5ea, roof: 0x6cb8a0, accent: 0xb4a894, material: 'plaster'},
  volumes: {
    keep: [
      {size: [27, 23], height: 8, taper: 0.74, color: 'accent', facade: 'rampart'},
      {height: 3.6, rows: 1, facade: 'windows', roof: {type: 'curved', height: 1}},
      {size: [19.6, 16.6], height: 3.2, facade: 'windows', roof: {type: 'curved', height: 2, gables: [2, 1]}},
      {size: [15.6, 12.6], height: 3.6, rows: 1, facade: 'windows', roof: {type: 'curved', height: 2, gables: [1, 2]}},
      {size: [12.2, 9.4], height: 3.6, rows: 1, facade: 'windows', roof: {type: 'curved', height: 1.8, gables: [2, 1]}},
      {size: [9.6, 7], height: 3.6, rows: 1, facade: 'windows', bays: 7, roof: {type: 'curved', height: 4.4}},
    ],
    shachi: [{x: 3.7, y: 37, yaw: -90, repeat: 'x', statue: 'fish', height: 3.8, color: 'gold'}],
  },
});

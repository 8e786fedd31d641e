import {createBuilding} from '@veduta/painter/models/archetypes';

export const santaBarbaraCastle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0c498},
  volumes: {
    benacantil: [{x: -4, part: 'rock', size: [32, 26], height: 20, color: 0xdcc098}],
    shoulder: [{x: 10, z: 1, part: 'rock', size: [22, 20], height: 13, color: 0xdcc098}],
    upperWard: [
      {x: -4, y: 17, size: [19, 14], chamfer: 3, height: 7, taper: 0.9, facade: 'rampart', parapet: 'battlements'},
      {x: -2, size: [7, 5], sides: 4, height: 3, facade: 'slits', flag: 'ES'},
    ],
    lowerWard: [{x: 10, y: 11, z: 1, size: [14, 11], chamfer: 2, height: 5.4, taper: 0.92, facade: 'rampart', parapet: 'battlements'}],
    sentryBoxes: [{x: -10, y: 22.6, z: 6.2, row: {count: 2, step: [12, 0, 0]}, size: 1.8, sides: 8, height: 3, facade: 'slits', roof: {type: 'dome', height: 1.2, color: 'wall'}}],
    palms: [{x: -14, z: 15, row: {count: 5, step: [7, 0, 0]}, part: 'palm', height: 8}],
  },
});

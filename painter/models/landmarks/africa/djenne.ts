import {createBuilding} from '@veduta/painter/models/archetypes';

export const greatMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xcc9c68, trim: 0xcc9c68, material: 'concrete'},
  volumes: {
    platform: [{size: [38, 26], height: 2, taper: 0.96}],
    hall: [{y: 2, size: [32, 17], height: 9, facade: 'slits', parapet: 'pinnacles'}],
    frontButtresses: [{x: -16, y: 2, z: 8.6, row: {count: 15, step: [2.286, 0, 0]}, size: 1.3, height: 10, taper: 0.7, roof: {type: 'pointedDome', height: 1.6, color: 'wall'}}],
    sideButtresses: [
      {x: 16, y: 2, z: -8, repeat: 'x', row: {count: 6, step: [0, 0, 2.8]}, size: 1.3, height: 10, taper: 0.7, roof: {type: 'pointedDome', height: 1.6, color: 'wall'}},
    ],
    towers: [
      {x: -9.4, y: 2, z: 9, row: {count: 3, step: [9.4, 0, 0]}, size: 5, height: 14, taper: 0.78, corners: 'pinnacles'},
      {size: 2.6, height: 2, taper: 0.8, roof: {type: 'pointedDome', height: 3, color: 'wall'}},
      {part: 'sphere', height: 0.8, color: 'white'},
    ],
    centerBeams: [{x: 1, y: 6, z: 11.4, repeat: 'x', row: {count: 5, step: [0, 2.2, -0.1]}, size: [0.35, 2], height: 0.35, color: 0x5c4028}],
    innerBeams: [{x: 8.4, y: 6, z: 11.4, repeat: 'x', row: {count: 5, step: [0, 2.2, -0.1]}, size: [0.35, 2], height: 0.35, color: 0x5c4028}],
    outerBeams: [{x: 10.4, y: 6, z: 11.4, repeat: 'x', row: {count: 5, step: [0, 2.2, -0.1]}, size: [0.35, 2], height: 0.35, color: 0x5c4028}],
  },
});

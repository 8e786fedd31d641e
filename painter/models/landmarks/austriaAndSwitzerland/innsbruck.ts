import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const goldenRoof = createBuilding({
  yaws: [0],
  palette: {wall: 0xf2e4c4, roof: 0x808884, trim: 0xc89078, material: 'plaster'},
  volumes: {
    residence: [
      {size: [20, 9], height: 4, facade: 'loggia', bays: 5},
      {height: 13, facade: 'windows', roof: {type: 'hip', height: 3}},
    ],
    oriel: [
      {against: 'residence', size: [7, 2.6], height: 4, color: 'trim', facade: 'gate'},
      {height: 4.4, color: 'trim', facade: 'mullioned', rows: 1},
      {size: [7.6, 3.2], height: 3.6, color: 'trim', facade: 'loggia', bays: 4},
      {size: [8.6, 4.2], height: 5, taper: [0.8, 0.1], shift: [0, -1.2], color: 'gold', hasCornice: false},
    ],
    cityTower: [
      {x: 15, z: 2, size: 5.4, height: 20, color: 0xc0ac90, pattern: 'ashlar', facade: 'slits', parapet: 'gallery'},
      {size: 4, sides: 8, height: 5, facade: 'windows', roof: {type: 'onionDome', height: 4.6, color: 'copper'}, finial: 'lantern'},
    ],
  },
  features: [{type: 'clock', on: 'cityTower', size: 3.2, y: 16, faces: 'all'}],
});

export const bergiselSkiJump = createBuilding({
  hill: {height: 9, cover: 'forest', summitRadius: 17},
  palette: {wall: 0xd4d4d0, material: 'concrete'},
  volumes: {
    tower: [
      {x: -12, size: 4, height: 21},
      {x: 1, size: [7, 5.4], plan: 'rounded', height: 3.4, taper: [1.6, 1.3], shift: [1.4, 0], color: 'steel'},
      {height: 2.4, facade: 'curtainWall'},
      {height: 1.8, taper: 0.92, color: 'steel'},
    ],
    inrun: [{outline: listPoints([-10, 19], [0, 8], [8, 2], [14, 0], [16, 0], [16, 2.4], [9, 4], [1, 10], [-10, 22]), depth: 3.6, color: 'steel'}],
    tracks: [{z: 0.6, repeat: 'z', path: listPoints([-9, 21, 0], [1, 10.1, 0], [9, 4.1, 0], [16, 2.5, 0]), thickness: 0.5, color: 'white'}],
  },
});

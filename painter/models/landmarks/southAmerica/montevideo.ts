import {createBuilding} from '@veduta/painter/models/archetypes';

export const palacioSalvo = createBuilding({
  palette: {wall: 0xdcd0b8, roof: 0xb8b0a0},
  volumes: {
    block: [
      {size: [22, 17], height: 4, facade: 'loggia'},
      {height: 14, facade: 'windows', roof: {type: 'mansard', height: 2.6}},
    ],
    tower: [
      {x: -5.6, z: 3.6, size: 10, height: 31, facade: 'windows'},
      {size: 8.4, chamfer: 1.6, height: 7, facade: 'arches', rows: 2},
      {size: 6, sides: 8, height: 4, facade: 'arches', roof: {type: 'pointedDome', height: 5, ribs: 'trim'}, finial: 'lantern'},
    ],
    turrets: [
      {on: 'tower', x: 4.4, y: -17, z: 4.4, repeat: 'xz', size: 1.4, sides: 8, height: 2, taper: 2.5},
      {height: 8, facade: 'windows', roof: {type: 'pointedDome', height: 3.4}},
    ],
    cornerCupola: [{x: 9.4, y: 18, z: 7, size: 3.6, sides: 8, height: 3.4, facade: 'arches', roof: {type: 'pointedDome', height: 3}}],
  },
});

export const telecommunicationsTower = createBuilding({
  palette: {wall: 0xdce0e4, glass: 0x68a0c8, material: 'metal'},
  volumes: {
    sail: [{size: [16, 10], plan: 'lens', height: 44, taper: [0.6, 0.8], bulge: 0.14, shift: [3, 0], slope: 11, facade: 'curtainWall', pattern: 'bands'}],
    spine: [{x: 8, size: [2.6, 3.6], height: 54, finial: 'mast'}],
    museum: [{x: -10, z: 6, size: 11, plan: 'round', height: 5.4, taper: 1.14, facade: 'ribbons'}],
  },
});

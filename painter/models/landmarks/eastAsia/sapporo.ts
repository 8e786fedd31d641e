import {createBuilding} from '@veduta/painter/models/archetypes';

export const clockTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf6f4e8, accent: 0xdcdcd0, roof: 0xb84c40, material: 'wood'},
  volumes: {
    hall: [{size: [17, 19], height: 8, facade: 'windows', rows: 2, pattern: 'stripes', roof: {type: 'gable', height: 5, ridge: 'z'}}],
    porch: [{z: 10, size: [7, 3], height: 8.4, facade: 'windows', rows: 2, roof: {type: 'gable', height: 2.6, ridge: 'z'}}],
    tower: [
      {y: 10, z: 7.6, size: 5.6, height: 3},
      {size: 5.2, height: 5, facade: 'clocks', roof: {type: 'concave', size: 6.6, height: 3}, finial: 'spike'},
    ],
  },
  features: [{type: 'portal', on: 'porch', size: [3, 3.6]}],
});

export const tvTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd85040, accent: 0x488868, material: 'metal'},
  volumes: {
    tower: [
      {size: 15, height: 6, taper: 0.75, facade: 'lattice', rows: 1},
      {size: 12.4, height: 4, color: 'accent', facade: 'ribbons'},
      {size: 9, height: 12, taper: 0.62, facade: 'lattice', rows: 3},
      {size: 7.4, height: 3.4, color: 'accent'},
      {size: 5.2, height: 9, taper: 0.7, facade: 'lattice', rows: 3},
      {size: 5.6, height: 3.4, taper: 1.15, color: 'white', facade: 'ribbons'},
      {size: 3, height: 11, taper: 0.35, facade: 'lattice', rows: 5},
      {size: 0.7, height: 7, color: 'white', finial: 'beacon'},
    ],
  },
  features: [{type: 'panel', on: 'tower', size: [0.9, 2], x: [-2.4, -1, 1, 2.4], y: 22.7, faces: 'all', color: 0xffc060}],
});

export const formerGovernmentOffice = createBuilding({
  apron: 'garden',
  palette: {wall: 0xbc5c44, roof: 0x68787c, material: 'brick'},
  volumes: {
    wings: [{size: [32, 11], height: 8, facade: 'arches', rows: 2, roof: {type: 'hip', height: 4, dormers: 1}}],
    pavilions: [{x: 14, repeat: 'x', size: [6.4, 13], height: 8.4, facade: 'arches', rows: 2, roof: {type: 'pavilion', height: 4.4}}],
    centerBay: [
      {z: 1, size: [9, 12], height: 11, facade: 'arches', rows: 3, roof: {type: 'pavilion', height: 3}},
      {size: 5.4, sides: 8, height: 3, facade: 'arches', color: 'copper', roof: {type: 'pointedDome', height: 4.4, color: 'copper'}, finial: 'lantern'},
    ],
    chimneys: [{x: 8, y: 9, z: 3, repeat: 'xz', size: 1, height: 5}],
  },
});

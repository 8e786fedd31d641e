import {createBuilding} from '@veduta/painter/models/archetypes';

export const vidhanaSoudha = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8e0d0, roof: 0xdcd4c4},
  volumes: {
    wings: [{size: [38, 13], height: 9, facade: 'pilasters', rows: 3, parapet: 'gallery'}],
    cornerTowers: [
      {x: 17, z: 5, repeat: 'xz', size: 5, height: 11, facade: 'windows'},
      {size: 3.4, sides: 8, height: 1.2, roof: {type: 'bulbousDome', height: 3}, finial: 'spike'},
    ],
    porch: [
      {z: 8, size: [15, 5], height: 3.4},
      {height: 7.4, facade: 'colonnade', bays: 7},
      {height: 1.2, corners: 'chhatris', flag: 'IN'},
    ],
    dome: [
      {y: 9, size: 9, height: 6, facade: 'pilasters', parapet: 'gallery'},
      {size: 6.4, sides: 16, height: 2, roof: {type: 'bulbousDome', height: 6}},
      {y: -0.6, statue: 'lion', height: 1.6, color: 'gold'},
    ],
  },
  features: [{type: 'stairs', on: 'porch', size: [14, 3.4]}],
});

export const palace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc8b494, accent: 0x689858, roof: 0xb8503c, arch: 'pointed'},
  volumes: {
    wings: [{size: [32, 10], height: 8, facade: 'mullioned', pattern: 'speckle', parapet: 'battlements', roof: {type: 'hip', height: 3}}],
    roundTower: [{x: -3, z: 4, size: 6, sides: 12, height: 18, facade: 'windows', parapet: 'machicolations'}],
    gateTower: [
      {x: 4, z: 6, size: 7, height: 5, facade: 'arcade', bays: 1},
      {height: 8, facade: 'mullioned', parapet: 'battlements'},
    ],
    turrets: [{x: 15, z: 5, repeat: 'x', size: 4.4, sides: 8, height: 12, facade: 'windows', parapet: 'battlements', roof: {type: 'pyramid', height: 4}}],
  },
});

import {createBuilding, createLighthouse} from '@veduta/painter/models/archetypes';

export const santaAnaHill = createLighthouse({
  lanternColor: 0x58a8e0,
  hill: {height: 9, cover: 'grass', summitRadius: 16},
  palette: {wall: 0xfafaf6, accent: 0x58a8e0, roof: 0xb86044},
  shaft: {size: 5, height: 18, pattern: 'spiral'},
  volumes: {
    yellowHouses: [{z: 10.6, repeat: 3, size: [6, 4.6], height: 4.6, facade: 'windows', color: 0xf8cc48, roof: {type: 'hip', height: 1.6}}],
    pinkHouses: [{x: 7, z: 8.4, yaw: 40, repeat: 3, size: [5.4, 4.6], height: 3.6, facade: 'windows', color: 0xf08898, roof: {type: 'hip', height: 1.6}}],
    greenHouses: [{x: -7, z: 8.4, yaw: -40, repeat: 3, size: [5.4, 4.6], height: 5.4, facade: 'windows', color: 0x58c0a8, roof: {type: 'hip', height: 1.6}}],
  },
});

export const moorishTower = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xecdcb0, accent: 0x98b090, roof: 0xd8b878, arch: 'ogee'},
  volumes: {
    tower: [
      {size: 9, sides: 8, height: 6, facade: 'arches', pattern: 'stripes', parapet: 'gallery'},
      {size: 7, height: 13, facade: 'arches', rows: 3, parapet: 'gallery'},
      {size: 5.8, sides: 4, chamfer: 1, height: 5, facade: 'clocks', parapet: 'battlements'},
      {size: 4.4, sides: 12, height: 1, roof: {type: 'bulbousDome', height: 4.6}, finial: 'spike'},
    ],
  },
});

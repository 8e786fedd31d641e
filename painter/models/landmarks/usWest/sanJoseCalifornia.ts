import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const winchesterHouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xecd080, trim: 0xb89858, roof: 0xb84434, material: 'wood'},
  volumes: {
    house: [{size: [28, 12], height: 8, facade: 'windows', roof: {type: 'hip', height: 4.6, dormers: 1}}],
    rearWings: [{x: -9, z: -8, row: {count: 3, step: [9, 0, 0]}, size: [7, 10], height: 11, facade: 'windows', roof: {type: 'gable', height: 4, ridge: 'z'}}],
    frontGable: [{z: 6, size: [8, 5], height: 9, facade: 'mullioned', roof: {type: 'gable', height: 5, ridge: 'z'}, finial: 'spike'}],
    roundTurret: [{x: -9, z: 6.4, size: 5.4, sides: 8, height: 10, facade: 'windows', roof: {type: 'spire', height: 7}, finial: 'spike'}],
    squareTurret: [{x: 10, z: 6, size: 5, height: 11, facade: 'windows', roof: {type: 'concave', height: 6}, finial: 'spike'}],
    belvedere: [{x: 4, z: -3, size: 3.6, height: 16, facade: 'windows', roof: {type: 'pyramid', height: 3.4}}],
    porch: [{z: 9.4, size: [13, 3], height: 3.4, facade: 'columns', roof: {type: 'hip', height: 1.2}}],
    palms: [{x: 16, z: 10, repeat: 'x', part: 'palm', height: 14, size: 6}],
  },
});

export const lickObservatory = createBuilding({
  hill: {height: 11, cover: 'dry', summitRadius: 17},
  palette: {wall: 0xf4f0e4, roof: 0xe8ecf0},
  volumes: {
    greatDome: [{x: 8, size: 13, sides: 16, height: 5.4, facade: 'blindArches', roof: {type: 'dome', height: 6.6}}],
    shutter: [{x: 8, y: 5.4, path: listPoints([0, 0, 6.4], [0, 3.4, 5.6], [0, 5.8, 3.2], [0, 6.7, 0]), isSmooth: true, thickness: 1.2, color: 0x687078}],
    hall: [{x: -4, size: [16, 6], height: 4.4, facade: 'arches', roof: {type: 'hip', height: 1.2, color: 0xa89890}}],
    smallDome: [{x: -12.6, size: 6, height: 6, facade: 'windows', roof: {type: 'dome', height: 3.2, sides: 16}}],
  },
  features: [{type: 'portico', on: 'hall', size: [4, 4], columns: 2}],
});

export const cityHall = createBuilding({
  palette: {wall: 0xe8e8e4, glass: 0x88b4c8, material: 'metal'},
  volumes: {
    tower: [{x: 5, z: -7, size: [24, 8], height: 35, facade: 'ribbons'}],
    core: [{x: -8, z: -7, size: [3.4, 9], height: 38}],
    rotunda: [{x: -4, z: 7, size: 14, sides: 16, height: 7, facade: 'curtainWall', roof: {type: 'dome', height: 7, color: 'glass', ribs: 'white'}}],
    councilWing: [{x: 14, z: 5, size: [8, 15], height: 7, facade: 'ribbons'}],
  },
});

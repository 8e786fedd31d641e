import {createBuilding} from '@veduta/painter/models/archetypes';

export const parliamentHill = createBuilding({
  apron: 'garden',
  palette: {wall: 0xccb890, roof: 0x60ac94, arch: 'pointed'},
  volumes: {
    centerBlock: [{size: [38, 10], height: 9, facade: 'pairedArches', rows: 3, roof: {type: 'hip', height: 4.4, dormers: 1}}],
    pavilions: [{x: 7.6, z: 3, repeat: 'x', row: {count: 2, step: [10, 0, 0]}, size: [5, 6], height: 11, facade: 'pairedArches', rows: 3, roof: {type: 'pavilion', height: 5}}],
    peaceTower: [
      {z: 7, size: 5.6, height: 15, facade: 'lancets', bays: 1, rows: 2},
      {height: 8, facade: 'belfry', bays: 2},
      {size: 5.2, height: 5, facade: 'clocks', corners: 'pinnacles', roof: {type: 'spire', height: 9}, flag: 'CA'},
    ],
    library: [{z: -10, size: 11, sides: 12, height: 8, facade: 'lancets', roof: {type: 'spire', height: 10}}],
  },
  features: [{type: 'portal', on: 'peaceTower', size: [3.4, 5.4]}],
});

export const chateauLaurier = createBuilding({
  palette: {wall: 0xe4d8bc, roof: 0x64a890},
  volumes: {
    hotel: [{size: [30, 11], height: 15, facade: 'windows', roof: {type: 'hip', height: 6, dormers: 2}}],
    wings: [{x: 12, z: 4, repeat: 'x', size: [8, 12], height: 15.2, facade: 'windows', corners: 'turrets', roof: {type: 'pavilion', height: 7, dormers: 1}}],
    tower: [{z: 6, size: 6, height: 19, facade: 'windows', corners: 'turrets', roof: {type: 'spire', height: 8}}],
    porch: [{z: 10, size: [10, 3], height: 4, facade: 'arcade', bays: 3, parapet: 'balustrade'}],
  },
});

export const nationalGallery = createBuilding({
  palette: {wall: 0xd8c4bc, glass: 0x88b8cc, material: 'concrete'},
  volumes: {
    galleries: [{x: 6, z: -4, size: [26, 13], height: 7, facade: 'slits'}],
    colonnade: [{x: 6, z: 5, size: [26, 5], height: 8, facade: 'curtainWall', roof: {type: 'gable', height: 2.6, color: 'glass'}}],
    greatHall: [
      {x: -12, z: 3, size: 15, sides: 8, height: 10, facade: 'curtainWall', parapet: 'gables'},
      {size: 10, height: 5, facade: 'curtainWall', parapet: 'gables'},
      {size: 5.6, height: 4, facade: 'curtainWall', roof: {type: 'spire', height: 5, color: 'glass', ribs: 'white'}},
    ],
  },
});

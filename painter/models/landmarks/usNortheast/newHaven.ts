import {createBuilding} from '@veduta/painter/models/archetypes';

export const harknessTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xccb898, roof: 0x78848c, arch: 'pointed'},
  volumes: {
    tower: [
      {size: 8, height: 19, facade: 'lancets', bays: 1, rows: 2, corners: 'buttresses'},
      {size: 7.2, height: 11, facade: 'belfry', bays: 2, corners: 'pinnacles'},
      {size: 5.8, sides: 8, height: 7, facade: 'belfry', corners: 'pinnacles'},
      {size: 4, height: 4, facade: 'belfry', corners: 'pinnacles'},
    ],
    college: [{x: 12, z: -1, size: [17, 8], height: 7, facade: 'mullioned', pattern: 'ashlar', roof: {type: 'gable', height: 4.4, dormers: 1}}],
  },
  features: [{type: 'clock', on: 'tower', size: 4, y: 20.6, z: 0.3, faces: 'all', color: 'copper'}],
});

export const beineckeLibrary = createBuilding({
  palette: {wall: 0xe4e4e0, glass: 0xf0dcb0, material: 'concrete'},
  volumes: {
    lobby: [{size: [20, 12], height: 2.6, facade: 'curtainWall', color: 0x48586c}],
    cornerPiers: [{x: 12.6, z: 7.6, repeat: 'xz', size: 2.6, height: 2.6, taper: 0.4}],
    marbleBox: [{y: 2.6, size: [28, 18], height: 12, facade: 'grid', bays: 12, rows: 5}],
  },
});

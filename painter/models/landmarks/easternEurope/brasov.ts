import {createBuilding} from '@veduta/painter/models/archetypes';

export const councilHouse = createBuilding({
  palette: {wall: 0xf0d8a0, roof: 0xc05c40, material: 'plaster'},
  volumes: {
    hall: [{size: [20, 13], height: 7, facade: 'windows', roof: {type: 'hip', height: 6}}],
    loggia: [{x: -3, z: 7.5, size: [11, 4], height: 6.4, facade: 'loggia', rows: 2, roof: {type: 'hip', height: 2.6}}],
    tower: [
      {x: 4, z: 3, size: 5.6, height: 16, pattern: 'quoins', facade: 'slits'},
      {height: 5, facade: 'clocks', parapet: 'gallery'},
      {size: 5, height: 2.6, facade: 'belfry', roof: {type: 'bellDome', height: 4}, finial: 'ball'},
    ],
  },
});

export const blackChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0x948c80, roof: 0xb8583c, arch: 'pointed'},
  volumes: {
    nave: [{size: [20, 14], height: 11, facade: 'lancets', roof: {type: 'gable', height: 10}}],
    choir: [{x: 14, size: [13, 11], chamfer: 3, height: 11, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 7}}],
    tower: [
      {x: -12.5, z: 3.6, size: 6.4, height: 18, facade: 'slits', pattern: 'ashlar', corners: 'buttresses'},
      {height: 4, facade: 'clocks'},
      {height: 3.4, facade: 'belfry', roof: {type: 'pyramid', height: 6}, finial: 'cross'},
    ],
  },
});

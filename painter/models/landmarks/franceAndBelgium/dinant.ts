import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const collegiateChurch = createBuilding({
  isSacred: true,
  site: 'waterfront',
  yaws: [0],
  palette: {wall: 0xa8acac, roof: 0x545c70, arch: 'pointed'},
  volumes: {
    cliff: [{z: -9, part: 'rock', size: [36, 18], height: 22}],
    citadel: [{y: 21.6, z: -9, size: [22, 8], chamfer: 2, height: 5, facade: 'slits', pattern: 'ashlar', flag: 'BE'}],
    church: [{z: 4, size: [18, 7], height: 10, facade: 'lancets', roof: {type: 'gable', height: 4.6}}],
    westwork: [
      {z: 8.4, size: [9, 4], height: 15, facade: 'belfry', rows: 2, bays: 3, roof: {type: 'hip', height: 2}},
      {size: 2.6, sides: 8, height: 2, color: 'roof'},
      {profile: listPoints([1.2, 0], [2.5, 2], [2, 4.6], [0.7, 8], [1.2, 9.4], [0.3, 11], [0, 15]), isSmooth: true, sides: 8, color: 'roof', finial: 'cross'},
    ],
  },
});

import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const montSaintMichel = createBuilding({
  isSacred: true,
  site: 'island',
  palette: {wall: 0xc4b494, roof: 0x647080, arch: 'pointed'},
  volumes: {
    ramparts: [{size: 31, sides: 10, height: 3, pattern: 'ashlar', parapet: 'battlements'}],
    bastions: [{x: 16, repeat: 5, size: 4, sides: 10, height: 4.6, roof: {type: 'pyramid', height: 2.6}}],
    mount: [{y: 3, profile: listPoints([14, 0], [10, 5], [7, 10], [0, 10]), color: 0x688c50}],
    lowerVillage: [{y: 3, z: 12.4, repeat: 15, size: [3.6, 3], height: 3.2, facade: 'windows', roof: {type: 'gable', height: 2}}],
    upperVillage: [{x: 2, y: 5, z: 9.6, repeat: 7, size: [2.8, 3.2], height: 4.6, color: 0xe0d4b8, facade: 'windows', roof: {type: 'gable', height: 2}}],
    abbey: [{y: 8, size: [16, 11], height: 9, facade: 'lancets', rows: 2}],
    nave: [{on: 'abbey', x: -2.6, size: [9, 4.6], height: 4.4, facade: 'arches', roof: {type: 'gable', height: 2.6}}],
    choir: [{on: 'abbey', x: 4.6, size: [6.6, 5], chamfer: 1, height: 6.6, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 3}}],
    spire: [
      {on: 'abbey', size: 3.8, height: 11, facade: 'pairedArches', roof: {type: 'concave', height: 12}},
      {y: -0.6, statue: 'figure', height: 2.6, hasWings: true, color: 'gold'},
    ],
  },
});

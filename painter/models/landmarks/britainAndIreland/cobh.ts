import {createBuilding} from '@veduta/painter/models/archetypes';

const HOUSE_COLORS = [0xe05850, 0xf4cc58, 0x68a8dc, 0x80c490, 0xf0a0b4, 0xf09850, 0x9c90d0];

export const stColmansCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xb4b8b8, roof: 0x687888, trim: 0xe0e0d8, arch: 'pointed'},
  volumes: {
    terrace: [{size: [32, 16], height: 7, facade: 'rampart', taper: 0.96}],
    aisles: [{on: 'terrace', size: [26, 11], height: 5.4, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [27, 6], height: 5.4, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'gable', height: 4.6}}],
    transept: [{on: 'terrace', x: 6, size: [6, 14], height: 10.8, corners: 'buttresses', roof: {type: 'gable', height: 4.6}}],
    steeple: [
      {on: 'terrace', x: -11, z: 4.4, size: 5, height: 17, facade: 'lancets', bays: 2, rows: 2, corners: 'pinnacles'},
      {size: 4.4, sides: 8, height: 5.4, facade: 'belfry', roof: {type: 'spire', height: 15, color: 'wall'}, finial: 'cross'},
    ],
    ...Object.fromEntries(
      HOUSE_COLORS.map((color, index) => [
        `house${index}`,
        [{x: index * 4.2 - 12.6, z: 11, size: [4.2, 5], height: 4.4 + index * 0.5, color, facade: 'windows', roof: {type: 'gable', height: 2.4, ridge: 'z'}}],
      ]),
    ),
  },
  features: [{type: 'rose', on: 'transept', size: 4, y: 8}],
});

import {createBuilding, createStadium} from '@veduta/painter/models/archetypes';

export const bomDespachoChurch = createBuilding({
  isSacred: true,
  hill: {height: 4, cover: 'grass', summitRadius: 16},
  palette: {wall: 0xe8dcc4, trim: 0xfaf6ec, roof: 0xa87860, arch: 'pointed'},
  volumes: {
    aisles: [{size: [13, 20], height: 6, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7, 20], height: 6, facade: 'lancets', roof: {type: 'gable', height: 4}}],
    front: [{against: 'aisles', size: [8, 3], height: 16, corners: 'buttresses', parapet: 'pinnacles'}],
  },
  features: [
    {type: 'rose', on: 'front', size: 4.4, y: 11},
    {type: 'portal', on: 'front', size: [4, 6.6]},
  ],
});

export const arenaPantanal = createStadium({
  field: 'soccer',
  palette: {wall: 0x88b888, accent: 0x4888c8, roof: 0xf0f0ec, material: 'metal'},
  bowl: {size: [36, 29], height: 7, facade: 'ribbons'},
  volumes: {
    sideRoofs: [{z: 13, repeat: 'z', size: [23, 6], height: 10, facade: 'stilts', color: 'steel', roof: {type: 'slab', height: 0.9}}],
    endRoofs: [{x: 16.6, repeat: 'x', size: [6, 16], height: 10, facade: 'stilts', color: 'steel', roof: {type: 'slab', height: 0.9}}],
  },
});

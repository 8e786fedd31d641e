import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe0c08c, roof: 0x78a890, arch: 'pointed'},
  volumes: {
    aisles: [{size: [34, 14], height: 6, facade: 'arches', parapet: 'battlements'}],
    nave: [{size: [36, 7], height: 11.6, facade: 'blindArches', rows: 3, parapet: 'battlements', roof: {type: 'gable', height: 2, color: 0xc08860}}],
    transept: [
      {x: 8, size: [7.6, 16], height: 12, facade: 'arches', rows: 2, parapet: 'battlements'},
      {size: 7.4, sides: 16, height: 5.6, facade: 'pilasters', roof: {type: 'dome', height: 5, ribs: 'trim'}, finial: 'lantern'},
    ],
    towers: [
      {x: 17.6, z: 5, repeat: 'xz', size: 3.2, height: 14, facade: 'slits'},
      {size: 2.9, height: 2.8, tiers: 3, shrink: 0.9, facade: 'belfry'},
      {height: 0, roof: {type: 'spire', height: 4, color: 'wall'}},
    ],
    cupolas: [{on: 'aisles', x: -13, z: 5.2, row: {count: 5, step: [3.7, 0, 0]}, size: 2.4, sides: 8, height: 1.6, roof: {type: 'dome', height: 1.8}}],
    portico: [
      {against: 'aisles', x: -5, size: [9, 3], height: 5.6, facade: 'loggia', bays: 3, corners: 'buttresses', roof: {type: 'pediment', height: 2, ridge: 'z', color: 'wall'}},
    ],
    palms: [{x: 14, z: 12, repeat: 'x', part: 'palm', height: 9}],
  },
});

export const teatroMassimo = createBuilding({
  palette: {wall: 0xdcbc88, roof: 0x88a898},
  volumes: {
    theater: [{size: [28, 22], height: 9, facade: 'pilasters', roof: {type: 'hip', height: 1.6, color: 0xb87858}}],
    dome: [{on: 'theater', z: 2, size: 15, sides: 20, height: 4.6, facade: 'arches', roof: {type: 'dome', height: 4.6, ribs: 'roof'}, finial: 'ball'}],
    flyTower: [{z: -9, size: [17, 8], height: 18, facade: 'blindArches', rows: 3, roof: {type: 'pediment', height: 3, ridge: 'z'}}],
    palms: [{x: 12, z: 16, repeat: 'x', part: 'palm', height: 9}],
  },
  features: [
    {type: 'portico', on: 'theater', size: [14, 7], y: 2.6, columns: 6},
    {type: 'stairs', on: 'theater', size: [14, 2.6], z: 3},
  ],
});

export const sanCataldo = createBuilding({
  isSacred: true,
  palette: {wall: 0xd4b888, roof: 0xd06858, arch: 'pointed'},
  volumes: {
    church: [
      {size: [21, 14], height: 2.4, facade: 'rampart'},
      {size: [18, 11], height: 9, facade: 'blindArches', bays: 3, pattern: 'ashlar', parapet: 'battlements'},
      {size: [16, 5.4], height: 3, facade: 'arches', bays: 3},
    ],
    domes: [
      {on: 'church', x: -5.2, row: {count: 3, step: [5.2, 0, 0]}, size: 4.6, plan: 'round', height: 1.2, color: 'roof', hasCornice: false, roof: {type: 'dome', height: 2.6}},
    ],
    palm: [{x: -13, z: 5, part: 'palm', height: 14}],
  },
  features: [{type: 'archedWindow', on: 'church', size: [1.6, 3], x: [-5.6, 0, 5.6], y: 6}],
});

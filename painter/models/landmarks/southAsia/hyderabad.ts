import {createBuilding} from '@veduta/painter/models/archetypes';

export const charminar = createBuilding({
  isSacred: true,
  apron: 'round',
  palette: {wall: 0xe0c494, roof: 0xe8d0a4, arch: 'ogee'},
  volumes: {
    gate: [
      {size: 16, height: 12, facade: 'arcade', bays: 1},
      {size: 16.4, height: 3.6, facade: 'belfry', bays: 9, parapet: 'gallery'},
      {size: 15.6, height: 3.6, facade: 'belfry', bays: 13, parapet: 'battlements'},
    ],
    minarets: [
      {x: 8, z: 8, repeat: 'xz', size: 3.6, sides: 8, height: 15.6, facade: 'arches', bays: 4, rows: 4, parapet: 'gallery'},
      {size: 3, height: 5, parapet: 'gallery'},
      {size: 3.9, height: 2.4, facade: 'belfry', parapet: 'gallery'},
      {size: 2.6, height: 5, facade: 'arches', parapet: 'gallery'},
      {size: 2.5, height: 3.4, facade: 'belfry', roof: {type: 'bulbousDome', height: 3.2, sides: 16}, finial: 'spike'},
    ],
  },
  features: [{type: 'clock', on: 'gate', size: 2, y: 13.6, faces: 'all'}],
});

import {createBuilding} from '@veduta/painter/models/archetypes';

export const selimiyeMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcc8a4, roof: 0x8894a4, arch: 'pointed'},
  volumes: {
    hall: [
      {size: 21, height: 7, facade: 'arches', rows: 2},
      {size: 17, chamfer: 3, height: 5, facade: 'arches'},
      {size: 14.5, sides: 8, height: 3, facade: 'arches', bays: 32, corners: 'cupolas', roof: {type: 'dome', height: 6, size: 13, sides: 24}, finial: 'crescent'},
    ],
    minarets: [
      {x: 10.5, z: 10.5, repeat: 'xz', size: 1.9, sides: 12, height: 21, parapet: 'gallery'},
      {size: 1.7, height: 5, parapet: 'gallery'},
      {size: 1.5, height: 5, parapet: 'gallery'},
      {size: 1.3, height: 4, roof: {type: 'spire', height: 7}, finial: 'crescent'},
    ],
  },
});

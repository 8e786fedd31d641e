import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xbcb098, roof: 0x788490, arch: 'pointed'},
  volumes: {
    octagon: [
      {size: 15, sides: 16, height: 9, facade: 'arches', rows: 2, roof: {type: 'pyramid', height: 2}},
      {size: 9.4, sides: 8, height: 8, facade: 'arches', parapet: 'gables'},
      {size: 8.4, sides: 16, height: 2, color: 'roof', roof: {type: 'dome', height: 8, ribs: 'roof'}},
      {size: 2, sides: 8, height: 3, facade: 'belfry', color: 'roof', roof: {type: 'bellDome', height: 2}, finial: 'cross'},
    ],
    choir: [{x: 12, size: [15, 9], chamfer: 2.4, height: 16, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 7}}],
    tower: [
      {x: -10.4, size: 6, height: 13, pattern: 'ashlar'},
      {size: 5.4, height: 9, facade: 'lancets', bays: 2, corners: 'turrets', roof: {type: 'spire', height: 16, sides: 8}, finial: 'cross'},
    ],
    hungarianChapel: [{x: -7, z: 7.4, size: 5.4, chamfer: 1, height: 7, facade: 'pilasters', roof: {type: 'bellDome', height: 3.6}}],
    annesChapel: [{x: 3, z: 8, size: 5, sides: 6, height: 10, facade: 'lancets', rows: 2, roof: {type: 'pyramid', height: 5}}],
  },
});

import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const sultanQaboosMosque = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf0dcbc, roof: 0xd8ac58, arch: 'pointed'},
  volumes: {
    arcades: [{size: [36, 25], thickness: 2.6, height: 3.6, facade: 'loggia'}],
    hall: [
      {x: -4, size: 16, height: 8, facade: 'blindArches', parapet: 'battlements'},
      {size: 11, height: 3.4, facade: 'arches', parapet: 'battlements'},
      {size: 9, sides: 16, height: 1, roof: {type: 'pointedDome', height: 8, ribs: 'trim'}, finial: 'crescent'},
    ],
    mainMinaret: [
      {x: 11, z: -6, size: 3.6, height: 18, facade: 'blindArches', rows: 3, bays: 1, parapet: 'gallery'},
      {size: 2.8, sides: 8, height: 5, tiers: 2, shrink: 0.7, facade: 'belfry'},
      {height: 1, roof: {type: 'pointedDome', height: 2, color: 'wall'}},
    ],
    cornerMinarets: [
      {x: 17, z: 11.5, repeat: 'xz', size: 2.4, height: 11, parapet: 'gallery'},
      {size: 1.7, sides: 8, height: 3.4, facade: 'belfry', roof: {type: 'pointedDome', height: 1.6, color: 'wall'}},
    ],
  },
});

export const alAlamPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfaf6ec, accent: 0x38a8d0, arch: 'pointed', material: 'concrete'},
  volumes: {
    wings: [{z: -3, size: [38, 8], height: 6, facade: 'loggia', parapet: 'battlements'}],
    hall: [
      {size: [21, 10], height: 15, facade: 'arches', rows: 2},
      {
        size: [24, 13],
        height: 1.8,
        flag: [
          [0xdb161b, 0xffffff],
          [0xdb161b, 0xdb161b],
          [0xdb161b, 0x208040],
        ],
      },
    ],
    goldColumns: [{x: 3, z: 6.6, repeat: 'x', profile: listPoints([1, 0], [1, 9], [1.6, 12.6], [3, 15]), color: 'gold'}],
    blueColumns: [{x: 9, z: 6.6, repeat: 'x', profile: listPoints([1, 0], [1, 9], [1.6, 12.6], [3, 15]), color: 'accent'}],
  },
});

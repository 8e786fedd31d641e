import {createBuilding} from '@veduta/painter/models/archetypes';

export const gravensteen = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xb0ac9c, roof: 0x987060},
  volumes: {
    ringWall: [{size: 28, sides: 14, thickness: 1.4, height: 6, pattern: 'ashlar', parapet: 'battlements'}],
    turrets: [
      {x: 14.2, repeat: 14, size: 1.4, height: 3},
      {size: 2.6, sides: 8, height: 4.6, parapet: 'battlements'},
    ],
    keep: [{x: -1, z: -2, size: [13, 9], height: 18, facade: 'slits', pattern: 'ashlar', parapet: 'battlements', flag: [[0xf4c820]]}],
    bartizans: [{on: 'keep', x: 6.3, y: -3, z: 4.3, repeat: 'xz', size: 2.4, sides: 8, height: 5.6, parapet: 'battlements'}],
    gatehouse: [{z: 14, size: [5, 7], height: 9, pattern: 'ashlar', parapet: 'battlements'}],
  },
  features: [{type: 'portal', on: 'gatehouse', size: [3, 4.6]}],
});

export const belfry = createBuilding({
  palette: {wall: 0xc0b8a4, roof: 0x687080, arch: 'pointed'},
  volumes: {
    clothHall: [{x: 11, size: [16, 9], height: 8, facade: 'lancets', rows: 2, corners: 'turrets', roof: {type: 'steppedGable', height: 6, dormers: 2}}],
    tower: [
      {size: 7, height: 27, facade: 'belfry', rows: 4, bays: 2, pattern: 'ashlar', parapet: 'gallery', corners: 'turrets'},
      {size: 5, height: 5, facade: 'clocks', roof: {type: 'pavilion', height: 5.4, dormers: 1}},
      {size: 2, height: 2.4, facade: 'belfry', roof: {type: 'spire', height: 5}},
      {y: -0.6, statue: 'bird', height: 3, color: 'gold'},
    ],
  },
});

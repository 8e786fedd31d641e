import {createBuilding} from '@veduta/painter/models/archetypes';

export const carranzaLighthouse = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xfaf4e0, roof: 0xd8d0bc},
  volumes: {
    hall: [
      {size: [30, 11], height: 4.4, facade: 'loggia'},
      {height: 4.4, facade: 'pedimented', parapet: 'balustrade'},
    ],
    tower: [
      {z: 3.4, size: 7, height: 11, facade: 'arches', rows: 2},
      {size: 5.8, height: 5, facade: 'pilasters'},
      {size: 5, height: 4.4, facade: 'clocks', corners: 'urns'},
      {size: 4, sides: 8, height: 4, facade: 'colonnade', parapet: 'gallery'},
      {size: 2.4, height: 2, color: 'glass', roof: {type: 'dome', height: 1.6}, finial: 'beacon'},
    ],
    palms: [{x: 12, z: 10, repeat: 'x', part: 'palm', height: 10, size: 6}],
  },
});

export const sanJuanDeUlua = createBuilding({
  site: 'island',
  palette: {wall: 0xc4bca8, accent: 0x989080},
  volumes: {
    curtainWall: [{size: [28, 19], thickness: 4, height: 5.6, facade: 'loggia', pattern: 'speckle'}],
    bastions: [{x: 14, z: 9.4, repeat: 'xz', yaw: 45, size: 8, height: 6, taper: 0.88, facade: 'rampart', parapet: 'battlements'}],
    cavalier: [{x: 14, y: 6, z: 9.4, size: 5, height: 5, facade: 'slits', parapet: 'battlements', flag: 'MX'}],
    watchtower: [
      {x: -14, y: 6, z: 9.4, size: 4.6, height: 6, facade: 'slits'},
      {size: 3, plan: 'round', height: 3, roof: {type: 'dome', height: 1.6}},
    ],
  },
});

import {createBuilding} from '@veduta/painter/models/archetypes';

export const qaitbayCitadel = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xeedcb4, arch: 'pointed'},
  volumes: {
    seaWall: [{size: [34, 26], thickness: 1.6, height: 3, pattern: 'ashlar', parapet: 'battlements'}],
    keep: [
      {size: 16, height: 13, facade: 'slits', pattern: 'ashlar', parapet: 'battlements'},
      {size: 6, height: 3, parapet: 'battlements', flag: [[0xce1126], [0xffffff], [0x202020]]},
    ],
    turrets: [{x: 8, z: 8, repeat: 'xz', size: 4, sides: 12, height: 14, facade: 'slits', parapet: 'machicolations'}],
  },
  features: [{type: 'portal', on: 'keep', size: [4.4, 8]}],
});

export const library = createBuilding({
  palette: {wall: 0xbcb8b0, accent: 0x6ca4c0, material: 'concrete'},
  volumes: {
    pool: [{size: [38, 32], plan: 'round', height: 0.6, facade: 'basin'}],
    drum: [{yaw: 90, size: 28, plan: 'round', height: 6, slope: 10}],
    roofDisc: [{y: 6.1, pitch: 19.6, size: [27, 28.6], plan: 'round', height: 0.3, color: 'white'}],
    skylights: [{y: 3.1, z: 9.6, pitch: -70.4, size: [19, 0.8], height: 20, facade: 'diagrid', rows: 5}],
    planetarium: [{x: 17, z: 12, part: 'sphere', height: 7, color: 0x788490}],
  },
});

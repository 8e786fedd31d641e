import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const dragonAndTigerPagodas = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xf4d058, trim: 0xd04030, roof: 0xe88838, material: 'wood'},
  volumes: {
    pagodas: [{x: 7.4, repeat: 'x', size: 7.4, sides: 8, height: 2.4, tiers: 7, shrink: 0.93, facade: 'belfry', roof: {type: 'curvedHip', height: 1.1}, finial: 'rings'}],
    dragonHead: [
      {x: -7.4, z: 14, yaw: -90, outline: listPoints([-2, 0], [3.6, 0], [3.6, 0.8], [0.4, 2], [4, 3.8], [3.6, 5], [1, 5.4], [-3, 8], [-2, 5]), depth: 4.8, color: 0x48a878},
    ],
    tiger: [{x: 7.4, z: 9, statue: 'bear', gait: 'lying', height: 7, color: 0xf0a830}],
    dragon: [
      {
        x: -7.4,
        z: 5,
        path: [
          [-4, 1.4, 0],
          [-2, 4, 2],
          [2, 2, 4],
          [0, 2.4, 7],
          [0, 3, 9],
        ],
        isSmooth: true,
        thickness: [1, 2.2, 2.8, 3.4, 4.6],
        color: 0x48a878,
      },
    ],
  },
});

export const tuntexSkyTower = createBuilding({
  palette: {wall: 0xb0bcc0, glass: 0x6890a0, material: 'metal'},
  volumes: {
    podium: [{size: [20, 9], height: 8, facade: 'grid'}],
    prongs: [{x: 6.6, repeat: 'x', size: [6.4, 8], height: 36, facade: 'curtainWall', roof: {type: 'pavilion', height: 2.4}}],
    centerTower: [
      {y: 19, size: [7.6, 8.4], height: 33, facade: 'curtainWall'},
      {size: 6, height: 2.4, facade: 'ribbons', roof: {type: 'concave', height: 3.4}, finial: 'mast'},
    ],
  },
});

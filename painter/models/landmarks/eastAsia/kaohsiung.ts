import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Surface} from '@veduta/painter/models/kit';
import {addDragon} from '@veduta/painter/models/parts';

const DRAGON_SPINE = listPoints([-9, 4, -3], [-7, 1.4, -1], [-4.6, 4, 0], [-2.4, 1.4, 0], [0, 3.4, 0]);
const DRAGON_SCALES: Surface = {color: 0x48a878, material: 'gloss'};

export const dragonAndTigerPagodas = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xf4d058, trim: 0xd04030, roof: 0xe88838, material: 'wood'},
  volumes: {
    pagodas: [{x: 7.4, repeat: 'x', size: 7.4, sides: 8, height: 2.4, tiers: 7, shrink: 0.93, facade: 'belfry', roof: {type: 'curvedHip', height: 1.1}, finial: 'rings'}],
    tiger: [{x: 7.4, z: 9, yaw: -30, statue: 'lion', gait: 'lying', height: 6.6, color: 0xf0a830}],
    dragon: [{x: -6, z: 10, yaw: -40, build: (builder, {trim}) => addDragon(builder, DRAGON_SCALES, {path: DRAGON_SPINE, radius: 1.3, crest: trim})}],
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

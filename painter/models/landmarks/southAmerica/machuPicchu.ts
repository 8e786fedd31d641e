import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {addPeak, GROUND_COVERS, type GroundCover, scalePolygon} from '@veduta/painter/models/kit';

const HUAYNA_PICCHU = listPoints([0, 35], [2, 33.6], [4.6, 27], [8, 18], [11.6, 8], [15, 0]);
const PEAK_COVER: GroundCover = {...GROUND_COVERS.forest, rock: 0x8c9090, cliffAngle: 72};
const TERRACE_PLAN = listPoints([-20, 0], [-17, 8], [-9, 12], [1, 13], [11, 11], [18, 6], [19, -3], [10, -10], [-12, -10]);

export const citadel = createBuilding({
  isSacred: true,
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xd0c8b4, roof: 0xd0a858, arch: 'flat', material: 'concrete'},
  volumes: {
    huaynaPicchu: [{x: 6, z: -7, build: builder => addPeak(builder, {profile: HUAYNA_PICCHU, depth: 19, lean: 2, roughness: 1.8, cover: PEAK_COVER})}],
    huchuyPicchu: [{x: -12, z: -7, build: builder => addPeak(builder, {profile: scalePolygon(HUAYNA_PICCHU, 0.6), roughness: 1.8, cover: PEAK_COVER})}],
    terraces: [{z: 3, plan: TERRACE_PLAN, height: 1.2, tiers: 6, shrink: 0.9, facade: 'rampart', roof: {type: 'pyramid', height: 0.5, color: 'lawn'}}],
    plaza: [{y: 10, z: 3, size: [19, 11], plan: 'round', height: 0.3, color: 'lawn', hasCornice: false}],
    thatchedHouses: [
      {
        x: -7.4,
        y: 10,
        z: 2,
        row: {count: 4, step: [4.8, 0, 0.4]},
        size: [3.4, 3],
        height: 2.6,
        facade: 'belfry',
        pattern: 'ashlar',
        roof: {type: 'gable', height: 2.6, ridge: 'z'},
      },
    ],
    rooflessHouses: [
      {x: -9, y: 6.8, z: 10, row: {count: 3, step: [4.2, 0, 0.3]}, size: [3.4, 2.6], height: 2.8, facade: 'belfry', pattern: 'ashlar'},
      {z: 1, outline: listPoints([1.7, 0], [0, 2]), depth: 0.5},
    ],
    sunTemple: [{x: 8, y: 6.8, z: 9, size: 4, sides: 10, thickness: 0.6, height: 4.2, facade: 'slits', pattern: 'ashlar'}],
    stairway: [{x: 3.4, z: 12, yaw: 90, outline: listPoints([-4.6, 0], [3, 0], [3, 10.2], [2, 10.2]), depth: 1.8, facade: 'steps'}],
    guardhouse: [{x: -15, y: 3.4, z: 6, size: [3.6, 3], height: 3, facade: 'belfry', pattern: 'ashlar', roof: {type: 'gable', height: 2.6}}],
  },
});

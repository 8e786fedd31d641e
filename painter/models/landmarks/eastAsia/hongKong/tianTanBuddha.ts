import {type Builder, createCircle, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addDome, addFigure, addPalaceTerraces, addSeatedBuddha, MARBLE} from '@veduta/painter/models/parts';

const STATUE_BRONZE: Surface = {color: 0x8c9888, material: 'roof'};
const DARK_BRONZE = shadeSurface(STATUE_BRONZE, 0.66);

const ALTAR_TIER_HEIGHT = 2.2;
const LOTUS_HEIGHT = 3.2;

function addLotusThrone(builder: Builder): void {
  builder.addCylinder(DARK_BRONZE, {radius: 5, topRadius: 6.6, height: LOTUS_HEIGHT});
  for (const {radius, pitch, yaw} of [
    {radius: 5.3, pitch: 26, yaw: 0},
    {radius: 5.6, pitch: 52, yaw: 11},
  ]) {
    builder.repeatAround({count: 16, radius, yaw}, () =>
      addDome(builder, STATUE_BRONZE, {radius: 1.25, height: 4.9 - pitch * 0.04, shape: 'bulbous', sides: 6, pitch, scale: [1, 1, 0.4], y: 0.2}),
    );
  }
}

export const tianTanBuddha: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xffe0a0,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    const altarHeight = ALTAR_TIER_HEIGHT * 3;
    addPalaceTerraces(builder, MARBLE, {plan: createCircle(8.2, 20), count: 3, height: ALTAR_TIER_HEIGHT, treadDepth: 1.8, stairWidth: 4});
    builder.repeatAround({count: 6, radius: 10.8, sweep: 250, y: ALTAR_TIER_HEIGHT}, () => {
      builder.addFeature(() => addFigure(builder, STATUE_BRONZE, {height: 4, stance: 'seated', isRobed: true, leftArm: 'bent', rightArm: 'bent', yaw: 90}));
      builder.addLight({radius: 15, intensity: 1.4, y: 9});
    });
    builder.addAtPose({y: altarHeight}, () => addLotusThrone(builder));
    addSeatedBuddha(builder, STATUE_BRONZE, {height: 18.4, gesture: 'blessing', y: altarHeight + LOTUS_HEIGHT, z: -0.6});
  },
};

import {
  type Builder,
  createCircle,
  createRectangle,
  interpolate,
  type Landmark,
  liftPlan,
  listPoints,
  type Point2,
  rotatePlan,
  sampleRange,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addBand, addFigure, addFlagpole, addPodium, addUplights, addWindowGrid, CUBAN_FLAG, LAWN, LIT_GLASS, MARBLE, STEEL} from '@veduta/painter/models/parts';

const GREY_MARBLE: Surface = {color: 0xd4d2cc, material: 'stone'};

const PODIUM_HEIGHT = 3;
const TIER_COUNT = 7;
const TIER_HEIGHT = 6;
const TIP_RADII = {bottom: 7, top: 3.4};
const TOWER_Z = -2.5;

/** A five-pointed star with blunt tips and a recess towards the front. */
function createTowerPlan(radius: number): Point2[] {
  const arm = scalePolygon(listPoints([-0.11, 1], [0.11, 1], [0.3, 0.42]), radius);
  return sampleRange(5, (_fraction, index) => rotatePlan(arm, 36 + index * 72)).flat();
}

function addTier(builder: Builder, radius: number): void {
  const plan = createTowerPlan(radius);
  builder.addSkin(GREY_MARBLE, {sections: [liftPlan(plan, 0), liftPlan(createTowerPlan(radius - 0.15), TIER_HEIGHT)], creaseAngle: 0});
  for (const y of [1.5, 3.5, 5.5]) addBand(builder, shadeSurface(GREY_MARBLE, 0.8), {plan, height: 0.18, projection: 0.02, y});
  builder.repeatAround({count: 5, radius, yaw: 36}, () =>
    addWindowGrid(builder, {width: radius * 0.2, height: TIER_HEIGHT, spacing: radius * 0.2, storeyHeight: 1, fill: [0.7, 0.6]}),
  );
}

function addTower(builder: Builder): void {
  const radii = sampleRange(TIER_COUNT, fraction => interpolate(TIP_RADII.bottom, TIP_RADII.top, fraction));
  radii.forEach((radius, tier) => builder.addAtPose({y: tier * TIER_HEIGHT}, () => addTier(builder, radius)));
  builder.addAtPose({y: TIER_COUNT * TIER_HEIGHT}, () => {
    builder.addPrism(LIT_GLASS, {plan: createTowerPlan(2.8), height: 1.6});
    builder.addPrism(GREY_MARBLE, {plan: createTowerPlan(3.1), height: 0.9, y: 1.6});
    builder.addPrism(GREY_MARBLE, {plan: createTowerPlan(2), height: 1.4, y: 2.5});
    builder.addCylinder(STEEL, {radius: 0.14, height: 3.4, y: 3.9});
    builder.addBeacon({y: 7.3});
  });
}

export const joseMartiMemorial: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xf0f0ff,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addLoft(LAWN, {plan: createRectangle(22, 21, 5), rings: listPoints([0, 0], [1, 1])});
    addPodium(builder, GREY_MARBLE, {plan: createCircle(7.4, 10), height: PODIUM_HEIGHT, stepCount: 3, z: TOWER_Z});
    builder.addAtPose({y: PODIUM_HEIGHT, z: TOWER_Z, yaw: 20}, () => addTower(builder));
    addPodium(builder, GREY_MARBLE, {plan: createRectangle(10, 4.4), height: PODIUM_HEIGHT - 0.2, treadDepth: 0.3, z: 6.6});
    builder.addBox(MARBLE, {width: 3, height: 3, depth: 2.4, x: -1, y: 2.8, z: 5.6});
    addFigure(builder, MARBLE, {height: 11, stance: 'seated', isRobed: true, leftArm: 'resting', rightArm: 'bent', x: -1, y: 2.8, z: 5.6});
    builder.mirrorX(() => addTree(builder, {species: 'coconutPalm', radius: 2.2, x: 9.4, z: 2}));
    addFlagpole(builder, {height: 14, pattern: CUBAN_FLAG, x: -8.5, z: 7});
    addUplights(builder, {plan: createRectangle(12, 12), y: PODIUM_HEIGHT});
  },
};

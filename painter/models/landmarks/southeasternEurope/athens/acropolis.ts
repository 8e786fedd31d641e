import {
  type Builder,
  createRectangle,
  type Facade,
  insetPolygon,
  interpolate,
  type Landmark,
  listPoints,
  type Point2,
  type Point3,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBlock,
  addDoricColumn,
  addDoricFrieze,
  addFlagpole,
  addPediment,
  addPodium,
  addStatuetteRow,
  addUplights,
  GREEK_FLAG,
  MARBLE,
} from '@veduta/painter/models/parts';

const PENTELIC_MARBLE: Surface = {color: 0xfaeac6, material: 'stone'};
const CITADEL_WALL: Surface = {color: 0xc8a678, material: 'stone', floodlight: 0xb87838};
const CLIFF: Surface = {color: 0xb8a690, material: 'rock', floodlight: 0x906030};
const BEDROCK: Surface = {color: 0xb8a890, material: 'paving', floodlight: 0x806040};

const CITADEL_PLAN = listPoints([-17, 5], [-12, 13], [-5, 17], [10, 17], [15, 10], [16.5, -2], [12, -16], [-4, -17], [-15, -9]);
const CITADEL_WALL_HEIGHT = 5;
const HILL_HEIGHT = 11.5;
/** `[y, scale of the citadel's plan]` of the cliff, from the ground up to the foot of the wall. */
const CLIFF_RINGS = listPoints([-HILL_HEIGHT - 1, 1.2], [-8.5, 1.15], [-6, 1.12], [-3.8, 1.08], [-2.6, 0.96]);
/** Between the centres of the corner columns: 8 across and 17 along. */
const TEMPLE = {width: 14.7, length: 26.4, frontBayCount: 7, sideBayCount: 16, x: 2.6};
const STEPS_HEIGHT = 1.3;
const COLUMN = {radius: 0.62, height: 9.4};
const ENTABLATURE = {height: 2.3, depth: 1.3};
/** The front pediment has lost its middle, and only its two corners stand. */
const PEDIMENT_FRAGMENTS = [listPoints([-8.3, 0], [-0.9, 2.6], [-0.6, 1.7], [0.3, 1.5], [0.6, 0]), listPoints([2.4, 0], [2.8, 1], [3.4, 1.7], [8.3, 0])];

function addColonnadeSide(builder: Builder, {index, width}: Facade): void {
  const {height, depth} = ENTABLATURE;
  const isGableEnd = index % 2 === 0;
  const length = isGableEnd ? width + depth : width - depth;
  builder.repeatAlong({length: width, count: isGableEnd ? TEMPLE.frontBayCount : TEMPLE.sideBayCount}, bay =>
    addDoricColumn(builder, shadeSurface(PENTELIC_MARBLE, builder.random.nextBetween(0.95, 1.03)), {...COLUMN, x: -bay.width / 2}),
  );
  builder.addAtPose({y: COLUMN.height}, () => {
    builder.addBox(PENTELIC_MARBLE, {width: length, height: height - 0.3, depth});
    addDoricFrieze(builder, PENTELIC_MARBLE, {length: width + depth, height: 0.95, y: 1.05, z: depth / 2});
    if (isGableEnd) builder.addBox(PENTELIC_MARBLE, {width: length + 0.7, height: 0.3, depth: depth + 0.7, y: height - 0.3});
  });
}

/** The roofless inner chamber, whose walls break down towards the front. */
function addCella(builder: Builder): void {
  const wall = listPoints([-9, 0], [-9, 8], [-3, 8], [-3, 6.4], [-1, 6.4], [-1, 4], [2, 4], [2, 2.4], [6, 2.4], [6, 4.6], [8, 4.6], [8, 0]);
  const stone = shadeSurface(PENTELIC_MARBLE, 0.88);
  builder.mirrorX(() => builder.addExtrusion(stone, {outline: wall, depth: 0.8, x: 4.5, yaw: -90}));
  addArcade(builder, stone, {length: 8.2, height: 8, depth: 0.8, count: 1, shape: 'flat', fill: [0.3, 0.72], z: -8.6});
  builder.repeatAlong({length: 10.2, count: 6, z: 10.4}, ({index}) => builder.addCylinder(stone, {radius: 0.5, height: index % 3 === 0 ? 7.4 : 4.4}));
}

function addParthenon(builder: Builder): void {
  const plan = createRectangle(TEMPLE.width, TEMPLE.length);
  addPodium(builder, PENTELIC_MARBLE, {plan: insetPolygon(plan, -0.8), height: STEPS_HEIGHT, stepCount: 3, treadDepth: 0.4});
  builder.addAtPose({y: STEPS_HEIGHT}, () => {
    builder.forEachEdge(plan, side => addColonnadeSide(builder, side));
    addCella(builder);
    builder.addLight({radius: 16, color: 0xffa850, intensity: 2.6, y: 4, z: 4});
  });
  builder.addAtPose({y: STEPS_HEIGHT + COLUMN.height + ENTABLATURE.height}, () => {
    addPediment(builder, PENTELIC_MARBLE, {width: TEMPLE.width + 1.8, depth: 1, height: 2.9, z: -TEMPLE.length / 2});
    for (const outline of PEDIMENT_FRAGMENTS) builder.addExtrusion(PENTELIC_MARBLE, {outline, depth: 1.3, z: TEMPLE.length / 2});
  });
  addUplights(builder, {plan});
}

/** The small Ionic temple, with its porch of maidens. */
function addErechtheion(builder: Builder): void {
  addBlock(builder, PENTELIC_MARBLE, {plan: createRectangle(5.6, 4), height: 5, cornice: PENTELIC_MARBLE});
  builder.addBox(PENTELIC_MARBLE, {width: 4, height: 1.4, depth: 2.2, z: 3.1});
  addStatuetteRow(builder, MARBLE, {length: 3.2, count: 4, height: 2.5, y: 1.4, z: 3.8});
  builder.addBox(PENTELIC_MARBLE, {width: 4.1, height: 0.5, depth: 2.2, y: 3.8, z: 3.1});
}

/** The limestone cliff, and the buttressed wall that rises from it. */
function addCitadel(builder: Builder): void {
  const {random} = builder;
  const contour = CITADEL_PLAN.flatMap(([x, z], index) => {
    const [nextX, nextZ] = CITADEL_PLAN[(index + 1) % CITADEL_PLAN.length];
    return [0, 0.25, 0.5, 0.75].map((fraction): Point2 => [interpolate(x, nextX, fraction), interpolate(z, nextZ, fraction)]);
  });
  const pickOffset = (): number => random.nextBetween(-0.9, 0.9);
  const sections = CLIFF_RINGS.map(([y, scale]) => scalePolygon(contour, scale).map(([x, z]): Point3 => [x + pickOffset(), y + pickOffset(), z + pickOffset()]));
  builder.addSkin(() => shadeSurface(CLIFF, random.nextBetween(0.88, 1.1)), {sections, creaseAngle: 0});
  builder.addLoft(CITADEL_WALL, {plan: CITADEL_PLAN, rings: listPoints([-CITADEL_WALL_HEIGHT, -0.4], [0.2, 0])});
  builder.addPrism(BEDROCK, {plan: insetPolygon(CITADEL_PLAN, 0.6), height: 0.35});
  builder.forEachFacade(CITADEL_PLAN, ({width}) =>
    builder.repeatAlong({length: width, spacing: 3.6}, () => builder.addBeam(CITADEL_WALL, {from: [0, -CITADEL_WALL_HEIGHT, 0.7], to: [0, -0.4, -0.1], thickness: 0.8})),
  );
}

export const acropolis: Landmark = {
  site: 'hilltop',
  hill: {height: HILL_HEIGHT, radius: 22.5, summitRadius: 13.5, cover: 'dry'},
  floodlight: 0xe0bc80,
  maxHiddenFraction: 0.3,
  yaws: [0],
  build(builder) {
    addCitadel(builder);
    builder.addAtPose({x: TEMPLE.x, y: 0.3}, () => addParthenon(builder));
    builder.addAtPose({x: -12, y: 0.3, z: 5.5}, () => addErechtheion(builder));
    addFlagpole(builder, {height: 12, flagWidth: 4, pattern: GREEK_FLAG, x: -12, z: -7});
  },
};

import {
  type Builder,
  clamp,
  type Color,
  createStar,
  GOLDEN_ANGLE_DEGREES,
  interpolate,
  interpolatePoints,
  interpolateTable,
  liftPlan,
  listPoints,
  type Point2,
  type Point3,
  type Range,
  scaleColor,
  scalePolygon,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBoughs, addCrown, addFoliageMass, addTrunk, BARK, createFoliage, createLobes} from '@veduta/painter/models/nature/foliage';

const CONIFER_GREENS = [0x2c6b58, 0x36785a, 0x3f7c50];
const CONIFER_TIER_COUNT = 5;

function addConiferTiers(builder: Builder, color: Color): void {
  for (let tier = 0; tier < CONIFER_TIER_COUNT; tier++) {
    const radius = 0.86 - tier * 0.145;
    const skirt = createStar(radius, radius * 0.78, 7);
    // The shoulder is flatter than the hem, so that snow settles on it and leaves the hem green.
    const sections = [liftPlan(skirt, 0), liftPlan(scalePolygon(skirt, 0.86), 0.27), liftPlan(scalePolygon(skirt, 0.02), 0.88)];
    builder.addSkin(createFoliage(scaleColor(color, 0.92 + tier * 0.07)), {sections, creaseAngle: 0, y: 0.42 + tier * 0.47, yaw: tier * 26});
  }
}

/** A drooping spray along +z: a flat back that holds snow, over a hanging fringe that stays green. */
const BOUGH = {
  positions: listPoints(
    [0, 0.3, 0],
    [-0.26, -0.06, 0.62],
    [0, -0.12, 1],
    [0.26, -0.06, 0.62],
    [0, 0.1, 0.6],
    [-0.26, -0.06, 0.62],
    [0, -0.12, 1],
    [0.26, -0.06, 0.62],
    [0, -0.42, 0.62],
  ),
  normals: listPoints([0, 0.3, 1], [-0.7, 0.5, 0.7], [0, 0.5, 1], [0.7, 0.5, 0.7], [0, 1, 0.5], [-1, 0, 0.6], [0, 0, 1], [1, 0, 0.6], [0, -0.3, 1]),
  indices: [4, 0, 1, 4, 1, 2, 4, 2, 3, 4, 3, 0, 5, 8, 6, 6, 8, 7],
};
const BOUGH_BRIGHTNESSES = [0.7, 1, 1.3, 1, 1.05, 0.95, 1.15, 0.95, 0.7];
/** Per view unit of the tree's radius. */
const BOUGH_DENSITY = 34;
const BOUGH_COUNTS: Range = [50, 420];

/** Boughs in a spiral around a dark cone. The nearer the tree, the more and smaller they are. */
function addConiferBoughs(builder: Builder, color: Color): void {
  const {random} = builder;
  const count = Math.round(clamp(BOUGH_DENSITY * builder.viewScale, ...BOUGH_COUNTS));
  const maxLength = 5.6 / Math.sqrt(count);
  builder.addCylinder(createFoliage(scaleColor(color, 0.62)), {radius: 0.62, topRadius: 0, height: 2.75, sides: 7, y: 0.45});
  for (let index = 0; index < count; index++) {
    // The square root spreads the boughs evenly over the cone's surface.
    const descent = Math.sqrt((index + 0.3) / count);
    const reach = (0.08 + 0.82 * descent) * random.nextBetween(0.86, 1.1);
    const length = Math.min(reach, maxLength);
    const brightness = random.nextBetween(0.92, 1.15);
    const colors = BOUGH_BRIGHTNESSES.map(factor => scaleColor(color, factor * brightness));
    builder.addAtPose({y: interpolate(3.1, 0.58, descent), yaw: index * GOLDEN_ANGLE_DEGREES}, () =>
      builder.addTriangles(createFoliage(color), {...BOUGH, colors, z: reach - length, scale: length}),
    );
  }
}

export function addConifer(builder: Builder): void {
  const color = builder.random.pickItem(CONIFER_GREENS);
  addTrunk(builder, BARK, 0.7);
  builder.addByDetail('trim', {detailed: () => addConiferBoughs(builder, color), simple: () => addConiferTiers(builder, color)});
}

const CYPRESS_PROFILE = smoothCurve(listPoints([0.16, 0.2], [0.38, 0.9], [0.33, 1.9], [0.17, 2.9], [0, 3.5]), 2);

export function addCypress(builder: Builder): void {
  const {random} = builder;
  const color = random.pickItem([0x386848, 0x427450]);
  const radiusByHeight = CYPRESS_PROFILE.map(([radius, y]): Point2 => [y, radius]);
  const tuftCount = 8;
  addTrunk(builder, BARK, 0.4, 0.07);
  const addCore = (girth: number): void => builder.addLathe(createFoliage(scaleColor(color, girth)), {profile: CYPRESS_PROFILE, scale: [girth, 1, girth]});
  builder.addByDetail('trim', {detailed: () => addCore(0.74), simple: () => addCore(1)});
  builder.addTrim(() => {
    for (let tuft = 0; tuft < tuftCount; tuft++) {
      const y = interpolate(0.6, 3.25, tuft / tuftCount);
      builder.addLeaves(createFoliage(scaleColor(color, 1.1)), {radius: interpolateTable(radiusByHeight, y) * 1.05, y, scale: [1, 1.7, 1]});
    }
  });
}

export function addOlive(builder: Builder): void {
  const bark: Surface = {color: 0x80705c, material: 'wood'};
  builder.addTube(bark, {path: listPoints([0, 0, 0], [0.09, 0.25, 0.03], [0, 0.55, 0]), radii: [0.2, 0.12, 0.13]});
  addBoughs(builder, bark, {count: 3, forkHeight: 0.45, tipHeight: 1.15, reach: 0.55});
  addCrown(builder, {
    lobes: createLobes(builder.random, 5, 0.44),
    color: builder.random.pickItem([0x8ca070, 0x7c9668]),
    highlight: 0xd0dcc0,
    y: 1.25,
    scale: [0.92, 0.72, 0.92],
  });
}

export function addStonePine(builder: Builder): void {
  const bark: Surface = {color: 0x94644a, material: 'wood'};
  addTrunk(builder, bark, 1.7, 0.08);
  addBoughs(builder, bark, {count: 4, forkHeight: 1.5, tipHeight: 2.35, reach: 0.7});
  addCrown(builder, {lobes: createLobes(builder.random, 6, 0.46), color: builder.random.pickItem([0x467c48, 0x54884a]), y: 2.5, scale: [1.2, 0.5, 1.2]});
}

export function addAcacia(builder: Builder): void {
  const color = builder.random.pickItem([0x8ca048, 0x7c9844]);
  addTrunk(builder, BARK, 0.8, 0.075);
  addBoughs(builder, BARK, {count: 4, forkHeight: 0.7, tipHeight: 1.75, reach: 0.85});
  addCrown(builder, {lobes: createLobes(builder.random, 6, 0.42), color, y: 1.85, scale: [1.35, 0.28, 1.35]});
}

const TROPICAL_GREENS = [0x3c8c48, 0x2f7c4c, 0x58a044];
const FLAME_TREE_RED: Color = 0xe8542c;

/** A rain tree with buttress roots, and now and then a flame tree in flower. */
export function addTropicalTree(builder: Builder): void {
  const {random} = builder;
  const color = random.nextBoolean(0.12) ? FLAME_TREE_RED : random.pickItem(TROPICAL_GREENS);
  addTrunk(builder, BARK, 1.5, 0.12);
  builder.addFeature(() => builder.repeatAround({count: 4}, () => builder.addExtrusion(BARK, {outline: listPoints([0, 0], [0.36, 0], [0.16, 0.16], [0, 0.7]), depth: 0.06})));
  addBoughs(builder, BARK, {count: 4, forkHeight: 0.8, tipHeight: 1.7, reach: 0.7});
  addCrown(builder, {lobes: createLobes(random, 6, 0.48), color, y: 1.9, scale: [1.18, 0.76, 1.18]});
}

export function addScrub(builder: Builder): void {
  addCrown(builder, {lobes: createLobes(builder.random, 3), color: builder.random.pickItem([0x8c9c5c, 0x74905a, 0xa4a468]), y: 0.28, scale: [0.6, 0.45, 0.6]});
}

export function addCactus(builder: Builder): void {
  const {random} = builder;
  const skin = createFoliage(random.pickItem([0x5c9460, 0x6c9c64]));
  function addStem(path: Point3[], radius: number): void {
    const [x, y, z] = path[path.length - 1];
    builder.addTube(skin, {path, radius});
    builder.addSphere(skin, {radius, x, y, z});
  }
  addStem(listPoints([0, 0, 0], [0, 1.85, 0]), 0.17);
  builder.repeatAround({count: random.nextInteger(2, 3)}, () => {
    const y = random.nextBetween(0.55, 1);
    addStem(listPoints([0, y, 0], [0, y, 0.32], [0, y + 0.15, 0.46], [0, y + 0.62, 0.47]), 0.115);
  });
}

export function addBamboo(builder: Builder): void {
  const {random} = builder;
  builder.repeatAround({count: 8}, () => {
    const height = random.nextBetween(2, 3);
    const foot = random.nextBetween(0.08, 0.32);
    const culm = listPoints([0, 0, foot], [0, height * 0.55, foot + 0.07], [0, height, foot + 0.36]);
    builder.addTube(createFoliage(0xa4bc5c), {path: culm, radii: [0.04, 0.02]});
    for (let spray = 0; spray < 4; spray++) {
      const [, y, z] = interpolatePoints(culm[1], culm[2], spray / 3);
      const color = scaleColor(0x74ac4c, random.nextBetween(0.9, 1.2));
      addFoliageMass(builder, color, {radius: 0.3, normalBias: [0, 0.5, 0.5], y, z, yaw: spray * GOLDEN_ANGLE_DEGREES, pitch: 30, scale: [0.6, 0.4, 1.1]});
    }
  });
}

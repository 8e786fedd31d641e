import {createGardenCentrepiece, type Finishes, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {
  type Builder,
  createRectangle,
  type FlagPattern,
  insetPolygon,
  liftPlan,
  listPoints,
  type Pose,
  rotatePlan,
  sampleRange,
  scaleColor,
  scalePolygon,
  shadeSurface,
} from '@veduta/painter/models/kit';
import {addBlock, addCornice, addDome, addFinial, addFlagpole, addPeristyle, addPodium, addStairs, addUplights, GOLD, LIT_GLASS} from '@veduta/painter/models/parts';

const TEMPLE_PALETTE: Palette = {
  wall: listSurfaces('stone', 0xf0c080, 0xfaf0dc, 0xe89c78),
  roof: listSurfaces('stone', 0xf0b060, 0xfaf0dc, 0xe88858),
  trim: listSurfaces('stone', 0xf8e4c0),
  accent: listSurfaces('plaster', 0xd85038, 0xf09028),
};
const SAFFRON_FLAG: FlagPattern = [[0xf88820]];
const PLINTH_HEIGHT = 1.8;
const WALL_HEIGHT = 5;
const COURSE_COUNT = 10;
/** A square of half-width 1 with a projection on each side. */
const SPIRE_PLAN = [0, 90, 180, 270].flatMap(yaw => rotatePlan(listPoints([-0.45, 0.86], [-0.45, 1.04], [0.45, 1.04], [0.45, 0.86], [0.86, 0.86]), yaw));

/** A curving tower of stone courses, under a ribbed disc and a golden pot. */
function addShikhara(builder: Builder, {roof, accent}: Finishes, options: Pose & {radius: number; height: number}): void {
  const {radius, height} = options;
  const sections = sampleRange(COURSE_COUNT + 1, fraction => {
    const plan = scalePolygon(SPIRE_PLAN, radius * (1 - 0.68 * fraction ** 2.1));
    return [liftPlan(plan, height * fraction), liftPlan(plan, height * (fraction + 0.02))];
  }).flat();
  builder.addAtPose(options, () => {
    builder.addSkin(row => (row % 2 === 0 ? shadeSurface(roof, 0.8) : roof), {sections, creaseAngle: 20});
    builder.addSphere(accent, {radius: radius * 0.44, scale: [1, 0.42, 1], y: height * 1.02 + radius * 0.12});
    addFinial(builder, GOLD, {height: radius * 0.7, y: height * 1.02 + radius * 0.24});
  });
}

function addMandapa(builder: Builder, finishes: Finishes, width: number): void {
  const {wall, roof, accent} = finishes;
  const plan = createRectangle(width, width);
  builder.addPrism({...LIT_GLASS, color: scaleColor(wall.color, 0.5)}, {plan: insetPolygon(plan, 1), height: WALL_HEIGHT - 0.5});
  addPeristyle(builder, wall, {plan, height: WALL_HEIGHT - 0.4, spacing: 2});
  addCornice(builder, accent, {plan, height: 0.3, projection: 0.9, y: WALL_HEIGHT - 0.5});
  addPodium(builder, roof, {plan: createRectangle(1.6, 1.6), height: width * 0.5, stepCount: 6, treadDepth: (width - 1.2) / 10, y: WALL_HEIGHT - 0.2});
  addDome(builder, accent, {radius: 0.85, finial: 'spike', y: WALL_HEIGHT - 0.2 + width * 0.5});
}

function addSideShrine(builder: Builder, finishes: Finishes): void {
  const height = 3.4;
  addBlock(builder, finishes.wall, {plan: createRectangle(3.6, 3.6), height, cornice: finishes.accent, windows: {shape: 'ogee', spacing: 3, storeyHeight: 3, glass: LIT_GLASS}});
  addShikhara(builder, finishes, {radius: 1.8, height: 5.6, y: height});
}

function buildShikharaTemple(builder: Builder, finishes: Finishes): void {
  const {random} = builder;
  const radius = random.nextBetween(3.8, 4.6);
  const height = random.nextBetween(13, 19);
  const hasSideShrines = random.nextBoolean();
  const plan = createRectangle(hasSideShrines ? 21 : 13, 19);
  addPodium(builder, finishes.trim, {plan, height: PLINTH_HEIGHT, stepCount: 2});
  addStairs(builder, finishes.accent, {width: 4, height: PLINTH_HEIGHT, depth: 2.4, z: 9.5});
  builder.addAtPose({y: PLINTH_HEIGHT, z: 4.2}, () => addMandapa(builder, finishes, random.nextBetween(7, 9)));
  builder.addAtPose({y: PLINTH_HEIGHT, z: -4}, () => {
    addBlock(builder, finishes.wall, {
      plan: scalePolygon(SPIRE_PLAN, radius * 1.12),
      height: WALL_HEIGHT,
      cornice: finishes.accent,
      windows: {shape: 'ogee', spacing: 3, storeyHeight: 4},
    });
    addShikhara(builder, finishes, {radius, height, y: WALL_HEIGHT});
    builder.repeatAround({count: 4, radius: radius * 0.88, yaw: random.pickItem([0, 45]), y: WALL_HEIGHT}, () =>
      addShikhara(builder, finishes, {radius: radius * 0.52, height: height * 0.48}),
    );
    addFlagpole(builder, {height: 6, pattern: SAFFRON_FLAG, x: 1, y: WALL_HEIGHT + height - 1});
  });
  if (hasSideShrines) builder.mirrorX(() => builder.addAtPose({x: 7.8, y: PLINTH_HEIGHT, z: 5}, () => addSideShrine(builder, finishes)));
  addUplights(builder, {plan});
}

/** A North Indian temple: a pillared hall before a sanctum under a cluster of curving spires. */
export const shikharaTemple = createGardenCentrepiece(TEMPLE_PALETTE, buildShikharaTemple, 'hindu');

import {
  type Builder,
  createRectangle,
  createStar,
  insetPolygon,
  interpolatePoints,
  type Landmark,
  liftOutline,
  liftPlan,
  listPoints,
  mirrorPolygon,
  movePolygon,
  type Polygon,
  sampleRange,
  scalePolygon,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBlock,
  addCurvedRoof,
  addFinial,
  addGabledCurvedRoof,
  addUplights,
  addWindowGrid,
  GOLD,
  LIT_GLASS,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const COPPER_TILE: Surface = {color: 0x62bca4, material: 'roof'};
const RAMPART: Surface = {color: 0xb8ac98, material: 'stone'};
const BLACK_LACQUER: Surface = {color: 0x282c34, material: 'gloss'};
const WINDOWS: WindowGridStyle = {spacing: 1.5, storeyHeight: 4, fill: [0.5, 0.3]};

const BASE = {width: 19, depth: 17, height: 8.5, courseCount: 8, blockCount: 11};
/** From the bottom up. Each roof carries `gableCount` gables on its front and back, and `sideGableCount` on its sides. */
const TIERS = [
  {width: 17, depth: 15, y: 0, height: 4.6, gableCount: 2, sideGableCount: 2},
  {width: 15, depth: 13, y: 5.6, height: 4, gableCount: 1, sideGableCount: 0},
  {width: 12.4, depth: 10.6, y: 10.6, height: 4, gableCount: 0, sideGableCount: 1},
  {width: 9.8, depth: 8.4, y: 15.6, height: 3.8, gableCount: 1, sideGableCount: 0},
];
const LOOKOUT = {width: 7.6, depth: 6.6, height: 6.4, y: 20.6};
const TIGER_OUTLINE = listPoints([0, 0.9], [0.4, 0.6], [0.2, 0], [0.6, 0], [0.9, 0.5], [1.5, 0.5], [1.7, 0], [2.1, 0], [2, 0.9], [2.4, 1.6], [1.8, 1.15], [0.8, 1.15], [0.3, 1.45]);

/** A white gable under copper verges, with gilded fittings. Its face is at z = 0. */
function addGable(builder: Builder, width: number): void {
  const height = width * 0.44;
  const outline = mirrorPolygon(listPoints([width / 2, 0], [width * 0.22, height * 0.48], [0, height]));
  builder.addExtrusion(WHITE_PAINT, {outline, depth: 3.6, z: -1.8});
  builder.addExtrusion(COPPER_TILE, {outline: [...outline, ...movePolygon(scalePolygon(outline, 1.1, 1), 0, 0.5).reverse()], depth: 4, z: -1.6});
  builder.addFeature(() => {
    builder.addWire(GOLD, {path: liftOutline(outline, 0.3), thickness: 0.2});
    builder.addShape(GOLD, {outline: createStar(width * 0.1, width * 0.055, 4), y: height * 0.62});
    addFinial(builder, GOLD, {height: 1.3, y: height + 0.4});
  });
  if (width > 7) addWindowGrid(builder, {width: width * 0.36, height: 1.4, spacing: 0.9, y: 0.3});
}

function addTier(builder: Builder, {width, depth, height, gableCount, sideGableCount}: (typeof TIERS)[number]): void {
  const plan = createRectangle(width, depth);
  addBlock(builder, WHITE_PAINT, {plan, height, windows: WINDOWS});
  addCurvedRoof(builder, COPPER_TILE, {width: width + 3, depth: depth + 3, height: 1.5, topWidth: width - 2.8, topDepth: depth - 2.6, fascia: WHITE_PAINT, y: height});
  builder.forEachEdge(plan, edge => {
    const count = edge.index % 2 === 0 ? gableCount : sideGableCount;
    builder.repeatAlong({length: edge.width, count, y: height + 0.25, z: 0.7}, bay => addGable(builder, bay.width * (count === 1 ? 0.8 : 0.6)));
  });
}

/** The black top storey, with golden tigers under its gallery and a golden shachi on each end of its ridge. */
function addLookout(builder: Builder): void {
  const plan = createRectangle(LOOKOUT.width, LOOKOUT.depth);
  const gallery = insetPolygon(plan, -0.5);
  const shachi = smoothCurve(listPoints([0, 0, 2.2], [0, 0.5, 3.1], [0, 1.5, 3.2], [0, 2.4, 2.5]), 2);
  builder.addPrism(BLACK_LACQUER, {plan, height: LOOKOUT.height});
  builder.forEachFacade(plan, ({width}) => {
    builder.addFeature(() => builder.mirrorX(() => builder.addShape(GOLD, {outline: TIGER_OUTLINE, x: 0.7, y: 1})));
    addWindowGrid(builder, {width, height: 2, spacing: 1.3, fill: [0.7, 0.8], glass: LIT_GLASS, frame: GOLD, y: 3.5});
  });
  builder.addPrism(BLACK_LACQUER, {plan: gallery, height: 0.25, y: 3});
  builder.addWire(GOLD, {path: liftPlan(gallery, 3.7), thickness: 0.16, isClosed: true});
  addGabledCurvedRoof(builder, COPPER_TILE, {width: 10, depth: 10.6, height: 4.4, gable: WHITE_PAINT, fascia: GOLD, y: LOOKOUT.height, yaw: 90});
  builder.mirrorZ(() => builder.addTube(GOLD, {path: shachi, radii: [0.5, 0.6, 0.3, 0.45], y: LOOKOUT.height + 4.6}));
}

/** Courses of great granite blocks, which curve outwards towards the ground. */
function addRampart(builder: Builder, plan: Polygon): void {
  const sections = sampleRange(BASE.courseCount + 1, fraction => {
    const corners = liftPlan(insetPolygon(plan, 0.6 - 4 * (1 - fraction) ** 1.7), fraction * BASE.height);
    return corners.flatMap((corner, index) => sampleRange(BASE.blockCount + 1, along => interpolatePoints(corner, corners[(index + 1) % corners.length], along)).slice(1));
  });
  builder.addSkin(() => shadeSurface(RAMPART, builder.random.nextBetween(0.8, 1.1)), {sections});
}

export const osakaCastle: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xf0f4ff,
  maxHiddenFraction: 0.12,
  build(builder) {
    const plan = createRectangle(BASE.width, BASE.depth);
    addRampart(builder, plan);
    builder.addAtPose({y: BASE.height}, () => {
      for (const tier of TIERS) builder.addAtPose({y: tier.y}, () => addTier(builder, tier));
      builder.addAtPose({y: LOOKOUT.y}, () => addLookout(builder));
      addUplights(builder, {plan, color: 0xf0f4ff});
    });
  },
};

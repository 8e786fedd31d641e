import {
  type Builder,
  type Color,
  createArch,
  createRectangle,
  interpolateTable,
  type Landmark,
  liftPlan,
  listPoints,
  type Polygon,
  scalePolygon,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBlock,
  addFinial,
  addPinnacle,
  addPodium,
  addThaiRoof,
  addWindow,
  createRedentedSquare,
  GOLD,
  LIT_GLASS,
  TERRACOTTA,
  THAI_GREEN_TILE,
} from '@veduta/painter/models/parts';

const WHITE_STUCCO: Surface = {color: 0xf6f0e2, material: 'stone'};
const PORCELAIN: Surface[] = [0x68a490, 0xcc8c6c, 0x8ca0a8, 0xd4b468].map(color => ({color, material: 'gloss'}));
const GOLDEN_LIGHT: Color = 0xffd038;

/** `[y, width]` of the central prang, from its terraces up the concave body to the niches. */
const BODY_WIDTHS = smoothCurve(listPoints([0, 21], [8, 15], [17, 9.8], [26, 6.8], [33, 5.6]));
const BODY_HEIGHT = 33;
const NICHE_HEIGHT = 5;
/** `[y, width]` of the rounded, cob-shaped crown. */
const CROWN_WIDTHS = listPoints([0, 5.2], [5, 5], [9, 4.2], [11.5, 2.8], [13, 0.8]);
const CROWN_HEIGHT = 13;
const TERRACE_HEIGHTS = [8, 16.4];
const SATELLITE_PLAN = createRectangle(22, 22);

/** Redented courses, each a recessed band of porcelain mosaic under a white ledge. */
function addCourses(builder: Builder, widths: Polygon, height: number, count: number): void {
  const courseHeight = height / count;
  for (let index = 0; index < count; index++) {
    const y = index * courseHeight;
    const plan = createRedentedSquare(interpolateTable(widths, y + courseHeight / 2));
    const recess = scalePolygon(plan, 0.95);
    const addTile = (): void => builder.addPanel(PORCELAIN[index % PORCELAIN.length], {width: 0.5, height: courseHeight * 0.42, y: y + courseHeight * 0.1});
    builder.addPrism(shadeSurface(WHITE_STUCCO, 0.9), {plan: recess, height: courseHeight * 0.65, y});
    builder.addPrism(WHITE_STUCCO, {plan, height: courseHeight * 0.35, y: y + courseHeight * 0.65});
    builder.addFeature(() => builder.forEachFacade(recess, ({width}) => builder.repeatAlong({length: width, spacing: 0.95}, addTile)));
  }
}

/** A gabled niche on each side, under a small spire. */
function addNiches(builder: Builder): void {
  builder.addPrism(WHITE_STUCCO, {plan: createRedentedSquare(4.8), height: NICHE_HEIGHT});
  builder.repeatAround({count: 4, radius: 2.6}, () => {
    builder.addExtrusion(WHITE_STUCCO, {outline: createArch({width: 2.4, height: 4.8, shape: 'ogee'}), depth: 1.4});
    addWindow(builder, {width: 1.3, height: 3.2, shape: 'ogee', glass: PORCELAIN[0], y: 0.4, z: 0.7});
    addPinnacle(builder, WHITE_STUCCO, {height: 4, radius: 0.6, y: 4.4, z: 0.2});
  });
}

function addPrang(builder: Builder, courseCount: number): void {
  addCourses(builder, BODY_WIDTHS, BODY_HEIGHT, courseCount);
  builder.addAtPose({y: BODY_HEIGHT}, () => addNiches(builder));
  builder.addAtPose({y: BODY_HEIGHT + NICHE_HEIGHT}, () => {
    addCourses(builder, CROWN_WIDTHS, CROWN_HEIGHT, courseCount / 2);
    addFinial(builder, GOLD, {height: 6, y: CROWN_HEIGHT});
  });
}

function addTerrace(builder: Builder, y: number): void {
  const plan = createRedentedSquare(interpolateTable(BODY_WIDTHS, y) + 2.6);
  builder.addPrism(WHITE_STUCCO, {plan, height: 0.9, y: y - 0.4});
  builder.addFeature(() => builder.addWire(PORCELAIN[1], {path: liftPlan(plan, y + 0.6), thickness: 0.26, isClosed: true}));
}

/** A steep flight up one side, behind a small pavilion. */
function addApproach(builder: Builder): void {
  builder.addExtrusion(PORCELAIN[1], {outline: listPoints([4, 0], [11.6, 0], [5.4, 17], [4, 17]), depth: 1.6, yaw: -90});
  builder.mirrorX(() => builder.addBeam(WHITE_STUCCO, {from: [1, 0, 11.6], to: [1, 17.2, 5.4], thickness: 0.5}));
  addBlock(builder, WHITE_STUCCO, {
    plan: createRectangle(3.2, 2.6),
    height: 3.2,
    windows: {spacing: 3, storeyHeight: 3, shape: 'ogee', fill: [0.5, 0.9], glass: LIT_GLASS},
    z: 12.2,
  });
  addThaiRoof(builder, TERRACOTTA, {width: 4.4, depth: 3.4, height: 2.8, tierCount: 1, border: THAI_GREEN_TILE, y: 3.2, z: 12.2});
  builder.addLight({radius: 22, color: GOLDEN_LIGHT, intensity: 1.6, x: 8, y: 16, z: 10});
  builder.addLight({radius: 20, color: GOLDEN_LIGHT, x: 5, y: 38, z: 7});
}

export const watArun: Landmark = {
  site: 'waterfront',
  isSacred: true,
  floodlight: GOLDEN_LIGHT,
  maxHiddenFraction: 0.1,
  build(builder) {
    addPodium(builder, WHITE_STUCCO, {plan: createRectangle(28.4, 28.4, 1), height: 1, treadDepth: 0.3});
    builder.addAtPose({y: 1}, () => {
      addPrang(builder, 16);
      for (const y of TERRACE_HEIGHTS) addTerrace(builder, y);
      builder.repeatAt(SATELLITE_PLAN, () => builder.addAtPose({scale: [0.32, 0.42, 0.32]}, () => addPrang(builder, 6)));
      builder.repeatAround({count: 4}, () => addApproach(builder));
    });
  },
};

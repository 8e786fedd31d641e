import {
  type Builder,
  createArch,
  createRoundedRectangle,
  interpolate,
  type Landmark,
  liftPlan,
  listPoints,
  type Point2,
  type Point3,
  sampleRange,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addGlassTower, addWindowGrid, LIMESTONE, LIT_GLASS, STEEL} from '@veduta/painter/models/parts';

const BLUE_GLASS: Surface = {color: 0x78a4c8, material: 'curtainWall'};
const CROWN_GLASS: Surface = {color: 0x98bcd8, material: 'curtainWall', emission: 0};
const ARCH_LIGHT: Surface = {color: 0xe0e4f0, material: 'metal', floodlight: 0xb060ff};

const TOWER = {width: 19, depth: 9.4, height: 68};
const OPENING = {bottom: 44, topWidth: 15};
/** The depth at the two narrow ends of the almond-shaped plan. */
const END_DEPTH = 1.4;

function getHalfDepth(x: number): number {
  return interpolate(TOWER.depth, END_DEPTH, ((2 * x) / TOWER.width) ** 2) / 2;
}

/** The part of the almond-shaped plan from `startX` to its right end. */
function createAlmondPlan(startX: number, pointCount: number): Point2[] {
  const front = sampleRange(pointCount, (fraction): Point2 => {
    const x = interpolate(startX, TOWER.width / 2, fraction);
    return [x, getHalfDepth(x)];
  });
  return [...front, ...scalePolygon(front, 1, -1).reverse()];
}

/** One side of the parabolic opening. */
function addProng(builder: Builder): void {
  const edge = sampleRange(13, (fraction): Point2 => [(fraction * OPENING.topWidth) / 2, interpolate(OPENING.bottom, TOWER.height, fraction ** 2.3)]);
  builder.addSkin(CROWN_GLASS, {sections: edge.map(([x, y]) => liftPlan(createAlmondPlan(x, 7), y))});
  builder.addSkin(ARCH_LIGHT, {sections: edge.map(([x, y]) => listPoints([x, y, getHalfDepth(x)], [x, y, -getHalfDepth(x)])), isOpen: true, x: -0.06, y: 0.06});
  builder.mirrorZ(() => builder.addWire(ARCH_LIGHT, {path: edge.map(([x, y]): Point3 => [x, y, getHalfDepth(x)]), thickness: 0.5}));
  builder.addBox(STEEL, {width: 0.5, height: TOWER.height, depth: END_DEPTH + 0.2, x: TOWER.width / 2});
  builder.addBeacon({x: TOWER.width / 2 - 0.6, y: TOWER.height + 0.3});
}

function addSkyBridge(builder: Builder): void {
  const soffit = createArch({width: OPENING.topWidth, height: 0.9, shape: 'parabolic'});
  builder.addExtrusion(ARCH_LIGHT, {outline: listPoints(...soffit, [OPENING.topWidth / 2, 2], [-OPENING.topWidth / 2, 2]), depth: 1.8});
  addWindowGrid(builder, {width: OPENING.topWidth, height: 0.9, spacing: 0.9, fill: [0.8, 0.6], glass: LIT_GLASS, y: 1, z: 0.9});
}

export const kingdomCentre: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xb8c0e0,
  yaws: [0],
  build(builder) {
    addGlassTower(builder, BLUE_GLASS, {plan: createRoundedRectangle(25, 16, 5), height: 4, spandrels: LIMESTONE, spandrelFraction: 0.55, litFraction: 0.9});
    builder.addAtPose({yaw: 18}, () => {
      addGlassTower(builder, BLUE_GLASS, {plan: createAlmondPlan(-TOWER.width / 2, 13), height: OPENING.bottom, storeyHeight: 1.5, litFraction: 0.28});
      builder.mirrorX(() => addProng(builder));
      builder.addAtPose({y: TOWER.height - 2}, () => addSkyBridge(builder));
    });
  },
};

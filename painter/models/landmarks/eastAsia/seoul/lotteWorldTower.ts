import {
  type Builder,
  createArc,
  createRectangle,
  interpolate,
  interpolateTable,
  type Landmark,
  liftPlan,
  listPoints,
  type Point2,
  sampleRange,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addGlassTower, addUplights, SLATE} from '@veduta/painter/models/parts';

const PORCELAIN_GLASS: Surface = {color: 0xa8c8e0, material: 'curtainWall'};
const SEAM_GLASS: Surface = {color: 0x40607c, material: 'curtainWall', emission: 0.9};
const WHITE_STEEL: Surface = {color: 0xf4f6f8, material: 'metal'};
const LANTERN_STEEL: Surface = {color: 0xfff4dc, material: 'neon', emission: 0.8};

const HEIGHT = 76;
const LANTERN_BASE = 65;
/** `[y, radius]`: the curve of a calligraphy brush. */
const RADII = smoothCurve(listPoints([0, 6.8], [22, 6.6], [46, 5.3], [LANTERN_BASE, 3.6], [HEIGHT, 2.3]));
/** `[y, degrees]`: half of the angle that the seam opens. */
const SEAM_ANGLES = listPoints([0, 4], [46, 9], [LANTERN_BASE, 18], [HEIGHT, 48]);
/** Turns the seam towards the viewer. */
const SEAM_YAW = 18;

/** The curved plan of the shell at +x. */
function createShellPlan(y: number): Point2[] {
  const endAngle = 90 - interpolateTable(SEAM_ANGLES, y);
  return createArc({radius: interpolateTable(RADII, y), startAngle: -endAngle, endAngle, pointCount: 9});
}

/** Each shell ends in an open diagrid, so that the tower has two tips. */
function addLantern(builder: Builder): void {
  const sections = sampleRange(6, fraction => interpolate(LANTERN_BASE, HEIGHT, fraction)).map(y => liftPlan(createShellPlan(y), y));
  builder.addSkin({...WHITE_STEEL, color: PORCELAIN_GLASS.color}, {sections});
  builder.addFeature(() =>
    sections.slice(1).forEach((upper, row) => {
      const path = upper.map((point, column) => ((row + column) % 2 === 0 ? point : sections[row][column]));
      builder.addWire(LANTERN_STEEL, {path, thickness: 0.2});
    }),
  );
}

function addHalfTower(builder: Builder): void {
  const seamEdge = sampleRange(16, fraction => liftPlan(createShellPlan(fraction * HEIGHT), fraction * HEIGHT)[0]);
  addGlassTower(builder, PORCELAIN_GLASS, {
    plan: fraction => createShellPlan(fraction * LANTERN_BASE),
    height: LANTERN_BASE,
    spacing: 2,
    litFraction: 0.16,
    storeyHeight: 1.4,
    spandrelFraction: 0.16,
    mullions: WHITE_STEEL,
  });
  addLantern(builder);
  builder.mirrorZ(() => builder.addWire(LANTERN_STEEL, {path: seamEdge, thickness: 0.3}));
  for (const y of [14, 27, 40, 53]) builder.addFeature(() => builder.addWire(SLATE, {path: liftPlan(createShellPlan(y), y), thickness: 0.3}));
}

export const lotteWorldTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xc0b0ff,
  yaws: [0],
  build(builder) {
    builder.addLathe(SEAM_GLASS, {profile: sampleRange(9, (fraction): Point2 => [interpolateTable(RADII, fraction * LANTERN_BASE) - 0.7, fraction * LANTERN_BASE])});
    builder.addAtPose({yaw: SEAM_YAW}, () => builder.mirrorX(() => addHalfTower(builder)));
    addUplights(builder, {plan: createRectangle(11, 11)});
  },
};

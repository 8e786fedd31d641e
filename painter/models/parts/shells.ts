import {
  type Builder,
  getSine,
  insetPolygon,
  interpolate,
  liftPlan,
  listPoints,
  type Point2,
  type Point3,
  type Polygon,
  type Pose,
  sampleRange,
  scaleVector,
  shadeSurface,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {LAWN} from '@veduta/painter/models/parts/surfaces';

export interface ParametricSurfaceOptions extends Pose {
  /** Both fractions run from 0 to 1. */
  getPoint: (rowFraction: number, columnFraction: number) => Point3;
  rowCount?: number;
  columnCount?: number;
  /** A beam around the boundary, which gives the sheet a visible thickness. */
  edge?: Surface;
}

/** A smooth sheet of any shape that shows on both sides: a tent, a saddle roof, a petal. */
export function addParametricSurface(builder: Builder, surface: Surface | SurfacePattern, options: ParametricSurfaceOptions): void {
  const {getPoint, rowCount = 10, columnCount = 10, edge} = options;
  const sections = sampleRange(rowCount + 1, rowFraction => sampleRange(columnCount + 1, columnFraction => getPoint(rowFraction, columnFraction)));
  builder.addAtPose(options, () => {
    builder.addSkin(surface, {sections, isOpen: true});
    if (!edge) return;
    const boundaries = [sections[0], sections[rowCount], sections.map(section => section[0]), sections.map(section => section[columnCount])];
    for (const path of boundaries) builder.addWire(edge, {path, thickness: 0.28});
  });
}

export interface ShellOptions extends Pose {
  /** Between its two feet, which stand at z = 0. */
  width: number;
  /** Of its tip. */
  height: number;
  /** How far behind the feet its ridge ends. */
  depth: number;
  /** How far before the feet its tip leans. */
  overhang: number;
  /** Of the ridge's rear end. */
  tailHeight?: number;
  /** Closes its mouth. */
  glass?: Surface;
}

/** A pointed vault that opens towards +z, made of two halves whose ribs fan out from the feet to a curved ridge. */
export function addShell(builder: Builder, surface: Surface, options: ShellOptions): void {
  const {width, height, depth, overhang, tailHeight = 0, glass} = options;
  function getPoint(alongRidge: number, alongRib: number): Point3 {
    const ridgeY = interpolate(tailHeight, height, getSine(alongRidge * 72) / getSine(72));
    const ridgeZ = interpolate(-depth, overhang, alongRidge);
    return [(width / 2) * (1 - alongRib ** 1.9), ridgeY * alongRib, ridgeZ * alongRib ** 1.3];
  }
  const ribShades = [surface, shadeSurface(surface, 0.96)];
  builder.addAtPose(options, () =>
    builder.mirrorX(() => {
      addParametricSurface(builder, row => ribShades[row % 2], {getPoint, columnCount: 8, edge: surface});
      if (!glass) return;
      // The glass is slightly smaller than the vault, so that its edge does not break through.
      const mouth = sampleRange(9, alongRib => scaleVector(getPoint(0.84, alongRib), 0.985));
      builder.addSkin(glass, {sections: [mouth, mouth.map(([x, y, z]): Point3 => [0, y, z + x * 0.4])], isOpen: true});
    }),
  );
}

export interface StadiumOptions extends Pose {
  /** The outer wall. */
  plan: Polygon;
  height: number;
  /** From the outer wall to the pitch. */
  standDepth: number;
  seats: Surface;
  /** A canopy over the stands. */
  roof?: Surface;
}

/** A bowl of stepped stands around a floodlit lawn. */
export function addStadium(builder: Builder, surface: Surface, options: StadiumOptions): void {
  const {plan, height, standDepth, seats, roof} = options;
  const tierCount = 5;
  const tiers = sampleRange(tierCount, (_fraction, tier) => {
    const y = interpolate(height - 0.6, 0.3, tier / tierCount);
    return listPoints([y, interpolate(0.5, standDepth, tier / tierCount)], [y, interpolate(0.5, standDepth, (tier + 1) / tierCount)]);
  });
  const wallRings = listPoints([0, 0], [height, 0], [height, 0.5]);
  const createSections = (rings: Point2[]): Point3[][] => rings.map(([y, inset]) => liftPlan(insetPolygon(plan, inset), y));
  builder.addAtPose(options, () => {
    builder.addSkin(row => (row < wallRings.length ? surface : seats), {sections: createSections([...wallRings, ...tiers.flat(), [0.2, standDepth]])});
    builder.addPrism(LAWN, {plan: insetPolygon(plan, standDepth), height: 0.4});
    builder.addLight({radius: height + standDepth * 2.5, color: 0xf0f6ff, intensity: 5, y: height});
    if (roof) builder.addPrism(roof, {plan: insetPolygon(plan, -0.5), holes: [insetPolygon(plan, standDepth * 0.55)], height: 0.35, y: height});
  });
}

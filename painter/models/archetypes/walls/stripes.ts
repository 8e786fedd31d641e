import {subdivideLoop} from '@veduta/painter/models/archetypes/volumes/sections';
import {type Builder, interpolatePoints, liftPlan, type Point3, rotatePlan, sampleRange, type Surface, type SurfacePattern} from '@veduta/painter/models/kit';

export type StripePatternType = 'bands' | 'spiral' | 'checker' | 'flutes';

const DEFAULT_STRIPE_COUNTS: Record<StripePatternType, number> = {bands: 5, spiral: 4, checker: 8, flutes: 32};
const SPIRAL_ROW_COUNT = 24;
/** How far a spiral turns while it rises by its own radius. */
const SPIRAL_DEGREES_PER_RADIUS = 58;

export function isStripePattern(pattern: string | undefined): pattern is StripePatternType {
  return pattern !== undefined && pattern in DEFAULT_STRIPE_COUNTS;
}

function subdivideSections(sections: Point3[][], rowCount: number): Point3[][] {
  const stepCount = Math.ceil(rowCount / (sections.length - 1));
  const rows = sections
    .slice(1)
    .flatMap((upper, row) => sampleRange(stepCount, (_fraction, step) => upper.map((point, index) => interpolatePoints(sections[row][index], point, (step + 1) / stepCount))));
  return [sections[0], ...rows];
}

/** Turns round sections, which keeps their shape and winds their columns into helices. */
function twistSections(sections: Point3[][]): Point3[][] {
  const radius = Math.max(...sections.map(([[x, , z]]) => Math.hypot(x, z)));
  return sections.map(section => section.flatMap(([x, y, z]) => liftPlan(rotatePlan([[x, z]], (y / radius) * SPIRAL_DEGREES_PER_RADIUS), y)));
}

interface StripedSkinOptions {
  sections: Point3[][];
  pattern?: StripePatternType;
  stripeCount?: number;
}

/** A solid through `sections` in two alternating `surfaces`, or in the first alone without a `pattern`. */
export function addStripedSkin(builder: Builder, surfaces: readonly [Surface, Surface], options: StripedSkinOptions): void {
  const {pattern} = options;
  if (!pattern) return builder.addSkin(surfaces[0], {sections: options.sections});
  const {stripeCount = DEFAULT_STRIPE_COUNTS[pattern]} = options;
  const rowCount = pattern === 'spiral' ? SPIRAL_ROW_COUNT : stripeCount;
  const loops = pattern === 'bands' ? options.sections : options.sections.map(section => subdivideLoop(section, stripeCount));
  const sections = pattern === 'flutes' ? loops : subdivideSections(loops, rowCount);
  const columnCount = sections[0].length;
  const getCellSurface: SurfacePattern = (row, column) => {
    const band = Math.floor((row * stripeCount) / (sections.length - 1));
    const sector = Math.floor((column * Math.min(stripeCount, columnCount)) / columnCount);
    return surfaces[{bands: band, spiral: sector, flutes: sector, checker: band + sector}[pattern] % 2];
  };
  builder.addSkin(getCellSurface, {sections: pattern === 'spiral' ? twistSections(sections) : sections});
}

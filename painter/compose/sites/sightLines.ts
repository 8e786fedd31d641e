import type {Projection} from '@veduta/painter/compose/geometry/projection';
import {getColumnAt, type Placement} from '@veduta/painter/compose/sites/placement';
import {DEFAULT_MAX_HIDDEN_FRACTION, type Point2} from '@veduta/painter/models/kit';

/** However tall a building is, no more than this much of its base may be hidden, in view units. */
const MAX_HIDDEN_HEIGHT = 6;
/** The town may climb this far up a hill or a mountain in the picture. */
const HIDDEN_FRACTION_OF_SLOPES = 0.4;
/** What stands behind a landmark stays below this fraction of it, which keeps its outline against the sky. */
const BACKGROUND_FRACTION = 0.62;

function getHiddenAllowance({subject: {landmark}}: Placement, columnHeight: number): number {
  if (landmark.site === 'backdrop') return columnHeight * HIDDEN_FRACTION_OF_SLOPES;
  if (landmark.site === 'hilltop') return Math.min(columnHeight, landmark.hill.height + 6) * HIDDEN_FRACTION_OF_SLOPES;
  return Math.min(MAX_HIDDEN_HEIGHT, 1 + columnHeight * (landmark.maxHiddenFraction ?? DEFAULT_MAX_HIDDEN_FRACTION));
}

/** Returns how tall something may be that stands on `points` at level `y`, without hiding a landmark, or overtopping one beyond `minBackgroundHeight`. */
export function getHeightLimit(
  placements: readonly Placement[],
  {getViewX, getViewY, getGroundDepth}: Projection,
  points: readonly Point2[],
  y: number,
  minBackgroundHeight: number,
): number {
  const viewUnitsPerHeight = getViewY(0, 1, 0);
  let limit = Infinity;
  for (const [x, z] of points) {
    for (const placement of placements) {
      const column = getColumnAt(placement, getViewX(x, z));
      if (!column) continue;
      const isInFront = getGroundDepth(x, z) > column.groundDepth;
      const ceiling = isInFront
        ? column.bottom + getHiddenAllowance(placement, column.top - column.bottom)
        : placement.viewY + placement.silhouette.top * placement.scale * BACKGROUND_FRACTION;
      const height = (ceiling - getViewY(x, y, z)) / viewUnitsPerHeight;
      limit = Math.min(limit, isInFront ? height : Math.max(height, minBackgroundHeight));
    }
  }
  return limit;
}

/** Tells whether a landmark covers the point in the picture. */
export function isBehindSight(placements: readonly Placement[], {getViewX, getViewY, getGroundDepth}: Projection, x: number, y: number, z: number): boolean {
  return placements.some(placement => {
    const column = getColumnAt(placement, getViewX(x, z));
    return column !== undefined && getGroundDepth(x, z) < column.groundDepth && getViewY(x, y, z) < column.top;
  });
}

import {type Builder, getEdgeNormal, interpolate, type Point2, type Point3, sampleRange} from '@veduta/painter/models/kit';
import {createGridSurface} from '@veduta/painter/models/world/gridSurface';
import type {HeightSampler} from '@veduta/painter/models/world/terrain';
import type {StripSet} from '@veduta/painter/models/world/worldSchema';

/** On a hill, a strip has a vertex at least this often. */
const DRAPE_SPACING = 7;
/** The extra height on a hill, whose facets would otherwise cut through the strip. */
export const DRAPE_LIFT = 0.2;

function subdividePath(path: readonly Point2[]): Point2[] {
  const segments = path.slice(1).map(([endX, endZ], index) => {
    const [startX, startZ] = path[index];
    const stepCount = Math.ceil(Math.hypot(endX - startX, endZ - startZ) / DRAPE_SPACING);
    return sampleRange(stepCount + 1, (fraction): Point2 => [interpolate(startX, endX, fraction), interpolate(startZ, endZ, fraction)]).slice(1);
  });
  return [path[0], ...segments.flat()];
}

export function addStrips(builder: Builder, {surface, width, lift, drop = 0, paths}: StripSet, getHeight: HeightSampler): void {
  for (const path of paths) {
    const isDraped = path.some(point => getHeight(...point) > 0);
    const points = isDraped ? subdividePath(path) : path;
    const columnCount = isDraped ? Math.ceil(width / DRAPE_SPACING) + 1 : 2;
    const rows = points.map(([centerX, centerZ], index) => {
      const [rightX, rightZ] = getEdgeNormal(points[Math.max(0, index - 1)], points[Math.min(points.length - 1, index + 1)]);
      return sampleRange(columnCount, (fraction): Point3 => {
        const x = centerX + rightX * (fraction - 0.5) * width;
        const z = centerZ + rightZ * (fraction - 0.5) * width;
        const height = isDraped ? getHeight(x, z) : 0;
        return [x, height + Math.min(height, DRAPE_LIFT) + lift - drop * fraction, z];
      });
    });
    builder.addTriangles(surface, createGridSurface(rows.flat(), columnCount));
  }
}

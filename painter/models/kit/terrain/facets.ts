import {interpolateTable, sampleRange, smoothStep, toDegrees} from '@veduta/painter/models/kit/math';
import {sampleNoise} from '@veduta/painter/models/kit/noise';
import type {Polygon} from '@veduta/painter/models/kit/polygons';
import {addVectors, getAreaNormal, getCentroid, getCrossProduct, getLength, normalizeVector, type Point2, type Point3, subtractVectors} from '@veduta/painter/models/kit/vector';

/** How far crags stand out from a cliff, or recede into it. */
const CRAG_DEPTH = 0.75;

export type HeightField = (x: number, z: number) => number;

interface GridPoint {
  position: Point3;
  /** Of the smooth slope, without its crags. */
  normal: Point3;
}

/** One triangle of a landform. */
export interface Facet {
  /** Counter-clockwise. */
  corners: readonly GridPoint[];
  center: Point3;
  normal: Point3;
  area: number;
  /** Of the smooth slope, in degrees from the horizontal. */
  slopeAngle: number;
}

/** Samples the ground from the centre out to `foot` at even distances along the surface, so that cliffs get as many points as plains. */
function sampleSpoke(getHeight: HeightField, foot: Point2, pointCount: number): Point3[] {
  const getPoint = (fraction: number): Point3 => [foot[0] * fraction, fraction < 1 ? Math.max(0.05, getHeight(foot[0] * fraction, foot[1] * fraction)) : 0, foot[1] * fraction];
  const survey = sampleRange(pointCount, getPoint);
  let length = 0;
  const fractionsByDistance = sampleRange(pointCount, (fraction, index): Point2 => {
    length += getLength(subtractVectors(survey[index], survey[Math.max(0, index - 1)]));
    return [length, fraction];
  });
  return sampleRange(pointCount, along => getPoint(interpolateTable(fractionsByDistance, along * length)));
}

/** Pushes a point on a steep slope sideways: into ledges if the rock is stratified, else into upright buttresses. */
function displaceCliff([x, y, z]: Point3, normal: Point3, isStratified: boolean): Point3 {
  const relief = isStratified ? sampleNoise((x - z) * 0.3, y * 0.55) : sampleNoise(x * 0.5 + y * 0.2, z * 0.5 - y * 0.17);
  const offset = (relief - 0.5) * 2 * CRAG_DEPTH * smoothStep(0.85, 0.4, normal[1]) * smoothStep(0, 2, y);
  return [x + normal[0] * offset, y, z + normal[2] * offset];
}

function createFacet(corners: GridPoint[]): Facet {
  const positions = corners.map(corner => corner.position);
  const areaNormal = getAreaNormal(positions);
  const slopeNormal = normalizeVector(corners.map(corner => corner.normal).reduce(addVectors));
  return {
    corners,
    center: getCentroid(positions),
    normal: normalizeVector(areaNormal),
    area: getLength(areaNormal) / 2,
    slopeAngle: toDegrees(Math.acos(Math.min(1, slopeNormal[1]))),
  };
}

/** Triangulates a height field along spokes from the centre to each point of `foot`, which is counter-clockwise from above. */
export function createFacets(getHeight: HeightField, foot: Polygon, ringCount: number, isStratified: boolean): Facet[] {
  const spokes = foot.map(point => sampleSpoke(getHeight, point, ringCount + 1));
  const grid = spokes.map((spoke, index) =>
    spoke.map((position, ring): GridPoint => {
      const outward = subtractVectors(spoke[Math.min(ringCount, ring + 1)], spoke[Math.max(0, ring - 1)]);
      const around = subtractVectors(spokes[(index + 1) % spokes.length][ring], spokes[(index + spokes.length - 1) % spokes.length][ring]);
      const normal: Point3 = ring === 0 ? [0, 1, 0] : normalizeVector(getCrossProduct(outward, around));
      return {position: displaceCliff(position, normal, isStratified), normal};
    }),
  );

  const facets: Facet[] = [];
  grid.forEach((spoke, index) => {
    const nextSpoke = grid[(index + 1) % grid.length];
    facets.push(createFacet([spoke[0], spoke[1], nextSpoke[1]]));
    for (let ring = 1; ring < ringCount; ring++) {
      const cell = [spoke[ring], spoke[ring + 1], nextSpoke[ring + 1], nextSpoke[ring]];
      // Splitting along the more level diagonal keeps ridges and cliff edges from turning into saw teeth.
      const start = Math.abs(cell[0].position[1] - cell[2].position[1]) < Math.abs(cell[1].position[1] - cell[3].position[1]) ? 0 : 1;
      facets.push(createFacet([cell[start], cell[start + 1], cell[start + 2]]), createFacet([cell[start], cell[start + 2], cell[(start + 3) % 4]]));
    }
  });
  return facets;
}

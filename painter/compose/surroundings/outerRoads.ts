import {getDistance} from '@veduta/painter/compose/geometry/fields';
import {findRuns, mixPoints} from '@veduta/painter/compose/geometry/polylines';
import type {Projection} from '@veduta/painter/compose/geometry/projection';
import {getEdgeDistance, ROAD} from '@veduta/painter/models/ground/dimensions';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {getMeanderShift, getOuterHeight, type OuterShores} from '@veduta/painter/models/ground/surroundings/outerTerrain';
import {findRoadSlab} from '@veduta/painter/models/ground/surroundings/surroundings';
import {SURROUNDINGS_EXTENT} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {type Point2, type Polygon, sampleRange} from '@veduta/painter/models/kit';

/** Tracing leaves a road's corners up to this far inside the land's outline. */
const OUTLINE_TOLERANCE = 0.7;
const POINT_SPACING = 3;
const POINT_COUNT = 26;

function isOnOutline(point: Point2): boolean {
  return getEdgeDistance(...point) < OUTLINE_TOLERANCE;
}

/** Returns the middle of each road end that the land's outline cuts. A road that only grazes the outline has none. */
function listExits(polygon: Polygon): Point2[] {
  // Starting inland keeps each road end in one run.
  const startIndex = polygon.findIndex(point => !isOnOutline(point));
  const points = [...polygon.slice(startIndex), ...polygon.slice(0, startIndex)];
  return findRuns(points, isOnOutline)
    .filter(({first, last}) => Math.abs(getDistance(points[first], points[last]) - ROAD.width) < ROAD.width / 2)
    .map(({first, last}) => mixPoints(points[first], points[last], 0.5));
}

function continueRoad([exitX, exitZ]: Point2, meander: number): Point2[] {
  return sampleRange(POINT_COUNT, (_fraction, index): Point2 => {
    const travel = (index - 0.5) * POINT_SPACING;
    const x = exitX + Math.sign(exitX) * travel;
    const z = exitZ + Math.sign(exitZ) * travel;
    return Math.abs(exitX) > Math.abs(exitZ) ? [x, exitZ + getMeanderShift(meander, x)] : [exitX + getMeanderShift(meander, z), z];
  });
}

/** Continues each road that leaves the land, for as long as the ground is level, dry and short of the horizon. */
export function listOuterRoads(ground: Ground, shores: OuterShores, {getGroundDepth}: Projection): Point2[][] {
  const exits = findRoadSlab(ground)?.polygons.flatMap(([outline]) => listExits(outline)) ?? [];
  return exits
    .map(exit => {
      const line = continueRoad(exit, shores.meander);
      const blockedIndex = line.findIndex(point => getOuterHeight(ground, shores, point) !== 0 || getGroundDepth(...point) < SURROUNDINGS_EXTENT.horizon + 1);
      return blockedIndex < 0 ? line : line.slice(0, blockedIndex);
    })
    .filter(line => line.length > 1);
}

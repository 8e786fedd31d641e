import type {Field} from '@veduta/painter/compose/geometry/fields';
import {DistanceGrid} from '@veduta/painter/compose/geometry/grid';
import {createSideField, findRuns, getTangent, mixPoints, type Polyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy, sumBy} from '@veduta/painter/compose/geometry/ranking';
import {createLineAlongX, createLineAlongZ} from '@veduta/painter/compose/plans/plan';
import {classifyEnd, clipStreet, type StreetConstraints} from '@veduta/painter/compose/streets/clipStreet';
import {type Random, sampleRange} from '@veduta/painter/models/kit';

export interface CrossStreetOptions {
  constraints: StreetConstraints;
  /** Negative where no new street may run. */
  reserved: Field;
  /** The length that the whole network should reach. */
  targetLength: number;
  random: Random;
}

/** Leaves room for a row of houses between a street and the land's edge. */
const MAX_OFFSET = 35;
/** A new street is too close to another that lies at one of these distances to its side. */
const NEIGHBOUR_PROBES = [-20, -16, -12, -8, -4, 0, 4, 8, 12, 16, 20];
const MIN_LENGTH = 10;
const MAX_CROSS_STREET_COUNT = 4;

/** Adds the distance from the middle of `street` to `grid`. */
export function addCenterLine(grid: DistanceGrid, street: Polyline): void {
  const corners = simplifyPolyline(street, 0.04);
  corners.slice(1).forEach((end, index) => {
    const start = corners[index];
    const [x, z] = mixPoints(start, end, 0.5);
    const getSide = createSideField([start, end]);
    grid.addShape({x, z, width: Math.abs(end[0] - start[0]), depth: Math.abs(end[1] - start[1])}, (pointX, pointZ) => Math.abs(getSide(pointX, pointZ)));
  });
}

function hasParallelNeighbour(block: Polyline, network: Field): boolean {
  const [tangentX, tangentZ] = getTangent(block, 0);
  const middle = block.slice(3, -3).filter((_point, index) => index % 2 === 0);
  const crowded = middle.filter(([x, z]) => NEIGHBOUR_PROBES.some(offset => network(x - tangentZ * offset, z + tangentX * offset) < 2.1));
  return crowded.length > middle.length * 0.34;
}

/** Cuts a stretch at its junctions with the network, and keeps the blocks that lead somewhere at both ends. */
function listUsableBlocks(stretch: Polyline, network: Field, {constraints, reserved}: CrossStreetOptions): Polyline[] {
  const distances = stretch.map(point => network(point[0], point[1]));
  const stops = findRuns(distances, distance => distance < 0.9).map(({first, last}) => Math.round((first + last) / 2));
  if (classifyEnd([stretch[1], stretch[0]], constraints.topography) === 'edge') stops.unshift(0);
  if (classifyEnd(stretch, constraints.topography) === 'edge') stops.push(stretch.length - 1);
  return stops
    .slice(1)
    .map((stop, index) => stretch.slice(stops[index], stop + 1))
    .filter(block => block.length > MIN_LENGTH && block.every(point => reserved(point[0], point[1]) > 0) && !hasParallelNeighbour(block, network));
}

/** A street earns its place by crossing water and by running along a landmark. */
function rateBlock(block: Polyline, {topography, barriers}: StreetConstraints): number {
  const isBridge = block.some(point => topography.water(point[0], point[1]) < 0);
  return block.length * 0.4 + (isBridge ? 40 : 0) + block.filter(point => barriers(point[0], point[1]) < 8).length * 0.3;
}

/** Adds straight streets to a network, wherever they fit between what has been placed. */
export function findCrossStreets(streets: readonly Polyline[], options: CrossStreetOptions): Polyline[] {
  const {constraints, targetLength, random} = options;
  const network = new DistanceGrid();
  streets.forEach(street => addCenterLine(network, street));
  const offsets = sampleRange(25, fraction => (2 * fraction - 1) * MAX_OFFSET);
  const lines = offsets.flatMap(offset => [createLineAlongX(offset, -50, 50), createLineAlongZ(offset, -50, 50)]).map(line => clipStreet(line, constraints));

  const added: Polyline[] = [];
  for (let count = 0; count < MAX_CROSS_STREET_COUNT && sumBy([...streets, ...added], street => street.length) < targetLength; count++) {
    const candidates = lines.map(stretches => stretches.flatMap(stretch => listUsableBlocks(stretch, network.sample, options))).filter(blocks => blocks.length > 0);
    const best = findMinBy(candidates, blocks => -sumBy(blocks, block => rateBlock(block, constraints)) - random.nextBetween(0, 16)) ?? [];
    best.forEach(block => addCenterLine(network, block));
    added.push(...best);
  }
  return added;
}

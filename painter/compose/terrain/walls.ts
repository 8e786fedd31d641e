import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {type Footprint, getDistance, getGradient, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {traceLines} from '@veduta/painter/compose/geometry/contours';
import {findRuns, getHeading, getTangent, mixPoints, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {TERRACE_HEIGHT} from '@veduta/painter/compose/terrain/terraces';
import type {Point2} from '@veduta/painter/models/kit';

const STAIRS = {width: 3.2, depth: 5};
const WALL = {height: 4.2, depth: 1.4};
const TOWER = {width: 3.8, height: 6.8, depth: 3.8};
const TOWER_SPACING = 19;

/** Adds a flight up to each terrace, facing the camera and as nearly below the leading landmark as it can be. */
export function addTerraceStairs(builder: LayoutBuilder): void {
  const {topography, projection, site} = builder;
  topography.terraces.forEach((terrace, index) => {
    const y = index * TERRACE_HEIGHT;
    const flights = traceLines(terrace, STAIRS.depth / 2 - 0.2, 2)
      .flat()
      .filter(point => projection.getGroundDepth(...getGradient(terrace, ...point)) > 0.4)
      .map(([x, z]): Footprint => ({...STAIRS, x, z, yaw: getHeading(getGradient(terrace, x, z)) + 90}))
      .filter(flight => [1, 3, -5.5].every(localZ => builder.getFreeRadius(...toPlanPoint(flight, 0, localZ)) > 1.7));
    const flight = findMinBy(flights, ({x, z}) => Math.abs(projection.getViewX(x, z) - site.placements[0].viewX + 8 * (topography.terraces.length - index)));
    if (!flight) return;
    builder.addStructure('stairs', flight, {height: TERRACE_HEIGHT, y});
    builder.obstacles.addShape({...flight, depth: flight.depth + 2});
    builder.plots.addShape({...flight, depth: flight.depth + 8});
  });
}

function addWallTower(builder: LayoutBuilder, [x, z]: Point2): void {
  if (builder.obstacles.sample(x, z) < 0) return;
  builder.addStructure('wallTower', {...TOWER, x, z}, {height: TOWER.height, color: builder.town.palette.wall});
  builder.obstacles.addShape({...TOWER, x, z});
}

/** Builds the plan's town wall wherever the ground is free, which leaves a gate at each street. */
export function addTownWall(builder: LayoutBuilder): void {
  const {wall} = builder.site.plan;
  const stretches = wall.slice(1).flatMap((end, index) => {
    const points = resamplePolyline([wall[index], end], 1);
    return findRuns(points, point => builder.getFreeRadius(...point) > TOWER.width / 2 + 0.8)
      .filter(({first, last}) => last - first > 2 * TOWER.width)
      .map(({first, last}) => resamplePolyline([points[first], points[last]], TOWER_SPACING));
  });
  for (const tower of stretches.flat()) addWallTower(builder, tower);
  for (const towers of stretches) {
    const [start, end] = [towers[0], towers[towers.length - 1]];
    const [x, z] = mixPoints(start, end, 0.5);
    const footprint = {x, z, width: getDistance(start, end), depth: WALL.depth, yaw: Math.abs(getHeading(getTangent(towers, 0))) % 180};
    builder.addStructure('townWall', footprint, {height: WALL.height, color: builder.town.palette.wall});
    builder.obstacles.addShape(growFootprint(footprint, 0.4));
  }
}

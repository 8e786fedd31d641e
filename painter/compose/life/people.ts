import {type Footprint, getGradient, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getHeading} from '@veduta/painter/compose/geometry/polylines';
import {scatterIn, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {getBulk, tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import {createEllipse, liftPlan, type Point2} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';
import type {PathMotion} from '@veduta/painter/models/scene/layout';

const STROLL = {width: 3.4, depth: 0.8};
const STROLLER_COUNT = 32;
const GROUP_COUNT = 8;

/** Sends `copyCount` equal figures around the ellipse that fills `area`, `lift` above the ground. */
export function addCircuit(
  builder: LayoutBuilder,
  id: PropId,
  area: Footprint,
  {copyCount = 1, lift = 0, gait = 'walk'}: Partial<Pick<PathMotion, 'copyCount' | 'gait'>> & {lift?: number} = {},
): void {
  const {random, topography} = builder;
  const ellipse = createEllipse(area.width, area.depth, area.depth > 2 ? 16 : 8).map(point => toPlanPoint(area, ...point));
  const points = liftPlan(random.nextBoolean() ? ellipse : ellipse.reverse(), topography.getLevel(area.x, area.z) + lift);
  builder.addMover({type: 'prop', id}, {type: 'path', points, isClosed: true, copyCount, offset: random.nextFloat(), gait}, builder.propScale);
}

/** A person who walks up and down, along the nearest street or shore. */
function tryAddPedestrian(builder: LayoutBuilder, [x, z]: Point2): boolean {
  const area = {...STROLL, x, z, yaw: getHeading(getGradient(builder.getClearance, x, z)) + 90};
  const {radius} = getBulk(builder.town.activity.pedestrian);
  const isFree = (point: Point2): boolean => builder.getClearance(...point) > 0.6 && builder.obstacles.sample(...point) > radius + STROLL.depth / 2;
  if (![0, -0.5, 0.5, -0.25, 0.25].every(along => isFree(toPlanPoint(area, along * STROLL.width, 0)))) return false;
  addCircuit(builder, builder.town.activity.pedestrian, area, {lift: 0.06});
  builder.obstacles.addShape(growFootprint(area, radius + 0.15));
  return true;
}

/** One to three people who stand together. */
function tryAddGroup(builder: LayoutBuilder, [x, z]: Point2): boolean {
  const {random, town} = builder;
  const yaw = random.nextInteger(0, 359);
  const turns = [0, 120, 240].slice(0, random.nextInteger(1, 3));
  return turns.filter(turn => tryAddFurnishing(builder, town.activity.pedestrian, toPlanPoint({x, z, yaw: yaw + turn}, -0.85, 0), yaw + turn)).length > 0;
}

/** Fills `area` with about `count` strollers and groups on a fair day, and fewer in bad weather or at night. */
export function addCrowd(builder: LayoutBuilder, area: Footprint, count: number): void {
  const {random, town} = builder;
  scatterIn(random, area, count * town.activity.crowd * town.propDensity, point => (random.nextBoolean(0.4) ? tryAddPedestrian(builder, point) : tryAddGroup(builder, point)));
}

/** Puts people on the pavements that the camera can see. */
export function addPedestrians(builder: LayoutBuilder): void {
  const {random, town, site, projection, topography} = builder;
  const amount = town.activity.crowd * town.propDensity * (town.size === 'village' ? 0.7 : 1);
  function isPavement([x, z]: Point2): boolean {
    const isPaved = builder.isRural
      ? Math.min(builder.pavements.sample(x, z), builder.streets.getDistance(x, z) - 4, topography.water(x, z) - 4) < 0
      : builder.plots.sample(x, z) > 0;
    return (isPaved || builder.plazas.sample(x, z) < 0) && !isBehindSight(site.placements, projection, x, topography.getLevel(x, z), z);
  }
  scatterIn(random, WHOLE_LAND, STROLLER_COUNT * amount, point => isPavement(point) && tryAddPedestrian(builder, point));
  scatterIn(random, WHOLE_LAND, GROUP_COUNT * amount, point => isPavement(point) && tryAddGroup(builder, point));
}

import {traceLines} from '@veduta/painter/compose/geometry/contours';
import {createDisc, getGradient, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getHeading} from '@veduta/painter/compose/geometry/polylines';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {type FurnishingId, toModelReference, tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import {getShoreHeight} from '@veduta/painter/models/ground/shore';
import type {Point2} from '@veduta/painter/models/kit';

const PIER = {width: 12, depth: 3};

/** Returns the heading from `point` out to the water. */
function getSeawardHeading({topography}: LayoutBuilder, point: Point2): number {
  return getHeading(getGradient(topography.water, ...point)) + 180;
}

/** Gives a seaside town a lighthouse, as far to one side of the picture as it fits. A listed city shows only its real landmarks. */
export function addLighthouse(builder: LayoutBuilder): void {
  const {town, site, topography, projection, random} = builder;
  if (!town.terrain.coast || town.isListed || town.kind === 'island' || site.plan.waterType !== 'open' || !random.nextBoolean(0.7)) return;
  const getCost = (point: Point2): number => Math.abs(Math.abs(projection.getViewX(...point)) - 44) - 0.3 * projection.getGroundDepth(...point);
  const candidates = traceLines(topography.water, 4.4, 2).flat();
  candidates.sort((first, second) => getCost(first) - getCost(second)).some(point => tryAddFurnishing(builder, 'lighthouse', point, 0));
}

function tryAddPier(builder: LayoutBuilder, [x, z]: Point2): boolean {
  const {topography} = builder;
  const yaw = getSeawardHeading(builder, [x, z]);
  const isOverOpenWater = [4, 8, 13].every(distance => {
    const point = toPlanPoint({x, z, yaw}, distance, 0);
    return getEdgeDistance(...point) > 3 && topography.water(...point) < -distance * 0.7 && builder.obstacles.sample(...point) > 6.5;
  });
  if (!isOverOpenWater || getEdgeDistance(x, z) < 6) return false;
  const [centerX, centerZ] = toPlanPoint({x, z, yaw}, PIER.width / 2, 0);
  builder.addObject({type: 'prop', id: 'pier'}, {x, y: topography.shoreWidth > 4 ? -1 : -0.4, z, yaw});
  builder.obstacles.addShape({...PIER, x: centerX, z: centerZ, yaw});
  return true;
}

function addPiers(builder: LayoutBuilder): void {
  const {topography, random, town} = builder;
  const roots = random.shuffleItems(traceLines(topography.water, topography.shoreWidth > 4 ? -3.5 : 0, 3).flat());
  const count = town.character === 'waterfront' || topography.shoreWidth === 0 ? 2 : 1;
  for (let index = 0; index < count; index++) roots.some(root => tryAddPier(builder, root));
}

/** Adds something to the slope between the land and the water, `setback` inland from the waterline. */
function lineShore(builder: LayoutBuilder, ids: readonly FurnishingId[], {setback, spacing, probability}: {setback: number; spacing: number; probability: number}): void {
  const {topography, random} = builder;
  for (const [x, z] of traceLines(topography.waterline, setback, spacing).flat()) {
    if (!random.nextBoolean(probability) || topography.water(x, z) > -0.9 || getEdgeDistance(x, z) < 2.2 || builder.obstacles.sample(x, z) < 1.2) continue;
    const yaw = getSeawardHeading(builder, [x, z]);
    const id = random.pickItem(ids);
    builder.addObject(toModelReference(id), {x, y: getShoreHeight(topography.shoreWidth, setback), z, yaw: id === 'beachHut' ? yaw + 90 : yaw});
    builder.obstacles.addShape(createDisc(x, z, 0.9));
  }
}

function populateBeach(builder: LayoutBuilder): void {
  const {activity, biome, propDensity} = builder.town;
  if (biome === 'boreal' || biome === 'tundra') lineShore(builder, ['boulders'], {setback: 1, spacing: 4, probability: 0.45});
  if (biome === 'temperate') lineShore(builder, ['beachHut'], {setback: 6.6, spacing: 2.9, probability: 0.4});
  if (activity.isBeachWeather) lineShore(builder, ['parasol', 'parasol', 'blanket'], {setback: 4.2, spacing: 3.2, probability: 0.55 * propDensity});
  lineShore(builder, [activity.pedestrian], {setback: 1.6, spacing: 2.4, probability: (activity.isBeachWeather ? 0.3 : 0.1) * activity.crowd * propDensity});
}

/** Adds piers, and whatever belongs on a beach or a bank. */
export function populateWaterside(builder: LayoutBuilder): void {
  const {waterType, shore} = builder.site.plan;
  if (waterType === 'open' && builder.town.isSettled) addPiers(builder);
  if (shore === 'beach') populateBeach(builder);
  if (shore === 'bank') lineShore(builder, ['reeds', 'reeds', 'boulders'], {setback: 0.4, spacing: 3.5, probability: 0.3});
}

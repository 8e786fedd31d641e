import type {HouseKitId} from '@veduta/atlas/listedCity';
import {type Footprint, getMagnitude, getRectangleGap, sampleFootprint} from '@veduta/painter/compose/geometry/fields';
import {DistanceGrid} from '@veduta/painter/compose/geometry/grid';
import {createSideField, getHeading, getTangent, mixPoints} from '@veduta/painter/compose/geometry/polylines';
import {type Frontage, FRONTAGE_STEP, listFrontages} from '@veduta/painter/compose/houses/frontages';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {clamp, getCosine, getSine, interpolate, type Point2, sampleNoise, smoothStep} from '@veduta/painter/models/kit';

/** A house in scene units, with `scale` applied. */
export interface House extends Footprint {
  yaw: number;
  kitId: HouseKitId;
  scale: number;
  storeys: number;
  height: number;
  frontage: Frontage;
}

/** A row that is within this many degrees of the land's axes is squared to them, and steps along its curve. */
const SNAP_ANGLE = 9;
const MIN_STREET_DISTANCE = 3.2;
const MIN_WATER_DISTANCE = 2.4;
const MIN_LANDMARK_DISTANCE = 3;
/** Of the tallest real landmark, which ordinary towers stay well below. */
const MAX_TOWER_FRACTION = 0.62;
/** Beside low landmarks, towers may still reach this height. */
const MIN_TOWER_LIMIT = 30;
/** Towers keep most of their height as their plots shrink, by this power of the town's scale. */
const TOWER_SLENDERNESS_EXPONENT = -0.7;

/** From 0 at the front of the land to 1 at the back. */
export function getDepthFraction({projection}: LayoutBuilder, x: number, z: number): number {
  return smoothStep(42, -42, projection.getGroundDepth(x, z));
}

function chooseKit(builder: LayoutBuilder, [x, z]: Point2): HouseKitId {
  const {houseKits, character} = builder.town;
  const patch = sampleNoise(x / 22 + builder.site.cost, z / 22);
  const depthFraction = getDepthFraction(builder, x, z) + (patch - 0.5) * 0.3;
  if (character === 'towers' && depthFraction > 0.2) return 'highRise';
  return houseKits.length > 1 && depthFraction > 0.5 ? houseKits[1 + Math.floor(patch * (houseKits.length - 1))] : houseKits[0];
}

function chooseStoreys(builder: LayoutBuilder, kitId: HouseKitId, {x, z}: Footprint, townScale: number): number {
  const {town, random} = builder;
  const [fewest, most] = getHouseKit(kitId).storeys;
  const depthFraction = getDepthFraction(builder, x, z);
  if (kitId === 'highRise') {
    const tallest = town.maxTowerStoreys * townScale ** TOWER_SLENDERNESS_EXPONENT;
    return Math.round(interpolate(fewest, tallest, depthFraction * random.nextBetween(0.4, 1)));
  }
  if (town.size === 'village') return Math.min(2, fewest + random.nextInteger(0, 2));
  const [low, high] = town.size === 'town' ? [Math.min(fewest, 2), Math.min(most, 3)] : [fewest, most];
  return clamp(Math.round(interpolate(low, high, depthFraction) + random.nextBetween(-0.6, 0.9)), low, high);
}

function getTowerLimit({town, site}: LayoutBuilder): number {
  return town.isListed ? Math.max(MIN_TOWER_LIMIT, ...site.placements.map(({silhouette, scale}) => silhouette.height * scale * MAX_TOWER_FRACTION)) : Infinity;
}

function isGroundFree(builder: LayoutBuilder, footprint: Footprint, points: readonly Point2[]): boolean {
  const {topography, streets, plots} = builder;
  const level = topography.getLevel(footprint.x, footprint.z);
  return points.every(
    ([x, z]) =>
      builder.getFreeRadius(x, z) > 0.1 &&
      plots.sample(x, z) > 0 &&
      streets.getDistance(x, z) > MIN_STREET_DISTANCE &&
      topography.water(x, z) > MIN_WATER_DISTANCE &&
      topography.getLevel(x, z) === level,
  );
}

function isCrowdingLandmark({site}: LayoutBuilder, points: readonly Point2[]): boolean {
  const buildings = site.placements.filter(({subject}) => subject.landmark.site === 'ground' || subject.landmark.site === 'waterfront');
  return buildings.some(({getDistance}) => points.some(([x, z]) => getDistance(x, z) < MIN_LANDMARK_DISTANCE));
}

/** The town ends at its wall, and at the crest of a backdrop. */
function isOutOfTown({site: {plan, placements}}: LayoutBuilder, {x, z}: Footprint): boolean {
  const backdrops = placements.filter(({subject}) => subject.landmark.site === 'backdrop');
  const isBehindBackdrop = backdrops.some(backdrop => (x - backdrop.x) * getSine(backdrop.silhouette.yaw) + (z - backdrop.z) * getCosine(backdrop.silhouette.yaw) < 0);
  return isBehindBackdrop || (plan.wall.length > 0 && createSideField(plan.wall)(x, z) > 0);
}

/** Returns the plot behind the frontage from `start` to `end`, turned so that its street front faces the camera. */
function createPlot({projection}: LayoutBuilder, start: Point2, end: Point2, width: number, depth: number): Footprint & {yaw: number} {
  const tangent = getTangent([start, end], 0);
  const [middleX, middleZ] = mixPoints(start, end, 0.5);
  const heading = getHeading(tangent) + (projection.getGroundDepth(-tangent[1], tangent[0]) > 0 ? 0 : 180);
  const squaredHeading = Math.round(heading / 90) * 90;
  return {
    x: middleX - (tangent[1] * depth) / 2,
    z: middleZ + (tangent[0] * depth) / 2,
    width,
    depth,
    yaw: Math.abs(heading - squaredHeading) < SNAP_ANGLE ? squaredHeading : heading,
  };
}

function tryCreateHouse(builder: LayoutBuilder, frontage: Frontage, startIndex: number, houses: readonly House[], townScale: number): House | undefined {
  const {random} = builder;
  const kitId = chooseKit(builder, frontage.points[startIndex]);
  const kit = getHouseKit(kitId);
  const scale = kit.scale * townScale;
  const stepCount = Math.round((random.nextBetween(...kit.width) * scale) / FRONTAGE_STEP);
  if (startIndex + stepCount >= frontage.points.length) return undefined;
  const plot = createPlot(builder, frontage.points[startIndex], frontage.points[startIndex + stepCount], stepCount * FRONTAGE_STEP - 0.1, random.nextBetween(...kit.depth) * scale);
  if (builder.getFreeRadius(plot.x, plot.z) < Math.min(plot.width, plot.depth) / 2) return undefined;

  const isTooClose = (other: House): boolean =>
    getMagnitude(other.x - plot.x, other.z - plot.z) < other.width + plot.width + 4 &&
    getRectangleGap(plot, other) < (other.frontage === frontage ? 0 : Math.max(0.3, kit.gap * scale));
  if (houses.some(isTooClose)) return undefined;
  const points = sampleFootprint(plot, 2);
  if (!isGroundFree(builder, plot, points) || isCrowdingLandmark(builder, points) || isOutOfTown(builder, plot)) return undefined;

  // A roof narrows towards its ridge, so only part of its height hides anything.
  const storeyLimit = Math.floor((Math.min(builder.getHeightLimit(points), getTowerLimit(builder)) / scale - kit.roofHeight * 0.5) / kit.storeyHeight);
  if (storeyLimit < Math.min(2, kit.storeys[0])) return undefined;
  const storeys = Math.min(storeyLimit, chooseStoreys(builder, kitId, plot, townScale));
  return {...plot, kitId, scale, storeys, height: (storeys * kit.storeyHeight + kit.roofHeight) * scale, frontage};
}

/** Fills every frontage with as many houses as fit. `townScale` multiplies each kit's own scale. */
export function packHouses(builder: LayoutBuilder, townScale: number): House[] {
  const houses: House[] = [];
  const built = new DistanceGrid();
  for (const frontage of listFrontages(builder)) {
    const {points} = frontage;
    let index = 0;
    while (index < points.length) {
      const [tangentX, tangentZ] = getTangent(points, index);
      // Any house that starts here covers this point, which rules out most positions cheaply.
      const [x, z] = [points[index][0] + 2 * (tangentX - tangentZ), points[index][1] + 2 * (tangentZ + tangentX)];
      const isPromising = Math.min(built.sample(x, z), builder.getFreeRadius(x, z), builder.plots.sample(x, z)) > 1.5;
      const house = isPromising ? tryCreateHouse(builder, frontage, index, houses, townScale) : undefined;
      if (house) {
        houses.push(house);
        built.addShape(house);
        index += Math.round((house.width + getHouseKit(house.kitId).gap * house.scale) / FRONTAGE_STEP);
      } else {
        index += frontage.type === 'infill' ? 3 : 1;
      }
    }
  }
  return houses;
}

import {offsetPolyline, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {addWalkers} from '@veduta/painter/compose/views/life/people';
import {addProp, MIN_FURNISHED_MAGNIFICATION} from '@veduta/painter/compose/views/life/props';
import {addHouseRow} from '@veduta/painter/compose/views/scenery/houses';
import {addRoad, addTreeLine} from '@veduta/painter/compose/views/scenery/roads';
import type {ViewInput} from '@veduta/painter/compose/views/shot';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {hashSeed, type Point2, Random} from '@veduta/painter/models/kit';

const BEACH_WIDTH = 11;
const BEACH_LANDMARK_GAP = 20;
/** A shorter beach would look like a hole in the quay. */
const MIN_BEACH_POINT_COUNT = 16;
/** Distances from the waterline. */
const SETBACKS = {parapet: 0.3, walkers: 1.3, trees: 2.6, road: 6.4, houses: 10.4};
const ROAD_WIDTH = 4.6;
const MIN_LIT_QUAY_MAGNIFICATION = 0.65;
const MIN_SHORE_MAGNIFICATION = 0.2;

interface ShoreOptions {
  treeProbability: number;
  /** Only the shore that passes it gets a road and houses. */
  isBuiltUp?: (point: Point2) => boolean;
}

/** The place alone decides, so that a town keeps its beach from picture to picture. From the ground, a quay with its boats and reflections shows more. */
function hasBeach({brief, town}: Pick<ViewInput, 'brief' | 'town'>): boolean {
  return brief.view !== 'closeUp' && brief.view !== 'street' && town.terrain.coast && new Random(hashSeed(brief.place.id, 'beach')).nextBoolean(town.beachProbability);
}

function addBeach(builder: WorldBuilder, waterline: Polyline): void {
  const {random, town, surfaces} = builder;
  const drop = 0.4 - WATER_LEVEL;
  const middle = offsetPolyline(waterline, BEACH_WIDTH / 2 - 1);
  builder.addStrip(middle, {surface: surfaces.sand, width: BEACH_WIDTH, lift: 0.2, drop});
  for (const point of middle) builder.obstacles.addDisc(point, BEACH_WIDTH / 2 - 1);
  if (!town.activity.isBeachWeather) return;
  for (const {point} of listStations(offsetPolyline(waterline, BEACH_WIDTH * 0.3), 4)) {
    if (builder.getMagnification(point) < MIN_FURNISHED_MAGNIFICATION || !random.nextBoolean(0.6)) continue;
    addProp(builder, random.pickItem(['parasol', 'person'] as const), [point[0] + random.nextBetween(-1, 1), point[1] + random.nextBetween(-1, 1)], {y: -drop * 0.33});
  }
}

/** Strings lights along a quay, with a banner on every second pole. */
function addQuayLights(builder: WorldBuilder, line: Polyline): void {
  const model = {type: 'structure', id: 'stringLights', width: 10, height: 4, depth: 1, color: 0xffd8a0} as const;
  for (const {point, heading, index} of listStations(line, model.width).slice(1, -1)) {
    if (builder.getMagnification(point) < MIN_LIT_QUAY_MAGNIFICATION) continue;
    builder.addInstance(model, point, {yaw: heading, radius: model.width / 2, height: model.height});
    if (index % 2 === 0) addProp(builder, 'flagpole', point, {scale: 1.5});
  }
}

/** Finishes every visible shore: with a beach or a grassy bank, or with a quay, its road and a row of houses. */
export function addShores(builder: WorldBuilder, {treeProbability, isBuiltUp = (): boolean => true}: ShoreOptions): void {
  const {water, geography, surfaces} = builder;
  const isSandy = hasBeach(builder);
  const isBeach = (point: Point2): boolean => isSandy && Math.abs(geography.openWater?.(...point) ?? Infinity) < 1.5 && builder.getLandmarkDistance(...point) > BEACH_LANDMARK_GAP;
  const isQuay = (point: Point2): boolean => builder.isInTown(point) && isBuiltUp(point);
  const traceShore = (setback: number, isIncluded: (point: Point2) => boolean): Point2[][] =>
    water.traceLines(setback, 3, point => builder.getMagnification(point) > MIN_SHORE_MAGNIFICATION && builder.isInFrame(point, 24) && isIncluded(point));

  for (const line of traceShore(0, isBeach)) if (line.length >= MIN_BEACH_POINT_COUNT) addBeach(builder, line);
  for (const line of traceShore(-2, point => !builder.isInTown(point) && !isSandy))
    builder.addStrip(line, {surface: surfaces.country, width: 5, lift: 0.3, drop: 0.5 - WATER_LEVEL});
  for (const line of traceShore(SETBACKS.parapet, point => isQuay(point) && !isBeach(point) && !builder.roadways.overlapsDisc(point, 0))) builder.addLowWall(line, 0.5, 0.55);
  if (builder.town.profile.hasExtraDecorations) for (const line of traceShore(SETBACKS.parapet, isQuay)) addQuayLights(builder, line);
  for (const line of traceShore(SETBACKS.road, isBuiltUp)) addRoad(builder, line, ROAD_WIDTH);
  for (const line of traceShore(SETBACKS.trees, isBuiltUp)) addTreeLine(builder, line, treeProbability);
  for (const line of traceShore(SETBACKS.walkers, point => isQuay(point) && builder.getMagnification(point) > 1)) addWalkers(builder, line, 1);
  for (const line of traceShore(SETBACKS.houses, point => isQuay(point) && builder.getMagnification(point) > 1.3 * MIN_SHORE_MAGNIFICATION)) addHouseRow(builder, line);
}

import {createDisc, type Footprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {offsetPolyline, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import type {Town} from '@veduta/painter/compose/town/town';
import {addWalkers, scatterPeople} from '@veduta/painter/compose/views/life/people';
import {addBorder, tryAddProp} from '@veduta/painter/compose/views/life/props';
import {addRunwayStrip, tryAddOutdoorProp} from '@veduta/painter/compose/views/scenery/openLand';
import {addFountainCourt, tryAddPond} from '@veduta/painter/compose/views/scenery/parks';
import {addPathway, addRoad, addTreeLine} from '@veduta/painter/compose/views/scenery/roads';
import {scatterTrees} from '@veduta/painter/compose/views/scenery/trees';
import {SIDES, type ViewPlan} from '@veduta/painter/compose/views/variation';
import {hasWater} from '@veduta/painter/compose/views/world/geography';
import {clipPolyline, createRing, listStations} from '@veduta/painter/compose/views/world/lines';
import {isArid, LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {clamp, type Point2, smoothCurve} from '@veduta/painter/models/kit';

/** The ground before a landmark, beyond any water at its foot. Its frame's +z points to the camera, and it leaves the picture at `depth`. */
type Forecourt = Required<Pick<Footprint, 'x' | 'z' | 'yaw' | 'depth'>>;

export interface CloseUpPlan extends ViewPlan {
  /** Fractions of the picture's height. */
  horizon: number;
  base: number;
  /** How far the landmark is turned from the camera. */
  yaw: number;
  /** The camera stands further back, and may be higher than the landmark. */
  isOverRoofs?: boolean;
  /** Water fills the foreground. It does so in every plan for a bridge, an island or a seafront. */
  isOffshore?: true;
  /** Without it, houses fill the forecourt. */
  addForecourt?: (builder: WorldBuilder, forecourt: Forecourt) => void;
}

const FORECOURT_SIZE = {width: 150, depth: 110};

export function getForecourtArea(forecourt: Forecourt, depth = FORECOURT_SIZE.depth, width = FORECOURT_SIZE.width): Footprint {
  const [x, z] = toPlanPoint(forecourt, 0, depth / 2);
  return {x, z, width, depth, yaw: forecourt.yaw};
}

function getForecourtCenter({x, z, depth}: Forecourt): Point2 {
  return [x / 3, z + Math.max(14, depth * 0.52)];
}

function createLine(forecourt: Forecourt, ...points: Point2[]): Point2[] {
  return points.map(point => toPlanPoint(forecourt, ...point));
}

function addParterres(builder: WorldBuilder, line: Polyline): void {
  const {town} = builder;
  if (isArid(town) || town.vegetation.foliage === 'bare') {
    addTreeLine(builder, line, 1);
    return;
  }
  const crop = town.biome === 'mediterranean' ? 'lavender' : 'tulips';
  for (const {point, heading} of listStations(line, 10)) {
    if (!builder.isFree(point, 3) || !builder.isOnLand(point, 6)) continue;
    builder.obstacles.addDisc(point, 3.5);
    builder.addInstance({type: 'field', crop, width: 13, depth: 8}, point, {yaw: heading, scale: 0.68, radius: 5, height: 1});
  }
}

function addFormalGarden(builder: WorldBuilder, forecourt: Forecourt): void {
  const {surfaces, town} = builder;
  builder.coverLand(surfaces.lawn, getForecourtArea(forecourt), LIFTS.lawn);
  builder.coverLand(surfaces.plaza, getForecourtArea(forecourt, FORECOURT_SIZE.depth, 12), LIFTS.inlay);
  for (const point of createLine(forecourt, [0, 13], [0, 35], [0, 57])) {
    if (!builder.isOnLand(point, 9)) continue;
    builder.addObject({type: 'structure', id: 'basin', width: 17, height: 1, depth: 6.5, color: town.palette.trim}, point, {yaw: forecourt.yaw + 90});
    for (const along of [-5.5, 0, 5.5]) builder.obstacles.addDisc(toPlanPoint({x: point[0], z: point[1], yaw: forecourt.yaw}, 0, along), 3.6);
  }
  for (const side of SIDES) {
    const getParallel = (offset: number): Point2[] => createLine(forecourt, [side * offset, 36 - side * 34], [side * offset, 36 + side * 34]);
    addWalkers(builder, getParallel(4.6), 1);
    addParterres(builder, getParallel(9.3));
    addBorder(builder, 'hedge', getParallel(13), 1.3);
    addTreeLine(builder, getParallel(17), 1);
    addTreeLine(builder, getParallel(24), 0.8);
  }
  scatterPeople(builder, getForecourtArea(forecourt, 50, 14), 12);
}

function addSquare(builder: WorldBuilder, forecourt: Forecourt): void {
  const {surfaces, town} = builder;
  const center = getForecourtCenter(forecourt);
  builder.coverLand(surfaces.plaza, getForecourtArea(forecourt), LIFTS.lawn);
  addFountainCourt(builder, center, 1.5);
  for (const {point, heading, index} of listStations(createRing(center, 14), 5.5)) {
    if (index % 3 === 0) tryAddProp(builder, 'streetLamp', point, {scale: 1.2});
    else tryAddProp(builder, town.activity.isPleasant && index % 2 === 0 ? 'parasol' : 'marketStall', point, {yaw: heading + 180});
  }
  for (const side of SIDES) addTreeLine(builder, createLine(forecourt, [side * 25, 0], [side * 25, 70]), 1);
  scatterPeople(builder, createDisc(...center, Math.max(20, forecourt.depth * 0.4)), 40);
}

function addBoulevard(builder: WorldBuilder, forecourt: Forecourt): void {
  const line = smoothCurve(createLine(forecourt, [-200, -30], [-60, 4], [0, 8], [60, 4], [200, -30]));
  const [x, z] = toPlanPoint(forecourt, 0, 16);
  const park = getForecourtArea({...forecourt, x, z}, 70);
  addRoad(builder, line, 6.4);
  for (const side of SIDES) {
    addWalkers(builder, offsetPolyline(line, side * 4.3), 1);
    addTreeLine(builder, offsetPolyline(line, side * 6), 0.7);
  }
  builder.coverLand(builder.surfaces.lawn, park, LIFTS.lawn);
  addParkPath(builder, smoothCurve(createLine(forecourt, [-14, 16], [-2, 26], [12, 34], [10, 50], [24, 80])));
  scatterTrees(builder, park, 46);
  scatterPeople(builder, park, 24);
}

function addParkPath(builder: WorldBuilder, line: Polyline): void {
  for (const path of clipPolyline(line, 2, point => builder.isOnLand(point, 2))) {
    addWalkers(builder, path, 2);
    addPathway(builder, path, 3, builder.surfaces.plaza);
    addBorder(builder, 'flowerBed', offsetPolyline(path, 2.6));
    for (const {point, heading, index} of listStations(offsetPolyline(path, -2.6), 6)) tryAddProp(builder, index % 2 === 0 ? 'streetLamp' : 'bench', point, {yaw: heading});
  }
}

function addPondPark(builder: WorldBuilder, forecourt: Forecourt): void {
  builder.coverLand(builder.surfaces.lawn, getForecourtArea(forecourt), LIFTS.lawn);
  // The pond runs off the foot of the picture.
  const radius = clamp(forecourt.depth * 0.66, 12, 62);
  const center: Point2 = [forecourt.x / 3, forecourt.z + radius + 4];
  if (tryAddPond(builder, center, radius)) addParkPath(builder, createRing(center, radius + 2));
  for (const side of SIDES) {
    const [x, z] = toPlanPoint(forecourt, side * 30, 20);
    scatterTrees(builder, {x, z, width: 26, depth: 70}, 22);
  }
  scatterPeople(builder, getForecourtArea(forecourt, 60, 50), 14);
}

export const CLOSE_UP_PLANS: readonly CloseUpPlan[] = [
  {id: 'quay', isSuitable: hasWater, horizon: 0.42, base: 0.22, yaw: 30, isOffshore: true},
  {id: 'garden', horizon: 0.48, base: 0.27, yaw: 16, addForecourt: addFormalGarden},
  {id: 'rooftops', horizon: 0.56, base: 0.23, yaw: 34, isOverRoofs: true},
  {id: 'square', horizon: 0.33, base: 0.21, yaw: 20, addForecourt: addSquare},
  {id: 'boulevard', horizon: 0.44, base: 0.23, yaw: 32, addForecourt: addBoulevard},
  {id: 'reflection', isSuitable: hasWater, horizon: 0.3, base: 0.275, yaw: 16, isOffshore: true},
  {id: 'pond', horizon: 0.39, base: 0.26, yaw: 22, addForecourt: addPondPark},
];

function addMeadow(builder: WorldBuilder, forecourt: Forecourt): void {
  addParkPath(builder, smoothCurve(createLine(forecourt, [0, 0], [-4, 14], [6, 30], [-2, 50], [10, 80])));
  scatterIn(builder.random, getForecourtArea(forecourt, 50, 60), 9, point => tryAddOutdoorProp(builder, point));
  scatterTrees(builder, getForecourtArea(forecourt, 60, 90), 24);
}

function addAirfield(builder: WorldBuilder, forecourt: Forecourt): void {
  addRunwayStrip(builder, getForecourtCenter(forecourt), {length: 130, yaw: forecourt.yaw, scale: 1.2});
}

const PARK_PLANS: readonly CloseUpPlan[] = [{id: 'meadow', horizon: 0.42, base: 0.27, yaw: 22, addForecourt: addMeadow}, ...CLOSE_UP_PLANS.filter(({id}) => id === 'reflection')];
const AIRPORT_PLANS: readonly CloseUpPlan[] = [{id: 'airfield', horizon: 0.48, base: 0.29, yaw: 18, addForecourt: addAirfield}];

export function listCloseUpPlans({kind}: Town): readonly CloseUpPlan[] {
  if (kind === 'airport') return AIRPORT_PLANS;
  return kind === 'park' ? PARK_PLANS : CLOSE_UP_PLANS;
}

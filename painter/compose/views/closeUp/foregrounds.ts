import {createDisc, getDistance} from '@veduta/painter/compose/geometry/fields';
import {getHeading, getTangent, offsetPolyline} from '@veduta/painter/compose/geometry/polylines';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import {pickSmallBoat, tryMoorBoat} from '@veduta/painter/compose/views/life/boats';
import {BULB_GARLAND} from '@veduta/painter/compose/views/life/decorations';
import {type Foreground, toForegroundLine} from '@veduta/painter/compose/views/life/foreground';
import {addFlowerBorder, addFurnishings, tryAddFurnishing} from '@veduta/painter/compose/views/life/furnishings';
import {addWalkers, scatterPeople} from '@veduta/painter/compose/views/life/people';
import {addBorder} from '@veduta/painter/compose/views/life/props';
import {addTraffic} from '@veduta/painter/compose/views/life/traffic';
import {getLot, getMainKit, getNearEnlargement, tryAddHouse} from '@veduta/painter/compose/views/scenery/houses';
import {addRunwayStrip, tryAddOutdoorProp} from '@veduta/painter/compose/views/scenery/openLand';
import {addCenterDashes, addPathway, getRoadSurface} from '@veduta/painter/compose/views/scenery/roads';
import {addSteps} from '@veduta/painter/compose/views/scenery/steps';
import {scatterTrees} from '@veduta/painter/compose/views/scenery/trees';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {clipPolyline, createRing} from '@veduta/painter/compose/views/world/lines';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import {listPoints, type Point2, smoothCurve} from '@veduta/painter/models/kit';

function createCurve({side}: Foreground, ...points: Point2[]): Point2[] {
  return smoothCurve(toForegroundLine(side, points));
}

/** Builds shops from `end` back towards `start`, with their fronts on that line and facing the middle of the picture. */
function addShops({builder, side}: Foreground, start: Point2, end: Point2): void {
  const kit = getMainKit(builder.town);
  const enlargement = getNearEnlargement(kit);
  const lot = getLot(kit, enlargement);
  const frontage = toForegroundLine(side, [start, end]);
  const outward = Math.sign(frontage[0][0]);
  const yaw = getHeading(getTangent(frontage, 0)) + (outward > 0 ? 180 : 0);
  const [[startX, startZ]] = offsetPolyline(frontage, (outward * lot.depth) / 2);
  const [directionX, directionZ] = getTangent(frontage, 0);
  for (let along = getDistance(start, end) - lot.width / 2; along > 0; along -= lot.width) {
    tryAddHouse(builder, [startX + directionX * along, startZ + directionZ * along], yaw, {kit, enlargement, hasShop: true});
  }
}

function addGarland({builder, side}: Foreground, [across, distance]: Point2, width: number): void {
  const {decorations, profile} = builder.town;
  const garland = decorations.garland ?? (profile.hasExtraDecorations ? BULB_GARLAND : undefined);
  if (garland) builder.addObject({type: 'structure', ...garland, width, height: 6, depth: 1}, [across * side, -distance], {yaw: 10 * side});
}

function addDistantPeople({builder, depth}: Foreground, count: number): void {
  scatterPeople(builder, {x: 0, z: -(depth + 28) / 2, width: 24, depth: Math.max(6, depth - 28)}, count);
}

export function addSquare(foreground: Foreground): void {
  const {builder, side, depth} = foreground;
  const center: Point2 = [-2.4 * side, -27];
  builder.coverLand(builder.surfaces.plaza, {x: 0, z: -depth / 2, width: 80, depth: depth + 20}, LIFTS.lawn);
  for (const radius of [4.6, 7.4, 10.2, 13, 15.8]) {
    for (const arc of clipPolyline(createRing(center, radius), 0.8, point => builder.isOnLand(point, 1)))
      builder.addStrip(arc, {surface: builder.surfaces.setts, width: 0.7, lift: LIFTS.inlay});
  }
  addShops(foreground, [7.6, 14], [8.2, 32]);
  tryAddFurnishing(builder, 'fountain', center);
  addWalkers(builder, createCurve(foreground, [-14, 20], [-3, 21.5], [2.6, 25], [3, 34], [-1, depth]), 2);
  addFurnishings(
    foreground,
    [
      ['cafe', 4.4, 15.5],
      ['cafe', 4.9, 19.5],
      ['cafe', 5.2, 24],
      ['candelabra', -4.3, 16],
      ['cart', -6, 18.4],
      ['family', -1.6, 15.6],
      ['couple', 1.5, 18.6],
      ['pigeons', 1.2, 14.6],
      ['planter', 3.6, 12.6],
      ['tree', -10.6, 27],
      ['lamp', 5.6, 31],
      ['lamp', -7.5, 34],
      ['stall', -10, 38],
    ],
    [
      ['flowers', -4.2, 12.8],
      ['person', -3, 19],
      ['couple', -7, 23.5],
      ['stall', 7, 39],
      ['family', 0.5, 33],
    ],
  );
  addGarland(foreground, [-1, 33], 24);
  addDistantPeople(foreground, 12);
}

export function addBoulevard(foreground: Foreground): void {
  const {builder} = foreground;
  const halfWidth = 3;
  const road = createCurve(foreground, [-2.6, -12], [-1.6, 8], [-0.8, 20], [1.5, 30], [9, 36.5], [26, 38], [70, 36]);
  addPathway(builder, road, 2 * halfWidth, getRoadSurface(builder));
  if (!builder.town.transport.isCarFree) addCenterDashes(builder, road.slice(1));
  for (const curbSide of SIDES) builder.addLowWall(offsetPolyline(road, curbSide * (halfWidth + 0.1)), 0.28, 0.22);
  addTraffic(builder, road, halfWidth / 2);
  addShops(foreground, [6.8, 12], [7.6, 28]);
  addWalkers(builder, createCurve(foreground, [-8, 14], [-6, 22], [-3.6, 32], [4, 41]), 2);
  addFurnishings(
    foreground,
    [
      ['candelabra', 2.9, 17.5],
      ['couple', 3.6, 14.6],
      ['cafe', 5, 20.5],
      ['family', 5.6, 26],
      ['planter', 2.7, 12.4],
      ['tree', -9.4, 24],
      ['lamp', -5.1, 17.5],
      ['person', -5.6, 15.6],
      ['lamp', -3.6, 28],
      ['cart', -8, 30],
      ['tree', -14, 38],
      ['stall', -7.4, 37],
    ],
    [
      ['person', 4.6, 17.4],
      ['flowers', -7.2, 20.5],
      ['cafe', -10.6, 32],
      ['couple', -6.6, 26.5],
      ['lamp', 4, 40.5],
    ],
  );
  addGarland(foreground, [-1, 27], 20);
  addDistantPeople(foreground, 10);
}

export function addGarden(foreground: Foreground): void {
  const {builder, depth} = foreground;
  const path = createCurve(foreground, [0.6, 4], [0.6, 13], [-0.8, 21], [0.4, 30], [0, depth + 2]);
  builder.coverLand(builder.surfaces.lawn, {x: 0, z: -depth / 2, width: 80, depth}, LIFTS.lawn);
  builder.addStrip(path, {surface: builder.surfaces.plaza, width: 4.4, lift: LIFTS.road});
  for (const edgeSide of SIDES) builder.addLowWall(offsetPolyline(path, edgeSide * 2.25), 0.22, 0.2);
  addWalkers(builder, createCurve(foreground, [-12, 24.5], [-3, 24.5], [-0.4, 28], [0.2, depth]), 2);
  addFurnishings(
    foreground,
    [
      ['family', 0.9, 15.6],
      ['couple', -1.7, 20],
      ['person', 1, 24],
      ['candelabra', 3.7, 16.5],
      ['lamp', -3.2, 18],
      ['bench', -4.4, 20.6],
      ['cart', 3.6, 23],
      ['lamp', 3, 28],
      ['lamp', -2.6, 33],
      ['tree', -9, 21.5],
      ['tree', 10, 25],
      ['tree', -13.5, 35],
      ['tree', 15, 39],
      ['cafe', 6.6, 30],
      ['cafe', -6.4, 31],
      ['flowers', -4.6, 14],
      ['flowers', 5.6, 15],
      ['flowers', 6, 20],
      ['flowers', -6, 17.5],
    ],
    [
      ['pigeons', 0.2, 12.6],
      ['fountain', -8, 39],
      ['stall', 8.5, 37],
      ['couple', 1.6, 32],
    ],
  );
  for (const borderSide of SIDES) addFlowerBorder(builder, offsetPolyline(path, borderSide * 3.3));
  addGarland(foreground, [0, 31], 24);
  addDistantPeople(foreground, 8);
}

/** The ground starts to rise at this distance. */
export const STAIRCASE_START = 21;

export function addStaircase(foreground: Foreground): void {
  const {builder, depth} = foreground;
  const halfWidth = 4.2;
  addSteps(builder, [STAIRCASE_START, depth + 4], 2 * halfWidth, distance => [0, -distance]);
  builder.coverLand(builder.surfaces.plaza, {x: 0, z: -STAIRCASE_START / 2, width: 40, depth: STAIRCASE_START + 6}, LIFTS.lawn);
  addWalkers(builder, createCurve(foreground, [-12, 17], [-4, 17.4], [4, 17.4], [12, 17]), 1);
  addFurnishings(
    foreground,
    [
      ['cart', 4.6, 15.2],
      ['couple', -2.2, 15],
      ['flowers', -4.3, 13.4],
      ['pigeons', 1.6, 14.6],
      ['candelabra', -4.9, 20],
      ['candelabra', 4.9, 20],
      ['family', 1.6, 24],
      ['couple', -2, 28],
      ['person', 0.6, 32],
      ['couple', 2.2, 36],
      ['lamp', -4.8, 31],
      ['lamp', 4.8, 31],
      ['tree', -11, 25],
      ['tree', 11.5, 27],
    ],
    [
      ['person', -2.8, 22.5],
      ['family', -1.5, 38],
      ['planter', 3, 12.4],
      ['cafe', -6.4, 19],
    ],
  );
  for (const across of [-5.8, 5.8]) addFlowerBorder(builder, createCurve(foreground, [across, STAIRCASE_START], [across * 1.1, depth]));
  addGarland(foreground, [0, 22], 22);
}

/** The edge of the near bank, from under the camera to the side of the picture. */
export const EMBANKMENT_EDGE = smoothCurve(listPoints([-6, -60], [-4, -20], [-2.6, 2], [-1.2, 13], [1.4, 19.5], [6, 24], [16, 27], [40, 29], [100, 32], [300, 40]));

export function addEmbankment(foreground: Foreground): void {
  const {builder, side} = foreground;
  const edge = toForegroundLine(side, EMBANKMENT_EDGE);
  builder.addStrip(offsetPolyline(edge, 1.6 * side), {surface: builder.surfaces.setts, width: 0.6, lift: LIFTS.inlay});
  addBorder(builder, 'balustrade', offsetPolyline(edge, 0.55 * side), 0.8);
  addFurnishings(
    foreground,
    [
      ['couple', 1.7, 16],
      ['candelabra', 3.9, 19.6],
      ['cafe', 5, 16.2],
      ['tree', 9, 21.5],
      ['person', 5.6, 22.4],
      ['flowers', 4.2, 12.8],
    ],
    [
      ['pigeons', 1.4, 13.4],
      ['family', 6.6, 20],
    ],
  );
  for (const [across, distance] of listPoints([-6, 29], [-3, 42])) tryMoorBoat(builder, [across * side, -distance], 90 - 65 * side, pickSmallBoat(builder), 0.85);
}

export function addMeadow(foreground: Foreground): void {
  const {builder, depth} = foreground;
  const trail = createCurve(foreground, [1, 4], [1, 14], [-2, 24], [2, 34], [0, depth]);
  builder.addStrip(trail, {surface: builder.surfaces.plaza, width: 2.6, lift: LIFTS.road});
  addFurnishings(foreground, [
    ['couple', 0.8, 16],
    ['tree', -9, 22],
    ['tree', 10.5, 27],
  ]);
  addWalkers(builder, trail.slice(Math.floor(trail.length / 2)), 1);
  for (const point of trail) builder.roadways.addDisc(point, 1.3);
  scatterIn(builder.random, {x: 0, z: -30, width: 18, depth: 18}, 5, point => tryAddOutdoorProp(builder, point, 0.9));
  scatterTrees(builder, createDisc(0, -depth, 40), 20);
}

export function addAirfield({builder, side, depth}: Foreground): void {
  addRunwayStrip(builder, [0, 26 - depth], {length: 130, yaw: -6 * side, scale: 1.2});
}

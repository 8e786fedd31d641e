import {type Field, getDistance, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {offsetPolyline, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {type LandmarkPlacement, measureLandmark, type SizedLandmark} from '@veduta/painter/compose/views/landmarks/placement';
import {getSpanLength} from '@veduta/painter/compose/views/landmarks/siteChannel';
import {getLot, getMainKit, tryAddHouse} from '@veduta/painter/compose/views/scenery/houses';
import {getRoadSurface} from '@veduta/painter/compose/views/scenery/roads';
import {getShadeTree, tryAddTree} from '@veduta/painter/compose/views/scenery/trees';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {type Channel, createChannelField, type Gorge} from '@veduta/painter/compose/views/world/geography';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {isBridge, listPoints, type Point2, type Point3, smoothCurve} from '@veduta/painter/models/kit';

/** The most that a gorge's bridge is turned from the camera. Any further, the near cliff would hide it. */
export const MAX_GORGE_YAW = 12;
/** Of the bridge in view units. It leaves the sides of the frame to the cliffs. */
export const GORGE_BRIDGE_WIDTH = 96;

/** `[x, z]` of the gorge's center line behind the bridge. It bends, so that a cliff closes the view through the arch. */
const COURSE = listPoints([0, -24], [8, -60], [42, -110], [130, -180], [240, -700]);
/** `[distance beyond the bridge's end, z]` of the rim that faces the camera. */
const FRONT_RIM = listPoints([500, 20], [70, 17], [24, 11], [8, 4], [2.5, -3]);
const PLATEAU_HALF_WIDTH = 800;
/** A fraction of the bridge's length. */
const RIVER_WIDTH_FRACTION = 0.6;
/** In the bridge's own units. */
const CLIFF = {width: 9, depth: 10, spacing: 5.6};
const CLIFF_COLOR = 0xb0947c;
const CLIFF_VARIANT_COUNT = 3;
/** From the bridge. Farther cliffs and houses are hidden or too small to need more than the plateau's wall. */
const MAX_DRESSED_DISTANCE = 170;
const ROAD_LENGTH = 90;
const TREE_COUNT = 60;

/** Measures the one landmark of a street or a close-up. A gorge's bridge leaves its own cliffs out, because `addGorge` raises its banks. */
export function measureLoneLandmark(instance: LandmarkInstance): SizedLandmark {
  const {landmark, reference} = instance;
  return measureLandmark(landmark.site === 'gorge' && reference.type === 'landmark' ? {...instance, reference: {...reference, hasRamps: false}} : instance);
}

function containsPoint(polygon: Polyline, [x, z]: Point2): boolean {
  const crossings = polygon.filter(([startX, startZ], index) => {
    const [endX, endZ] = polygon[(index + 1) % polygon.length];
    return startZ > z !== endZ > z && x < startX + ((endX - startX) * (z - startZ)) / (endZ - startZ);
  });
  return crossings.length % 2 === 1;
}

function createPlateauField(rims: readonly Polyline[], plateaus: readonly Polyline[]): Field {
  const rimFields = rims.map(rim => createChannelField(rim.map(([x, z]): Point3 => [x, z, 0])));
  return (x, z) => Math.min(...rimFields.map(field => field(x, z))) * (plateaus.some(plateau => containsPoint(plateau, [x, z])) ? -1 : 1);
}

/** Returns the plateaus that a gorge's bridge joins and the river between them, or undefined for any other landmark. */
export function createGorge({landmark, object}: LandmarkPlacement): Gorge | undefined {
  if (landmark.site !== 'gorge') return undefined;
  const half = (getSpanLength(landmark) * object.scale) / 2;
  const bend = object.yaw < 0 ? -1 : 1;
  const toScene = ([x, z]: Point2): Point2 => toPlanPoint(object, x, z);
  const rims = SIDES.map(side => [...FRONT_RIM.map(([x, z]): Point2 => [side * (half + x), z]), ...COURSE.map(([x, z]): Point2 => [bend * x + side * (half + 2), z])].map(toScene));
  const plateaus = SIDES.map((side, index) => {
    const outline = [...rims[index], toScene([side * PLATEAU_HALF_WIDTH, COURSE[COURSE.length - 1][1]])];
    return side < 0 ? outline.reverse() : outline;
  });
  const riverHalf = half * RIVER_WIDTH_FRACTION;
  const river: Channel = smoothCurve([
    [0, 20, riverHalf],
    [object.x / 2, object.z / 2, riverHalf * 1.1],
    [object.x, object.z, riverHalf],
    ...COURSE.slice(0, -1).map(([x, z]): Point3 => [...toScene([bend * x, z]), riverHalf]),
  ]);
  return {level: landmark.deck.height * object.scale, cliffReach: (CLIFF.depth * object.scale) / 2, rims, plateaus, river, getRimDistance: createPlateauField(rims, plateaus)};
}

/** Adds the plateaus with their cliffs, the road to the bridge, a row of houses on each rim, and woods below that start `woodsDistance` from the camera. */
export function addGorge(builder: WorldBuilder, woodsDistance: number): void {
  const {geography, placements, surfaces, random, town} = builder;
  const {gorge} = geography;
  const [{landmark, object}] = placements;
  if (!gorge || !isBridge(landmark)) return;
  const {level, rims, plateaus, getRimDistance} = gorge;
  const {scale} = object;
  const isDressed = (point: Point2): boolean => getDistance(point, [object.x, object.z]) < MAX_DRESSED_DISTANCE && builder.isInFrame(point, CLIFF.width * scale, level);
  builder.slabs.push({surface: surfaces.country, wall: {color: CLIFF_COLOR, material: 'rock'}, bottom: 0, top: level, polygons: plateaus.map(outline => [[...outline]])});

  for (const side of SIDES) {
    const getRoadPoint = (distance: number): Point2 => toPlanPoint(object, side * ((getSpanLength(landmark) * scale) / 2 + distance), 0);
    const [x, z] = getRoadPoint(ROAD_LENGTH / 2);
    builder.addPatch(getRoadSurface(builder), {x, z, width: ROAD_LENGTH, depth: landmark.deck.width * scale, yaw: object.yaw}, LIFTS.road);
    for (const {point} of listStations([getRoadPoint(0), getRoadPoint(ROAD_LENGTH)], 2)) builder.roadways.addDisc(point, 2);
  }

  const cliff = {type: 'structure', id: 'cliff', width: CLIFF.width, height: landmark.deck.height, depth: CLIFF.depth, color: CLIFF_COLOR} as const;
  const lot = getLot(getMainKit(town));
  for (const rim of rims) {
    for (const {point, heading} of listStations(rim, CLIFF.spacing * scale).filter(({point}) => isDressed(point))) {
      const extents = {radius: (CLIFF.width * scale) / 2, height: level};
      builder.addInstance(cliff, point, {...extents, variant: random.nextInteger(1, CLIFF_VARIANT_COUNT), y: 0, yaw: heading + random.nextBetween(-12, 12), scale});
    }
    const frontages = SIDES.map(side => offsetPolyline(rim, side * lot.depth * 0.9));
    for (const {point, heading} of frontages.flatMap(line => listStations(line, lot.width / 2))) {
      if (getRimDistance(...point) < 0 && isDressed(point)) tryAddHouse(builder, point, heading, {hasShop: false});
    }
  }

  builder.clearings.push((x, z) => -getRimDistance(x, z));
  const depth = MAX_DRESSED_DISTANCE / 2 - object.z - woodsDistance;
  const woods = {x: object.x, z: -woodsDistance - depth / 2, width: MAX_DRESSED_DISTANCE, depth};
  builder.coverLand(surfaces.lawn, woods, LIFTS.lawn);
  scatterIn(random, woods, TREE_COUNT, point => getRimDistance(...point) > 0 && tryAddTree(builder, point, {species: getShadeTree(town), radius: random.nextBetween(1.6, 3)}), 12);
}

import {EMPTY_FIELD, type Field, type Footprint} from '@veduta/painter/compose/geometry/fields';
import type {Polyline} from '@veduta/painter/compose/geometry/polylines';
import type {MeasuredLandmark} from '@veduta/painter/compose/sites/subjects';
import type {Town} from '@veduta/painter/compose/town/town';
import {createCircle, listPoints, movePolygon, type Point2, type Random, sampleRange} from '@veduta/painter/models/kit';

/** Lines that cross the land run out to this coordinate, well beyond its edge. */
export const OFF_LAND = 70;

/** From the water's edge to the middle of a road that follows it. */
export const SHORE_ROAD_DISTANCE = 5.4;

export type ShoreType = 'quay' | 'bank' | 'beach';

/** The position and yaw of a landmark bridge. */
export interface Crossing {
  center: Point2;
  yaw: number;
}

/**
 * The broad lines of a composition, drawn before anything is placed. The camera sees the corner (50, 50) at the front, (-50, 50) on the left and
 * (50, -50) on the right.
 */
export interface Plan {
  /** Negative beyond the edge of the level land. A beach or bank lies inside this region. */
  water: Field;
  waterType: 'none' | 'pond' | 'canal' | 'river' | 'open';
  shore: ShoreType;
  /** The middle of each river or canal, where boats travel. */
  channels: Polyline[];
  /** Landmarks avoid these where they can, and cut them where they cannot. */
  streets: Polyline[];
  /** Lines from a river island to the bank. One of them gets a footbridge. */
  footbridgeLines: Polyline[];
  /** Where landmarks should stand, the leading one's first. */
  lots: Point2[];
  /** The streets are drawn around the first lot, so its landmark must stay centred on it. */
  isLeadCentered: boolean;
  /** The way that the landmark on the first lot should face. */
  leadYaw: number;
  /** The camera is not quite on the diagonal, so a few plans work only one way round. Mirroring them exchanges their lots. */
  isMirrorable: boolean;
  /** One for each span among the subjects, in their order. */
  crossings: Crossing[];
  /** Each lies within the one before it. */
  terraces: Field[];
  parks: Footprint[];
  /** The line of a town wall, if any. */
  wall: Polyline;
  /** A straight track across the land. */
  railway: Footprint | null;
  runway: Footprint | null;
  /** How far a waterfront landmark may stand out in the water, on land that is added for it. */
  reclaimableWidth: number;
}

export interface PlanContext {
  town: Town;
  subjects: readonly MeasuredLandmark[];
  random: Random;
}

export type DrawPlan = (context: PlanContext) => Plan;

export function createPlan(parts: Partial<Plan> & Pick<Plan, 'lots'>): Plan {
  return {
    water: EMPTY_FIELD,
    waterType: 'none',
    shore: 'quay',
    channels: [],
    streets: [],
    footbridgeLines: [],
    isLeadCentered: false,
    leadYaw: 0,
    isMirrorable: true,
    crossings: [],
    terraces: [],
    parks: [],
    wall: [],
    railway: null,
    runway: null,
    reclaimableWidth: 0,
    ...parts,
  };
}

export function createLineAlongX(z: number, startX = -OFF_LAND, endX = OFF_LAND): Polyline {
  return listPoints([startX, z], [endX, z]);
}

export function createLineAlongZ(x: number, startZ = -OFF_LAND, endZ = OFF_LAND): Polyline {
  return listPoints([x, startZ], [x, endZ]);
}

export function createRing(center: Point2, radius: number): Polyline {
  const ring = movePolygon(createCircle(radius, 40), ...center);
  return [...ring, ring[0]];
}

/** A gentle wave that crosses the land towards +x, around `z`. */
export function createWave(z: number, amplitude: number, phase: number): Polyline {
  return sampleRange(21, (fraction): Point2 => {
    const x = (2 * fraction - 1) * OFF_LAND;
    return [x, z + amplitude * Math.sin(x / 27 + phase)];
  });
}

function mapPlan(plan: Plan, mapPoint: (point: Point2) => Point2, mapField: (field: Field) => Field): Plan {
  function mapCenter(footprint: Footprint): Footprint {
    const [x, z] = mapPoint([footprint.x, footprint.z]);
    return {...footprint, x, z};
  }
  return {
    ...plan,
    water: mapField(plan.water),
    channels: plan.channels.map(line => line.map(mapPoint)),
    streets: plan.streets.map(line => line.map(mapPoint)),
    footbridgeLines: plan.footbridgeLines.map(line => line.map(mapPoint)),
    lots: plan.lots.map(mapPoint),
    crossings: plan.crossings.map(crossing => ({...crossing, center: mapPoint(crossing.center)})),
    terraces: plan.terraces.map(mapField),
    parks: plan.parks.map(mapCenter),
    railway: plan.railway && mapCenter(plan.railway),
    runway: plan.runway && mapCenter(plan.runway),
    wall: plan.wall.map(mapPoint),
  };
}

/** Exchanges left and right by swapping x and z. Models and light are never mirrored. */
export function mirrorPlan(plan: Plan): Plan {
  if (!plan.isMirrorable) return {...plan, lots: plan.lots.toReversed()};
  const mirrored = mapPlan(
    plan,
    ([x, z]) => [z, x],
    field => (x, z) => field(z, x),
  );
  return {
    ...mirrored,
    leadYaw: 90 - plan.leadYaw,
    crossings: mirrored.crossings.map(crossing => ({...crossing, yaw: 90 - crossing.yaw})),
    railway: mirrored.railway && {...mirrored.railway, yaw: 90 - (mirrored.railway.yaw ?? 0)},
    runway: mirrored.runway && {...mirrored.runway, yaw: 90 - (mirrored.runway.yaw ?? 0)},
    parks: mirrored.parks.map(park => ({...park, width: park.depth, depth: park.width})),
  };
}

export function movePlan(plan: Plan, offsetX: number, offsetZ: number): Plan {
  return mapPlan(
    plan,
    ([x, z]) => [x + offsetX, z + offsetZ],
    field => (x, z) => field(x - offsetX, z - offsetZ),
  );
}

/** Three landmarks need all the land that there is. */
export function isCrowded({landmarks}: Town): boolean {
  return landmarks.length > 2;
}

export function hasIsland({landmarks}: Town): boolean {
  return landmarks.some(({landmark}) => landmark.site === 'island');
}

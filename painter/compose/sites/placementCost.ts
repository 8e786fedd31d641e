import {FAR, type Field, type Footprint, getCircumradius, getMagnitude, getRectangleGap} from '@veduta/painter/compose/geometry/fields';
import type {Projection} from '@veduta/painter/compose/geometry/projection';
import type {Plan} from '@veduta/painter/compose/plans/plan';
import {getHiddenFraction, type Placement} from '@veduta/painter/compose/sites/placement';
import {needsLot, needsWater} from '@veduta/painter/compose/sites/subjects';
import {USUAL_LIGHT_AZIMUTH, type Viewpoint} from '@veduta/painter/compose/sites/viewpoint';
import {getEdgeDistance, ROAD, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {clamp, getCosine, getSine, isBridge, isOffshore, type Landmark, type Point2} from '@veduta/painter/models/kit';
import {SAFE_VIEW} from '@veduta/painter/models/scene/camera';

/** The ground that subjects are placed on. */
export interface SiteContext {
  plan: Plan;
  projection: Projection;
  /** Points along the plan's streets. */
  streetPoints: readonly Point2[];
  /** The height that hills and mountains would have if nothing stood in their way. */
  getReliefHeight: Field;
  viewpoint: Viewpoint;
}

/** Covers trim that a silhouette leaves out, such as antennas and cornices. */
const SAFE_MARGIN = 1;
const EDGE_MARGIN = 0.8;
const ISLAND_EDGE_MARGIN = 5;
/** From an island landmark's footprint to the far side of the water around it. */
export const ISLAND_WATER_WIDTH = 8.5;
/** The scene cuts a backdrop off at the land's outline. The camera cannot see that cut on the back edges, up to this coordinate. */
const BACK_EDGE_END = 32;
const BACKDROP_OVERHANG = 8;
const WATER_MARGIN = 0.8;
const BROADSIDE_YAW = 26;
/** Turned further from the light, in degrees, a backdrop shades the town. */
const MAX_SUNLIT_TURN = 95;
/** A backdrop stands at least this far behind every other landmark. */
const MIN_BACKDROP_SETBACK = 14;
/** A waterfront landmark has at most a promenade between itself and the water. */
const MAX_WATER_GAP = 3.5;
const SIDE_WATER_PENALTY = 9;
const MIN_GAP = 2;
const TALL_HEIGHT = 58;
/** A landmark that is modelled this many times as high as another must also stand higher. */
const CLEARLY_TALLER_RATIO = 1.25;
const STREET_MARGIN = ROAD.width / 2 + 1.1;
/** Sights that are nearer than this in the picture, from centre to centre, read as one. */
const MIN_VIEW_SEPARATION = 28;

/** Costs per unit of distance, unless a name says otherwise. */
const WEIGHTS = {
  targetOffset: 2,
  lotOffset: 0.35,
  centeredLotOffset: 3,
  reliefHeight: 1.2,
  waterfrontDistance: 1.8,
  waterfrontDetachment: 2,
  islandOnLand: 2.5,
  backdropEdgeOffset: 1.2,
  backdropDepth: 0.7,
  backdropYawPerDegree: 0.25,
  backdropIntrusion: 4,
  crowding: 0.8,
  spanOverlap: 5,
  /** A tall landmark in the foreground looks lower than those behind it. */
  tallInFront: 0.7,
  heightInversion: 2,
};
/** Costs of a flaw that is there or not, or of the whole of a fraction. */
const PENALTIES = {cutStreet: 14, noRoundabout: 12, shadedFront: 3, shadedBackdrop: 90, backdropShrinkage: 60, occlusion: 260};
/** Of the first, second and third power of the fraction by which a landmark shrinks. */
const SHRINKAGE_WEIGHTS = [50, 160, 500];
/** How much it matters that a landmark is hidden. A town may cover a mountain's foot. */
const OCCLUSION_WEIGHTS: Record<Landmark['site'], number> = {backdrop: 0.6, hilltop: 0.6, span: 1.4, gorge: 1, ground: 1, waterfront: 1, island: 1};
/** A bridge is partly air. */
const BRIDGE_OPACITY = 0.85;

/** The least distance from the water at which a landmark may stand. It is negative where land may be added for it. */
function getWaterMargin({site}: Landmark, reclaimableWidth: number): number {
  if (site === 'island') return -FAR;
  return site === 'waterfront' ? WATER_MARGIN - reclaimableWidth : WATER_MARGIN;
}

/** Returns by how much a placement breaks a rule: it is off the land, in the water, away from the water that it needs, or outside the safe region. It stops counting above `limit`. */
export function getViolation({subject, silhouette, footprint, x, z, scale, viewX, viewY}: Placement, {water, railway, reclaimableWidth}: Plan, limit = Infinity): number {
  const footViewY = isOffshore(subject.landmark) ? viewY + WATER_LEVEL : viewY;
  let violation =
    Math.max(0, SAFE_VIEW.left + SAFE_MARGIN - viewX - silhouette.left * scale) +
    Math.max(0, viewX + silhouette.right * scale + SAFE_MARGIN - SAFE_VIEW.right) +
    Math.max(0, SAFE_VIEW.bottom - footViewY - silhouette.bottom * scale) +
    Math.max(0, viewY + silhouette.top * scale + SAFE_MARGIN - SAFE_VIEW.top);
  if (isBridge(subject.landmark)) return violation;
  if (railway) violation += Math.max(0, MIN_GAP - getRectangleGap(footprint, railway));
  const waterMargin = getWaterMargin(subject.landmark, reclaimableWidth);
  const edgeMargin = subject.landmark.site === 'island' ? ISLAND_EDGE_MARGIN : EDGE_MARGIN;
  let waterGap = Infinity;
  for (const point of silhouette.footprintPoints) {
    if (violation > limit) return violation;
    const pointX = x + point[0] * scale;
    const pointZ = z + point[1] * scale;
    const mayOverhang = subject.landmark.site === 'backdrop' && Math.max(pointX, pointZ) < BACK_EDGE_END;
    const waterDistance = water(pointX, pointZ);
    violation += Math.max(0, (mayOverhang ? -BACKDROP_OVERHANG : edgeMargin) - getEdgeDistance(pointX, pointZ), waterMargin - waterDistance);
    waterGap = Math.min(waterGap, waterDistance);
  }
  return needsWater(subject) ? violation + Math.max(0, waterGap - MAX_WATER_GAP) : violation;
}

/** The least distance from the points of one footprint to another footprint. */
function getGap({silhouette, x, z, scale}: Placement, {getDistance}: Placement): number {
  let gap = Infinity;
  for (const point of silhouette.footprintPoints) gap = Math.min(gap, getDistance(x + point[0] * scale, z + point[1] * scale));
  return gap;
}

function getMoatWidth({subject}: Placement): number {
  return subject.landmark.site === 'island' ? ISLAND_WATER_WIDTH - 1 : 0;
}

/** Returns by how much two footprints overlap or crowd each other. */
export function getPairViolation(first: Placement, second: Placement): number {
  const minGap = MIN_GAP + Math.max(getMoatWidth(first), getMoatWidth(second));
  const isFarApart = second.getDistance(first.footprint.x, first.footprint.z) > getCircumradius(first.footprint) + minGap;
  return isFarApart ? 0 : Math.max(0, minGap - Math.min(getGap(first, second), getGap(second, first)));
}

function getStreetCost({getDistance}: Placement, {streetPoints, plan}: SiteContext): number {
  let intrusion = 0;
  for (const point of streetPoints) intrusion = Math.max(intrusion, STREET_MARGIN - getDistance(point[0], point[1]));
  // A street that is cut is lost whatever the depth of the cut, and with it a landmark bridge loses its traffic.
  const weight = plan.crossings.length > 0 || plan.isLeadCentered ? 2 : 1;
  return intrusion > 0 ? weight * (PENALTIES.cutStreet + Math.min(intrusion, 8)) : 0;
}

/** The distance from the middle of a subject's front to the water. Water along another side counts as further away. */
function getWaterfrontDistance({footprint, silhouette}: Placement, {water}: Plan): number {
  const frontX = footprint.x + (getSine(silhouette.yaw) * footprint.width) / 2;
  const frontZ = footprint.z + (getCosine(silhouette.yaw) * footprint.depth) / 2;
  const sideDistance = Math.max(0, water(footprint.x, footprint.z) - (footprint.width + footprint.depth) / 4);
  return Math.min(water(frontX, frontZ), sideDistance + SIDE_WATER_PENALTY);
}

function getWaterfrontCost(placement: Placement, plan: Plan): number {
  const {footprint} = placement;
  const detachment = Math.max(0, -plan.water(footprint.x, footprint.z) - Math.min(footprint.width, footprint.depth) / 2);
  return WEIGHTS.waterfrontDistance * clamp(getWaterfrontDistance(placement, plan), 0, 40) + WEIGHTS.waterfrontDetachment * detachment;
}

/** The radius of a ring road around a footprint, to the middle of the road. */
export function getRoundaboutRadius(footprint: Footprint): number {
  return getCircumradius(footprint) + STREET_MARGIN;
}

export function hasRoomForRoundabout(footprint: Footprint, {water}: Plan): boolean {
  const {x, z} = footprint;
  return Math.min(getEdgeDistance(x, z), water(x, z)) > getRoundaboutRadius(footprint) + STREET_MARGIN;
}

export function isSunlit({silhouette}: Pick<Placement, 'silhouette'>, {lightAzimuth = USUAL_LIGHT_AZIMUTH}: Viewpoint): boolean {
  return Math.abs(silhouette.yaw - lightAzimuth) <= MAX_SUNLIT_TURN;
}

/** A backdrop stands against either of the land's back edges, and faces both the camera and the light. */
function getBackdropCost(placement: Placement, viewpoint: Viewpoint): number {
  const {x, z, groundDepth, silhouette} = placement;
  const broadsideYaw = viewpoint.isMirrored ? 90 - BROADSIDE_YAW : BROADSIDE_YAW;
  return (
    WEIGHTS.backdropEdgeOffset * (Math.min(x, z) + 40) +
    WEIGHTS.backdropDepth * (groundDepth + 45) +
    WEIGHTS.backdropYawPerDegree * Math.abs(silhouette.yaw - broadsideYaw) +
    (isSunlit(placement, viewpoint) ? 0 : PENALTIES.shadedBackdrop)
  );
}

/** Rates one placement on its own. A lower cost is better. */
export function getPlacementCost(placement: Placement, lot: Point2 | undefined, context: SiteContext): number {
  const {subject, footprint, scale, silhouette, viewX} = placement;
  const {plan, viewpoint} = context;
  if (isBridge(subject.landmark)) return 0;
  const shrinkage = 1 - scale / subject.idealScale;
  let cost = subject.importance * shrinkage * (SHRINKAGE_WEIGHTS[0] + shrinkage * (SHRINKAGE_WEIGHTS[1] + shrinkage * SHRINKAGE_WEIGHTS[2])) + getStreetCost(placement, context);
  cost += WEIGHTS.reliefHeight * Math.max(0, context.getReliefHeight(footprint.x, footprint.z - footprint.depth / 2));
  if (lot) cost += getMagnitude(footprint.x - lot[0], footprint.z - lot[1]) * (plan.isLeadCentered && lot === plan.lots[0] ? WEIGHTS.centeredLotOffset : WEIGHTS.lotOffset);
  if (subject.landmark.site === 'waterfront') cost += subject.importance * getWaterfrontCost(placement, plan);
  if (subject.landmark.site === 'island') cost += WEIGHTS.islandOnLand * Math.max(0, plan.water(footprint.x, footprint.z) + footprint.width / 2 + ISLAND_WATER_WIDTH);
  if (silhouette.height * subject.idealScale > TALL_HEIGHT) cost += WEIGHTS.tallInFront * Math.max(0, placement.groundDepth);
  if (subject.landmark.apron === 'round' && !hasRoomForRoundabout(footprint, plan)) cost += PENALTIES.noRoundabout;
  if (subject.targetViewX !== undefined) cost += WEIGHTS.targetOffset * Math.abs(viewX - subject.targetViewX);
  if (subject.landmark.site === 'backdrop') return cost + PENALTIES.backdropShrinkage * shrinkage + getBackdropCost(placement, viewpoint);
  const preferredYaw = lot === plan.lots[0] ? plan.leadYaw : viewpoint.sunlitYaw;
  return silhouette.yaw === preferredYaw ? cost : cost + PENALTIES.shadedFront;
}

/** Returns how much of `target` is lost behind `occluder`. */
export function getOcclusion(target: Placement, occluder: Placement): number {
  return getHiddenFraction(target, occluder) * OCCLUSION_WEIGHTS[target.subject.landmark.site] * (isBridge(occluder.subject.landmark) ? BRIDGE_OPACITY : 1);
}

/** Returns by how much `placement`, if it is a backdrop, stands too far forward of `other`. */
function getBackdropIntrusion(placement: Placement, other: Placement): number {
  return placement.subject.landmark.site === 'backdrop' ? Math.max(0, placement.groundDepth + MIN_BACKDROP_SETBACK - other.groundDepth) : 0;
}

/** Returns by how much `other` overtops `placement`, if `placement` is a building that is clearly the taller. */
function getHeightInversion(placement: Placement, other: Placement): number {
  const isClearlyTaller = needsLot(placement.subject) && needsLot(other.subject) && placement.silhouette.height > other.silhouette.height * CLEARLY_TALLER_RATIO;
  return isClearlyTaller ? Math.max(0, other.silhouette.height * other.scale - placement.silhouette.height * placement.scale) : 0;
}

/** Returns how far `placement`, if it is an island, reaches into the part of the picture under or over the span `other`. It would seem to stand on the bridge. */
function getSpanOverlap(placement: Placement, other: Placement): number {
  if (placement.subject.landmark.site !== 'island' || !isBridge(other.subject.landmark)) return 0;
  const halfWidth = ((other.silhouette.right - other.silhouette.left) / 2) * other.scale;
  return Math.max(0, halfWidth - Math.abs(placement.viewX - other.viewX));
}

/** Rates how two placements sit together. */
export function getPairCost(first: Placement, second: Placement): number {
  const hasSpan = isBridge(first.subject.landmark) || isBridge(second.subject.landmark);
  const crowding = hasSpan ? 0 : Math.max(0, MIN_VIEW_SEPARATION - Math.abs(first.viewX - second.viewX));
  return (
    PENALTIES.occlusion * (getOcclusion(first, second) + getOcclusion(second, first)) +
    WEIGHTS.crowding * crowding +
    WEIGHTS.spanOverlap * (getSpanOverlap(first, second) + getSpanOverlap(second, first)) +
    WEIGHTS.heightInversion * (getHeightInversion(first, second) + getHeightInversion(second, first)) +
    WEIGHTS.backdropIntrusion * (getBackdropIntrusion(first, second) + getBackdropIntrusion(second, first))
  );
}

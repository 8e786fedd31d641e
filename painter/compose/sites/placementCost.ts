import {type Field, type Footprint, getCircumradius, getMagnitude, getRectangleGap} from '@veduta/painter/compose/geometry/fields';
import {type Projection} from '@veduta/painter/compose/geometry/projection';
import type {Plan} from '@veduta/painter/compose/plans/plan';
import {getHiddenFraction, type Placement} from '@veduta/painter/compose/sites/placement';
import {USUAL_LIGHT_AZIMUTH, type Viewpoint} from '@veduta/painter/compose/sites/viewpoint';
import {getEdgeDistance, ROAD} from '@veduta/painter/models/ground/dimensions';
import {clamp, getCosine, getSine, type Point2} from '@veduta/painter/models/kit';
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
/** The scene cuts a backdrop off at the land's outline. The camera cannot see that cut on the back edges, up to this coordinate. */
const BACK_EDGE_END = 32;
const BACKDROP_OVERHANG = 8;
const WATER_MARGIN = 0.8;
const BROADSIDE_YAW = 26;
/** Turned further from the light, in degrees, a backdrop shades the town. */
const MAX_SUNLIT_TURN = 95;
/** A backdrop stands at least this far behind every other landmark. */
const MIN_BACKDROP_SETBACK = 14;
/** Per view unit between a subject and its `targetViewX`. */
const TARGET_WEIGHT = 2;
const SIDE_WATER_PENALTY = 9;
const MIN_GAP = 2;
const STREET_MARGIN = ROAD.width / 2 + 1.1;
/** Sights that are nearer than this in the picture, from centre to centre, read as one. */
const MIN_VIEW_SEPARATION = 28;

/** Returns by how much a placement breaks a rule: it is off the land, in the water or outside the safe region. */
export function getViolation({subject, silhouette, footprint, x, z, scale, viewX, viewY}: Placement, {water, railway, reclaimableWidth}: Plan): number {
  let violation =
    Math.max(0, SAFE_VIEW.left + SAFE_MARGIN - viewX - silhouette.left * scale) +
    Math.max(0, viewX + silhouette.right * scale + SAFE_MARGIN - SAFE_VIEW.right) +
    Math.max(0, SAFE_VIEW.bottom - viewY - silhouette.bottom * scale) +
    Math.max(0, viewY + silhouette.top * scale + SAFE_MARGIN - SAFE_VIEW.top);
  if (subject.landmark.site === 'span') return violation;
  if (railway) violation += Math.max(0, MIN_GAP - getRectangleGap(footprint, railway));
  const waterMargin = WATER_MARGIN - (subject.landmark.site === 'waterfront' ? reclaimableWidth : 0);
  for (const point of silhouette.footprintPoints) {
    const pointX = x + point[0] * scale;
    const pointZ = z + point[1] * scale;
    const mayOverhang = subject.landmark.site === 'backdrop' && Math.max(pointX, pointZ) < BACK_EDGE_END;
    violation += Math.max(0, (mayOverhang ? -BACKDROP_OVERHANG : EDGE_MARGIN) - getEdgeDistance(pointX, pointZ), waterMargin - water(pointX, pointZ));
  }
  return violation;
}

/** The least distance from the points of one footprint to another footprint. */
function getGap({silhouette, x, z, scale}: Placement, {getDistance}: Placement): number {
  let gap = Infinity;
  for (const point of silhouette.footprintPoints) gap = Math.min(gap, getDistance(x + point[0] * scale, z + point[1] * scale));
  return gap;
}

/** Returns by how much two footprints overlap or crowd each other. */
export function getPairViolation(first: Placement, second: Placement): number {
  const isFarApart = second.getDistance(first.footprint.x, first.footprint.z) > getCircumradius(first.footprint) + MIN_GAP;
  return isFarApart ? 0 : Math.max(0, MIN_GAP - Math.min(getGap(first, second), getGap(second, first)));
}

function getStreetCost({getDistance}: Placement, {streetPoints, plan}: SiteContext): number {
  let intrusion = 0;
  for (const point of streetPoints) intrusion = Math.max(intrusion, STREET_MARGIN - getDistance(point[0], point[1]));
  // A street that is cut is lost whatever the depth of the cut, and with it a landmark bridge loses its traffic.
  const weight = plan.crossings.length > 0 || plan.isLeadCentered ? 2 : 1;
  return intrusion > 0 ? weight * (14 + Math.min(intrusion, 8)) : 0;
}

/** The distance from the middle of a subject's front to the water. Water along another side counts as further away. */
export function getWaterfrontDistance({footprint, silhouette}: Placement, {water}: Plan): number {
  const frontX = footprint.x + (getSine(silhouette.yaw) * footprint.width) / 2;
  const frontZ = footprint.z + (getCosine(silhouette.yaw) * footprint.depth) / 2;
  const sideDistance = Math.max(0, water(footprint.x, footprint.z) - (footprint.width + footprint.depth) / 4);
  return Math.min(water(frontX, frontZ), sideDistance + SIDE_WATER_PENALTY);
}

function getWaterfrontCost(placement: Placement, plan: Plan): number {
  const {footprint} = placement;
  const detachment = Math.max(0, -plan.water(footprint.x, footprint.z) - Math.min(footprint.width, footprint.depth) / 2);
  return 1.8 * clamp(getWaterfrontDistance(placement, plan), 0, 40) + 2 * detachment;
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
  return 1.2 * (Math.min(x, z) + 40) + 0.7 * (groundDepth + 45) + 0.25 * Math.abs(silhouette.yaw - broadsideYaw) + (isSunlit(placement, viewpoint) ? 0 : 90);
}

/** Rates one placement on its own. A lower cost is better. */
export function getPlacementCost(placement: Placement, lot: Point2 | undefined, context: SiteContext): number {
  const {subject, footprint, scale, silhouette, viewX} = placement;
  const {plan, viewpoint} = context;
  if (subject.landmark.site === 'span') return 0;
  const shrinkage = 1 - scale / subject.idealScale;
  let cost = subject.importance * (50 * shrinkage + 160 * shrinkage ** 2 + 500 * shrinkage ** 3) + getStreetCost(placement, context);
  cost += 0.5 * Math.max(0, context.getReliefHeight(footprint.x, footprint.z - footprint.depth / 2));
  if (lot) cost += getMagnitude(footprint.x - lot[0], footprint.z - lot[1]) * (plan.isLeadCentered && lot === plan.lots[0] ? 3 : 0.35);
  if (subject.landmark.site === 'waterfront') cost += subject.importance * getWaterfrontCost(placement, plan);
  if (subject.landmark.apron === 'round' && !hasRoomForRoundabout(footprint, plan)) cost += 12;
  if (subject.targetViewX !== undefined) cost += TARGET_WEIGHT * Math.abs(viewX - subject.targetViewX);
  if (subject.landmark.site === 'backdrop') return cost + 60 * shrinkage + getBackdropCost(placement, viewpoint);
  const preferredYaw = lot === plan.lots[0] ? plan.leadYaw : viewpoint.sunlitYaw;
  return silhouette.yaw === preferredYaw ? cost : cost + 3;
}

/** Returns how much of `target` is lost behind `occluder`. A town may cover a mountain's foot, and a bridge is mostly air. */
export function getOcclusion(target: Placement, occluder: Placement): number {
  const targetWeight = {backdrop: 0.6, hilltop: 0.6, span: 1.4, gorge: 1.4, ground: 1, waterfront: 1, island: 1}[target.subject.landmark.site];
  return getHiddenFraction(target, occluder) * targetWeight * (occluder.subject.landmark.site === 'span' ? 0.85 : 1);
}

/** Returns by how much `placement`, if it is a backdrop, stands too far forward of `other`. */
function getBackdropIntrusion(placement: Placement, other: Placement): number {
  return placement.subject.landmark.site === 'backdrop' ? Math.max(0, placement.groundDepth + MIN_BACKDROP_SETBACK - other.groundDepth) : 0;
}

/** Rates how two placements sit together. */
export function getPairCost(first: Placement, second: Placement): number {
  const hasSpan = first.subject.landmark.site === 'span' || second.subject.landmark.site === 'span';
  const crowding = hasSpan ? 0 : Math.max(0, MIN_VIEW_SEPARATION - Math.abs(first.viewX - second.viewX));
  return 260 * (getOcclusion(first, second) + getOcclusion(second, first)) + 0.8 * crowding + 4 * (getBackdropIntrusion(first, second) + getBackdropIntrusion(second, first));
}

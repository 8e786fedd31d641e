import type {Size} from '@veduta/domain/framing';
import type {ViewBounds} from '@veduta/painter/compose/crops';
import {type Field, getDistance, getGradient, getRectangleGap} from '@veduta/painter/compose/geometry/fields';
import {resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy, sumBy} from '@veduta/painter/compose/geometry/ranking';
import {buryHillFoot, fitLandmark, getSlenderness, type LandmarkPlacement, placeLandmark, type SizedLandmark} from '@veduta/painter/compose/views/landmarks/placement';
import {getSpanLength} from '@veduta/painter/compose/views/landmarks/siteChannel';
import {MAX_LANDMARK_TOP} from '@veduta/painter/compose/views/shot';
import {findCrossing} from '@veduta/painter/compose/views/world/crossings';
import {createWaterField, type Geography, getCenterLine, needsWater} from '@veduta/painter/compose/views/world/geography';
import {limitShoreHeight} from '@veduta/painter/compose/views/world/ground';
import {isBridge, type Landmark, type Point2, type SpanLandmark} from '@veduta/painter/models/kit';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import type {ViewProjection} from '@veduta/painter/models/scene/viewProjection';

/** Where a plan would like a landmark, and its largest size in view units. */
interface LandmarkSlot {
  point: Point2;
  size: Size;
}

interface Arrangement {
  projection: ViewProjection;
  geography: Geography;
  /** The points at which a landmark may stand. */
  candidates: readonly Point2[];
  /** `rank` counts the landmarks that stand in the town, from 0 for the leading one. */
  getSlot: (landmark: SizedLandmark, rank: number) => LandmarkSlot;
  bridgePoint: Point2;
  backdropSlots: readonly LandmarkSlot[];
  yaw: number;
  /** A small building that its slot would enlarge beyond this scale dwarfs the houses, so it gives up half of the excess. A tower may be larger. */
  usualMaxScale: number;
  /** In scene units. Only a backdrop may stand further away, because the land ends soon behind it. */
  maxDistance?: number;
}

/** Each weight is the cost of one unit of its fault. */
const COST_WEIGHTS = {
  /** Per scene unit from the slot. */
  displacement: 0.012,
  /** Per fraction of the smaller outline that another landmark overlaps. */
  overlap: 16,
  /** Per view unit by which two landmarks are nearer than `MIN_AXIS_GAP` to one vertical line. */
  stacking: 0.11,
  /** Per view unit by which the leading landmark is further than `MAX_LEAD_OFFSET` from the middle. */
  eccentricity: 0.25,
  /** Per scene unit by which two footprints are too close. */
  collision: 1,
  /** Per view unit outside the frame's margin. */
  cropping: 0.25,
  /** Per scene unit beyond the arrangement's `maxDistance`. */
  excessDistance: 0.5,
  /** Per scene unit from where the landmark's site wants the waterline. */
  shore: 0.12,
  /** For a waterfront landmark whose water lies directly behind it. */
  hiddenWater: 1.2,
  /** Per fraction by which a landmark is smaller than its slot. */
  shrinkage: 3,
  /** Per fraction by which a bridge is longer than its waterway is wide. */
  skew: 5,
} as const;

const FRAME_REACH = VIEW.width / 2 - 8;
/** The town's name is lettered below this view y. */
const MIN_BASE = getViewHeight(0.1);
const MIN_FOOTPRINT_GAP = 5;
const MIN_AXIS_GAP = 34;
const MAX_LEAD_OFFSET = 24;
/** Further away, a landmark appears smaller than its slot, though not as much as perspective would make it. */
const FULL_SIZE_MAGNIFICATION = 0.75;
const SIZE_FACTORS = [1, 0.75];
const BRIDGE_YAWS = [-45, -30, -15, 0, 15, 30, 45];
/** Only this many candidates, the best by position, are projected into the picture. */
const SHORTLIST_LENGTH = 48;

interface Option {
  placement: LandmarkPlacement;
  cost: number;
}

function getOverlapArea(first: ViewBounds, second: ViewBounds): number {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.top, second.top) - Math.max(first.bottom, second.bottom);
  return Math.max(0, width) * Math.max(0, height);
}

function getSharedArea(first: LandmarkPlacement, second: LandmarkPlacement): number {
  return sumBy(first.slices, slice => sumBy(second.slices, other => getOverlapArea(slice, other)));
}

function getPictureCost(placement: LandmarkPlacement, others: readonly LandmarkPlacement[]): number {
  const {bounds, footprint, landmark} = placement;
  const cropping = landmark.site === 'backdrop' ? 0 : Math.max(0, bounds.right - FRAME_REACH, -FRAME_REACH - bounds.left, MIN_BASE - bounds.bottom);
  const overlap = sumBy(others, other => getSharedArea(placement, other) / Math.min(getSharedArea(placement, placement), getSharedArea(other, other)));
  const collision = sumBy(others, other => Math.max(0, MIN_FOOTPRINT_GAP - getRectangleGap(footprint, other.footprint)));
  const stacking = sumBy(others, other => Math.max(0, MIN_AXIS_GAP - Math.abs(placement.centerX - other.centerX)));
  return stacking * COST_WEIGHTS.stacking + cropping * COST_WEIGHTS.cropping + overlap * COST_WEIGHTS.overlap + collision * COST_WEIGHTS.collision;
}

function getDistanceCost({landmark, footprint}: LandmarkPlacement, {maxDistance = Infinity}: Arrangement): number {
  return landmark.site === 'backdrop' ? 0 : Math.max(0, -footprint.z - maxDistance) * COST_WEIGHTS.excessDistance;
}

function getSiteCost({site}: Landmark, water: Field, point: Point2, radius: number): number {
  const shoreDistance = water(...point);
  if (site === 'island') return Math.max(0, shoreDistance + radius * 2.2) * 2 * COST_WEIGHTS.shore;
  if (site !== 'waterfront') return Math.max(0, radius * 1.3 - shoreDistance) * COST_WEIGHTS.shore;
  return Math.abs(shoreDistance - radius) * COST_WEIGHTS.shore + Math.max(0, getGradient(water, ...point)[1]) * COST_WEIGHTS.hiddenWater;
}

/** A waterfront landmark turns to its water, as far as the camera still sees its front. */
function getFacingYaw({site}: Landmark, water: Field, point: Point2, defaultYaw: number): number {
  if (site !== 'waterfront') return defaultYaw;
  const [inlandX] = getGradient(water, ...point);
  return Math.abs(inlandX) < 0.3 ? defaultYaw : -Math.sign(inlandX) * Math.abs(defaultYaw);
}

function listStandingOptions(sized: SizedLandmark, slot: LandmarkSlot, water: Field, {projection, geography, candidates, yaw, usualMaxScale}: Arrangement): Option[] {
  const {landmark} = sized;
  const {footprint, object} = fitLandmark(sized, {point: slot.point, y: 0, yaw}, slot.size, projection);
  const radius = (footprint.width + footprint.depth) / 4;
  const shortlist = [slot.point, ...candidates]
    .map(point => ({point, cost: getDistance(point, slot.point) * COST_WEIGHTS.displacement + getSiteCost(landmark, water, point, radius)}))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, SHORTLIST_LENGTH);
  return shortlist.flatMap(({point, cost}) => {
    const y = needsWater(landmark) ? 0 : limitShoreHeight(geography.getElevation?.(...point) ?? 0, water(...point) - radius * 1.6);
    const pose = {point, y, yaw: getFacingYaw(landmark, water, point, yaw)};
    const distanceFactor = (projection.projectPoint([point[0], y, point[1]]).scale / FULL_SIZE_MAGNIFICATION) ** 0.6;
    const recession = Math.min(1, distanceFactor, Math.sqrt((usualMaxScale * (1 + 0.6 * getSlenderness(sized))) / object.scale));
    return SIZE_FACTORS.map(factor => ({
      placement: fitLandmark(sized, pose, {width: slot.size.width * factor * recession, height: slot.size.height * factor * recession}, projection),
      cost: cost + (1 - factor) * COST_WEIGHTS.shrinkage,
    }));
  });
}

function listBridgeOptions(sized: SizedLandmark, bridge: SpanLandmark, water: Field, {projection, geography, bridgePoint}: Arrangement): Option[] {
  const points = geography.channels.flatMap(channel => resamplePolyline(getCenterLine(channel), 14));
  const shortlist = points.sort((first, second) => getDistance(first, bridgePoint) - getDistance(second, bridgePoint)).slice(0, SHORTLIST_LENGTH / 2);
  const crossings = shortlist.flatMap(point => BRIDGE_YAWS.flatMap(yaw => findCrossing(water, point, yaw) ?? []));
  return crossings.map(({point, yaw, length}) => ({
    placement: placeLandmark(sized, {point, y: 0, yaw}, length / getSpanLength(bridge), projection),
    cost: getDistance(point, bridgePoint) * COST_WEIGHTS.displacement + Math.abs(length / (2 * water(...point)) + 1) * COST_WEIGHTS.skew,
  }));
}

function listBackdropOptions(sized: SizedLandmark, water: Field, {projection, backdropSlots}: Arrangement): Option[] {
  return backdropSlots.map(({point, size}, index) => ({placement: fitLandmark(sized, {point, y: 0, yaw: 0}, size, projection), cost: index * 0.1 + Number(water(...point) < 0)}));
}

/** Bridges have the fewest possible sites, so they choose first. */
function getPriority({landmark}: SizedLandmark): number {
  if (isBridge(landmark)) return 0;
  return landmark.site === 'backdrop' ? 1 : 2;
}

/** Finds each landmark a site of its kind from which it shows beside the others. The result keeps the order of `landmarks`. */
export function arrangeLandmarks(landmarks: readonly SizedLandmark[], arrangement: Arrangement): LandmarkPlacement[] {
  const water = createWaterField(arrangement.geography);
  const standing = landmarks.filter(({landmark}) => !isBridge(landmark) && landmark.site !== 'backdrop');
  const placements = new Map<SizedLandmark, LandmarkPlacement>();

  function listOptions(sized: SizedLandmark): Option[] {
    if (isBridge(sized.landmark)) return listBridgeOptions(sized, sized.landmark, water, arrangement);
    if (sized.landmark.site === 'backdrop') return listBackdropOptions(sized, water, arrangement);
    return listStandingOptions(sized, arrangement.getSlot(sized, standing.indexOf(sized)), water, arrangement);
  }

  for (const sized of landmarks.toSorted((first, second) => getPriority(first) - getPriority(second))) {
    const others = [...placements.values()];
    const options = listOptions(sized).filter(({placement}) => placement.bounds.top < getViewHeight(MAX_LANDMARK_TOP) + 1);
    const getLeadCost = ({centerX}: LandmarkPlacement): number => (sized === landmarks[0] ? Math.max(0, Math.abs(centerX) - MAX_LEAD_OFFSET) * COST_WEIGHTS.eccentricity : 0);
    const best = findMinBy(options, ({placement, cost}) => cost + getPictureCost(placement, others) + getLeadCost(placement) + getDistanceCost(placement, arrangement));
    if (!best) throw new Error(`The plan has no site for landmark "${sized.reference.id}".`);
    placements.set(sized, best.placement);
  }
  const [lead, ...others] = landmarks.flatMap(sized => placements.get(sized) ?? []);
  const {x, z, width} = lead.footprint;
  return [buryHillFoot(lead, limitShoreHeight(Infinity, water(x, z) - width / 2), arrangement.projection), ...others];
}

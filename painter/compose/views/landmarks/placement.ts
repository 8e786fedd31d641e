import type {Size} from '@veduta/domain/framing';
import type {ViewBounds} from '@veduta/painter/compose/crops';
import {type Footprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {sumBy} from '@veduta/painter/compose/geometry/ranking';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {MAX_LANDMARK_TOP} from '@veduta/painter/compose/views/shot';
import {
  clamp,
  createEllipse,
  createLandmarkModel,
  createRectangle,
  DEFAULT_MAX_HIDDEN_FRACTION,
  interpolate,
  isBridge,
  type Landmark,
  measureModel,
  type ModelMeasurements,
  movePolygon,
  type Point2,
  type ProfileSlice,
  type Range,
  rotatePlan,
  scalePolygon,
  smoothStep,
} from '@veduta/painter/models/kit';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import type {LayoutObject} from '@veduta/painter/models/scene/layout';
import type {ViewProjection} from '@veduta/painter/models/scene/viewProjection';

const FIT_ITERATION_COUNT = 3;
/** In square view units. */
const MAX_SUBJECT_AREAS = {landmark: 7200, centrepiece: 6000};
const BURIED_HILL_FRACTION = 0.62;

export interface SizedLandmark extends LandmarkInstance {
  size: ModelMeasurements;
}

/** `point` is the center of the footprint. */
interface LandmarkPose {
  point: Point2;
  y: number;
  yaw: number;
}

export interface LandmarkPlacement {
  landmark: Landmark;
  object: LayoutObject & {scale: number};
  footprint: Footprint;
  /** Of the ground around the footprint. */
  groundLevel: number;
  /** Its outline in the picture, as a stack of boxes. */
  slices: ViewBounds[];
  bounds: ViewBounds;
  /** The view x of its visual center, and half of its usual width. */
  centerX: number;
  halfWidth: number;
  /** The fractions of its height that nearer objects may hide, at its center and at its sides. */
  hiddenFractions: Range;
}

export function measureLandmark(instance: LandmarkInstance): SizedLandmark {
  const {landmark, reference, seed} = instance;
  return {...instance, size: measureModel(createLandmarkModel(landmark, reference.type === 'landmark' ? reference : {}), seed)};
}

export function hasRoundFoot(landmark: Landmark): boolean {
  return landmark.site === 'backdrop' || ('hill' in landmark && landmark.hill !== undefined);
}

/** Rises from 0 for a landmark that is no higher than wide to 1 for a tower. */
export function getSlenderness({size}: SizedLandmark): number {
  return smoothStep(0.9, 2.2, size.height / Math.max(size.width, size.depth));
}

/** Returns the factor by which a very flat landmark, such as a stadium, is widened so that it still rises above the street's life. */
export function getFlatnessAllowance({size}: SizedLandmark): number {
  return interpolate(1.28, 1, smoothStep(0.35, 0.6, size.height / size.width));
}

export function uniteViewBounds(boxes: readonly ViewBounds[]): ViewBounds {
  return boxes.reduce((union, box) => ({
    left: Math.min(union.left, box.left),
    right: Math.max(union.right, box.right),
    bottom: Math.min(union.bottom, box.bottom),
    top: Math.max(union.top, box.top),
  }));
}

export function placeLandmark({landmark, reference, seed, size}: SizedLandmark, {point, y, yaw}: LandmarkPose, scale: number, projection: ViewProjection): LandmarkPlacement {
  const [width, depth] = [size.width * scale, size.depth * scale];
  const footprint = {x: point[0], z: point[1], width, depth, yaw, cornerRadius: hasRoundFoot(landmark) ? Math.min(width, depth) / 2 : 0};
  const [x, z] = toPlanPoint(footprint, (-(size.minX + size.maxX) / 2) * scale, (-(size.minZ + size.maxZ) / 2) * scale);
  const hillHeight = 'hill' in landmark ? (landmark.hill?.height ?? 0) : 0;

  function projectSlice(slice: ProfileSlice): ViewBounds {
    const {minX, maxX, minZ, maxZ} = slice;
    const plan = slice.bottom < hillHeight ? createEllipse(maxX - minX, maxZ - minZ, 12) : createRectangle(maxX - minX, maxZ - minZ);
    const corners = movePolygon(plan, (minX + maxX) / 2, (minZ + maxZ) / 2);
    const edges = movePolygon(rotatePlan(scalePolygon(corners, scale), yaw), x, z).map(([cornerX, cornerZ]) => {
      const [foot, head] = [slice.bottom, slice.top].map(height => projection.projectPoint([cornerX, y + height * scale, cornerZ]));
      return {left: foot.x, right: foot.x, bottom: foot.y, top: head.y};
    });
    return uniteViewBounds(edges);
  }

  const slices = size.profile.map(projectSlice);
  const widthSum = sumBy(slices, ({left, right}) => right - left);
  // The eye goes to a landmark's top, so a tower beside a hall counts for more than the hall.
  const weighted = slices.map(({left, right}, index) => ({middle: (left + right) / 2, weight: Math.sqrt(right - left) * (index + 1)}));
  const hiddenFraction = Math.min(landmark.maxHiddenFraction ?? DEFAULT_MAX_HIDDEN_FRACTION, DEFAULT_MAX_HIDDEN_FRACTION);
  return {
    landmark,
    object: {model: reference, seed, x, y, z, yaw, scale},
    footprint,
    groundLevel: y,
    slices,
    bounds: uniteViewBounds(slices),
    centerX: sumBy(weighted, ({middle, weight}) => middle * weight) / sumBy(weighted, ({weight}) => weight),
    halfWidth: sumBy(slices, ({left, right}) => (right - left) ** 2) / widthSum / 2,
    hiddenFractions: [hiddenFraction, hiddenFraction + 0.12],
  };
}

/** Places a landmark as large as fits in a `width` and `height` in view units, and below the app's text. */
export function fitLandmark(landmark: SizedLandmark, pose: LandmarkPose, {width, height}: Size, projection: ViewProjection): LandmarkPlacement {
  const foot = projection.projectPoint([pose.point[0], pose.y, pose.point[1]]);
  const maxHeight = Math.max(1, Math.min(height, getViewHeight(MAX_LANDMARK_TOP) - foot.y));
  let placement = placeLandmark(landmark, pose, Math.min(maxHeight / landmark.size.height, width / landmark.size.width) / foot.scale, projection);
  for (let iteration = 1; iteration < FIT_ITERATION_COUNT; iteration++) {
    const {bounds, object} = placement;
    placement = placeLandmark(landmark, pose, object.scale * Math.min(maxHeight / (bounds.top - foot.y), width / (bounds.right - bounds.left)), projection);
  }
  return placement;
}

/** Like `fitLandmark`, but moves the landmark sideways until its visual center is at `viewX`, as far as the frame and its `overflow` in view units allow. */
export function fitLandmarkAt(landmark: SizedLandmark, pose: LandmarkPose, size: Size, viewX: number, projection: ViewProjection, overflow = 0): LandmarkPlacement {
  const reach = Math.max(size.width, VIEW.width - 14) / 2 + overflow;
  let placement = fitLandmark(landmark, pose, size, projection);
  for (let iteration = 1; iteration < FIT_ITERATION_COUNT; iteration++) {
    const {centerX, bounds, footprint} = placement;
    const shift = clamp(viewX - centerX, -reach - bounds.left, reach - bounds.right) / projection.projectPoint([footprint.x, pose.y, footprint.z]).scale;
    placement = fitLandmark(landmark, {...pose, point: [footprint.x + shift, footprint.z]}, size, projection);
  }
  return placement;
}

/** Like `fitLandmarkAt`, but a bulky landmark stays narrower than `size`, because blank walls do not carry a picture. */
export function fitSubjectAt(subject: SizedLandmark, pose: LandmarkPose, size: Size, viewX: number, projection: ViewProjection, overflow = 0): LandmarkPlacement {
  const placement = fitLandmarkAt(subject, pose, size, viewX, projection, overflow);
  const {slices, bounds} = placement;
  const area = (sumBy(slices, ({left, right}) => right - left) * (bounds.top - bounds.bottom)) / slices.length;
  const maxArea = MAX_SUBJECT_AREAS[subject.reference.type];
  if (area < maxArea || isBridge(subject.landmark) || hasRoundFoot(subject.landmark)) return placement;
  return fitLandmarkAt(subject, pose, {...size, width: (bounds.right - bounds.left) * Math.sqrt(maxArea / area)}, viewX, projection, overflow);
}

/** Raises the ground around a hilltop landmark by at most `maxRise`, so that the town climbs the lower part of its hill. */
export function buryHillFoot(placement: LandmarkPlacement, maxRise: number, projection: ViewProjection): LandmarkPlacement {
  const {landmark, object, footprint, bounds} = placement;
  if (landmark.site !== 'hilltop') return placement;
  const {height, radius, summitRadius} = landmark.hill;
  const fraction = Math.min(BURIED_HILL_FRACTION, maxRise / (height * object.scale));
  const diameter = 2 * interpolate(radius, summitRadius, fraction) * object.scale;
  const rim = projection.projectPoint([footprint.x, object.y + height * object.scale, footprint.z + summitRadius * object.scale]);
  const hiddenFraction = Math.max(placement.hiddenFractions[0], (rim.y - bounds.bottom) / (bounds.top - bounds.bottom) + 0.04);
  return {
    ...placement,
    footprint: {...footprint, width: diameter, depth: diameter, cornerRadius: diameter / 2},
    groundLevel: object.y + fraction * height * object.scale,
    hiddenFractions: [hiddenFraction, hiddenFraction + 0.12],
  };
}

/** Returns the scene y up to which an object of `radius` may rise at `point` without hiding too much of a landmark behind it. */
export function getSightLimit(projection: ViewProjection, placements: readonly LandmarkPlacement[], [x, z]: Point2, radius: number, maxHiddenFraction = 1): number {
  const foot = projection.projectPoint([x, 0, z]);
  let limit = Infinity;
  for (const {footprint, bounds, centerX, halfWidth, hiddenFractions} of placements) {
    const offset = Math.max(0, Math.abs(foot.x - centerX) - radius * foot.scale) / halfWidth;
    if (z < footprint.z || offset > 1) continue;
    const viewY = interpolate(bounds.bottom, bounds.top, Math.min(maxHiddenFraction, interpolate(...hiddenFractions, offset ** 2)));
    limit = Math.min(limit, (viewY - foot.y) / (projection.projectPoint([x, 1, z]).y - foot.y));
  }
  return limit;
}

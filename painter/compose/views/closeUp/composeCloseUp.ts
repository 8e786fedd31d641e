import {createBoxField, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {listCloseUpPlans, type CloseUpPlan} from '@veduta/painter/compose/views/closeUp/closeUpPlans';
import {STAIRCASE_START} from '@veduta/painter/compose/views/closeUp/foregrounds';
import {addGorge, createGorge, GORGE_BRIDGE_WIDTH, MAX_GORGE_YAW, measureLoneLandmark} from '@veduta/painter/compose/views/landmarks/gorge';
import {addLandmarkGrounds, reserveLandmarkGrounds} from '@veduta/painter/compose/views/landmarks/landmarkGrounds';
import {
  buryHillFoot,
  fitLandmarkAt,
  fitSubjectAt,
  getFlatnessAllowance,
  getSlenderness,
  type LandmarkPlacement,
  type SizedLandmark,
} from '@veduta/painter/compose/views/landmarks/placement';
import {createSiteChannel} from '@veduta/painter/compose/views/landmarks/siteChannel';
import {addBoatCourse, addChannelBoats, addForegroundBoat, pickLowBoat, scatterBoats} from '@veduta/painter/compose/views/life/boats';
import {addGroundDecorations} from '@veduta/painter/compose/views/life/decorations';
import {createNearBank} from '@veduta/painter/compose/views/life/foreground';
import {addDistricts} from '@veduta/painter/compose/views/scenery/districts';
import {listRanges} from '@veduta/painter/compose/views/scenery/ranges';
import {addAvenues} from '@veduta/painter/compose/views/scenery/roads';
import {addShores} from '@veduta/painter/compose/views/scenery/shores';
import {createLevelShot, getEyeHeight, getFramedHeight, hasTitleBand, MAX_LANDMARK_TOP, type Shot, type ViewInput} from '@veduta/painter/compose/views/shot';
import {composeOpenSky} from '@veduta/painter/compose/views/sky';
import {chooseVariation, type Side, SIDES} from '@veduta/painter/compose/views/variation';
import {finishWorld, type StagedView} from '@veduta/painter/compose/views/world/finishWorld';
import {createHill, createTownOutline, hasSlopes, sumHills} from '@veduta/painter/compose/views/world/geography';
import {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {clamp, isBridge, listPoints, type Range, smoothCurve} from '@veduta/painter/models/kit';
import {getViewHeight} from '@veduta/painter/models/scene/camera';
import type {HeightSampler} from '@veduta/painter/models/world/terrain';

const FOCAL_LENGTHS = {ground: 190, raised: 250};
/** `viewX` is the landmark's position, `turn` is added to the plan's yaw, and `lift` to its horizon. */
const FRAMINGS = [
  {viewX: 20, turn: 0, lift: 0},
  {viewX: 2, turn: 10, lift: 0.025},
  {viewX: -18, turn: -5, lift: -0.012},
];
type Framing = (typeof FRAMINGS)[number];
/** The sun stands this far off the facade, so that it rakes the ornament. */
const RAKING_ANGLES = {ground: 30, raised: 46};
/** The camera stands where the landmark fills the frame at this scale, within these distances. */
const LANDMARK_SCALE = 1.5;
const DISTANCES: Record<keyof typeof FOCAL_LENGTHS, Range> = {ground: [64, 110], raised: [96, 165]};
/** An embankment needs room for the water before its landmark. */
const NEAR_BANK_DISTANCE = 26;
/** The woods below a gorge start behind any foreground. */
const GORGE_WOODS_DISTANCE = 44;
const ROOFTOP_DISTANCE_FACTOR = 1.38;
/** The horizon crosses the landmark below this fraction of its height. */
const MAX_HORIZON_FRACTION = 0.66;
const WATER_WIDTHS = {narrow: 20, open: 170};
/** Boats and houses keep this fraction of the landmark's distance from the camera, or they would dwarf it. */
const FOREGROUND_FRACTION = 0.58;
/** Multiples of the distance of the ground at the foot of the picture. */
const NEAREST_HOUSE_FACTORS = {open: 0.86, behindTerrace: 1.2};
/** The quay between an ordinary landmark and the water. */
const QUAY_SETBACK = 12;
/** Divided by the landmark's distance, it keeps a near foreground sharp. */
const SLIGHT_BLUR = 10;
const BACKDROP_DISTANCE = 620;
/** In view units. */
const LANDMARK_WIDTHS = {standing: 120, framed: 110, centerpiece: 106, bridge: 150, backdrop: 185};
/** From the ground, shops and trees may hide the ends of a landmark, beyond this half width in view units. */
const OPENING = {halfWidth: 40, hiddenFractions: [0.2, 0.9]} as const;

interface SubjectFraming {
  shot: Shot;
  /** Of the landmark, and of the ground at the foot of the picture. */
  distance: number;
  footerDistance: number;
}

function isOnGround({camera}: CloseUpPlan): boolean {
  return 'footerDistance' in camera;
}

function frameSubject({brief: {style}, town}: ViewInput, plan: CloseUpPlan, framing: Framing, subject: SizedLandmark): SubjectFraming {
  const {size, landmark} = subject;
  const {camera} = plan;
  const cameraType = isOnGround(plan) ? 'ground' : 'raised';
  const focalLength = FOCAL_LENGTHS[cameraType];
  // A low landmark stands higher in the frame, so that it is not lost under the sky.
  const lift = 0.045 * (1 - getSlenderness(subject)) - (hasTitleBand(style) && cameraType === 'raised' ? 0.05 : 0);
  const horizon = getFramedHeight(style, plan.horizon + framing.lift + lift);
  const base = 'base' in camera ? getFramedHeight(style, camera.base + lift) : horizon;
  const viewScale = Math.min(LANDMARK_WIDTHS.standing / (size.width + size.depth / 3), (getViewHeight(MAX_LANDMARK_TOP) - base) / size.height);
  const fittingDistance = clamp((focalLength * LANDMARK_SCALE) / viewScale, ...DISTANCES[cameraType]);

  function createFraming(distance: number, eyeHeight: number, shift: number): SubjectFraming {
    const focusDistance = distance * (landmark.site === 'backdrop' ? 1.5 : 0.92);
    const shot = createLevelShot(style, {eyeHeight, focalLength, shift, focusDistance});
    return {shot, distance, footerDistance: (eyeHeight * focalLength) / (shift - getFramedHeight(style, 0))};
  }

  if ('footerDistance' in camera) {
    const eyeHeight = getEyeHeight(style, {horizon, focalLength, footerDistance: camera.footerDistance});
    return createFraming(fittingDistance + (plan.nearBank ? NEAR_BANK_DISTANCE : 0), eyeHeight, horizon);
  }
  const distance = fittingDistance * (camera.isOverRoofs ? ROOFTOP_DISTANCE_FACTOR : 1) * town.profile.viewDistanceFactor;
  const shift = Math.min(horizon, base + (camera.isOverRoofs ? 0.9 : MAX_HORIZON_FRACTION) * Math.max(56, viewScale * size.height));
  return createFraming(distance, ((shift - base) * distance) / focalLength, shift);
}

function placeSubject(
  subject: SizedLandmark,
  {projection}: Shot,
  maxWidth: number,
  {distance, y, yaw, viewX}: Record<'distance' | 'y' | 'yaw' | 'viewX', number>,
): LandmarkPlacement {
  const {landmark} = subject;
  if (landmark.site === 'backdrop') {
    return fitLandmarkAt(subject, {point: [0, -BACKDROP_DISTANCE], y: 0, yaw: 0}, {width: LANDMARK_WIDTHS.backdrop, height: Infinity}, viewX, projection);
  }
  const bridgeWidth = landmark.site === 'gorge' ? GORGE_BRIDGE_WIDTH : LANDMARK_WIDTHS.bridge;
  const width = isBridge(landmark) ? bridgeWidth : maxWidth * getFlatnessAllowance(subject);
  return fitSubjectAt(
    subject,
    {point: [0, -distance], y, yaw},
    {width: subject.reference.type === 'centrepiece' ? LANDMARK_WIDTHS.centerpiece : width, height: Infinity},
    viewX,
    projection,
  );
}

function addOffshoreBoats(builder: WorldBuilder, distance: number, side: Side): void {
  addBoatCourse(builder, listPoints([-60 * side, -distance * 0.84], [60 * side, -distance * 0.5]), pickLowBoat(builder));
  scatterBoats(builder, {x: 0, z: -distance, width: distance * 0.5, depth: 2 * distance * (1 - FOREGROUND_FRACTION)}, 3);
}

function createRamp(rise: number, topDistance: number): HeightSampler {
  return (_x, z) => rise * clamp((-z - STAIRCASE_START) / (topDistance - STAIRCASE_START), 0, 1);
}

/** Composes one landmark, as large as the frame allows, before its town. */
export function composeCloseUp(input: ViewInput): StagedView {
  const {town, brief} = input;
  const {plan, side, framing} = chooseVariation(input, listCloseUpPlans(town), FRAMINGS);
  const subject = measureLoneLandmark(town.landmarks[0]);
  const {site} = subject.landmark;
  const {shot, distance, footerDistance} = frameSubject(input, plan, framing, subject);
  const yaw = -(site === 'gorge' ? MAX_GORGE_YAW : plan.yaw + framing.turn) * side;
  const fitted = placeSubject(subject, shot, plan.hasShops ? LANDMARK_WIDTHS.framed : LANDMARK_WIDTHS.standing, {
    distance,
    y: plan.rise ?? 0,
    yaw,
    viewX: site === 'gorge' ? 0 : (plan.viewX ?? framing.viewX) * side,
  });
  const placement = isOnGround(plan)
    ? {...fitted, hiddenFractions: OPENING.hiddenFractions, halfWidth: Math.min(fitted.halfWidth, OPENING.halfWidth)}
    : buryHillFoot(fitted, plan.isOffshore ? 0 : Infinity, shot.projection);

  const footprint = site === 'backdrop' ? {x: 0, z: -distance, width: 0, depth: 0, yaw} : placement.footprint;
  const isOffshore = plan.isOffshore ?? (site === 'island' || isBridge(subject.landmark) || (site === 'waterfront' && town.terrain.coast));
  const narrowWidth = site === 'waterfront' ? WATER_WIDTHS.narrow : 0;
  const waterWidth = isOffshore ? WATER_WIDTHS.open : narrowWidth;
  const setback = site === 'waterfront' ? 4 : QUAY_SETBACK;
  const channels = waterWidth > 0 ? [createSiteChannel({...placement, footprint}, {width: waterWidth, setback, flare: town.terrain.coast ? 2.6 : 1})] : [];
  const isOverRoofs = 'isOverRoofs' in plan.camera;
  const townDistance = isOnGround(plan) ? 480 : (isOverRoofs || plan.horizon > 0.4 ? 1100 : 620) * town.profile.viewDistanceFactor;
  const hills = SIDES.map(hillSide => createHill([hillSide * 130, -distance - 270 - 60 * hillSide * side], [200, 190], 34 + 10 * hillSide * side));
  const [, frontZ] = toPlanPoint(footprint, 0, footprint.depth / 2 + 3 + (waterWidth > 0 && !isOffshore ? setback + waterWidth : 0));
  const slopes = [...(hasSlopes(town) && site !== 'backdrop' ? hills : []), ...(plan.rise ? [createRamp(plan.rise, -frontZ)] : [])];
  const gorge = createGorge(placement);
  const geography = {
    gorge,
    channels: gorge ? [gorge.river] : channels,
    nearBank: plan.nearBank && createNearBank(plan.nearBank, side),
    getElevation: slopes.length > 0 && !gorge ? sumHills(...slopes) : undefined,
    townOutline: createTownOutline(brief.place.population, [0, isOnGround(plan) ? -distance / 2 : -distance - 20]),
  };

  const builder = new WorldBuilder(input, shot, geography, [placement]);
  reserveLandmarkGrounds(builder, isOverRoofs ? 4 : 6);
  plan.addForeground?.({builder, side, depth: -frontZ});
  if (isOnGround(plan)) builder.clearings.push(createBoxField({x: 0, z: frontZ / 2, width: 40, depth: -frontZ}));
  // Of a house that stands below the frame, only a huge, blurred part of the roof would show.
  if (isOverRoofs) builder.clearings.push((_x, z) => -z - footerDistance * NEAREST_HOUSE_FACTORS[plan.addForeground ? 'behindTerrace' : 'open']);
  addGorge(builder, GORGE_WOODS_DISTANCE);
  addShores(builder, {treeProbability: 0.6, isBuiltUp: point => !gorge && -point[1] > distance * FOREGROUND_FRACTION});
  if (isOverRoofs && waterWidth === 0) {
    addAvenues(builder, [smoothCurve(listPoints([-22 * side, 20 - footerDistance], [8 * side, frontZ + 22], [70 * side, frontZ - 10], [150 * side, frontZ - 150]))]);
  }
  addGroundDecorations(builder, {x: 0, z: frontZ + 8, width: 40, depth: 16}, isOnGround(plan) ? 0.9 : 1.2);
  addLandmarkGrounds(builder, 7);
  addDistricts(builder, {
    yaw,
    bend: 8,
    distances: [isOffshore ? distance * FOREGROUND_FRACTION : 0, townDistance],
    downtown: {center: [0, -distance - 150], radii: [200, 90], storeys: 12},
    showsStreets: false,
  });
  if (isOffshore && !plan.addForeground) addForegroundBoat(builder, side);
  if (isOffshore) addOffshoreBoats(builder, distance, side);
  else addChannelBoats(builder);

  const hasNearForeground = plan.addForeground !== undefined;
  const optics = {
    blur: site === 'backdrop' || hasNearForeground ? SLIGHT_BLUR / distance : 1.05 * (isOffshore ? 0.45 : 1),
    sharpRange: hasNearForeground ? 1.1 : 0.6,
    hazeStart: Math.max(distance * 1.1, -placement.footprint.z * 0.7),
    hazeLength: 1100,
    shadowDistance: distance * (isOnGround(plan) ? 1.8 : 2.6),
  };
  const sky = composeOpenSky(builder, yaw - RAKING_ANGLES[isOnGround(plan) ? 'ground' : 'raised'] * side);
  return finishWorld(builder, {planId: plan.id, optics, sky}, listRanges(builder, Math.max(620, townDistance), 2.4));
}

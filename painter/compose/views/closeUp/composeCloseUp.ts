import {createBoxField, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {listCloseUpPlans, type CloseUpPlan, getForecourtArea} from '@veduta/painter/compose/views/closeUp/closeUpPlans';
import {addLandmarkGrounds, reserveLandmarkGrounds} from '@veduta/painter/compose/views/landmarks/landmarkGrounds';
import {fitLandmarkAt, getSlenderness, type LandmarkPlacement, measureLandmark, type SizedLandmark} from '@veduta/painter/compose/views/landmarks/placement';
import {createSiteChannel} from '@veduta/painter/compose/views/landmarks/siteChannel';
import {addBoatCourse, addChannelBoats, pickLowBoat, scatterBoats} from '@veduta/painter/compose/views/life/boats';
import {addGroundDecorations} from '@veduta/painter/compose/views/life/decorations';
import {addDistricts} from '@veduta/painter/compose/views/scenery/districts';
import {listRanges} from '@veduta/painter/compose/views/scenery/ranges';
import {addAvenues} from '@veduta/painter/compose/views/scenery/roads';
import {addShores} from '@veduta/painter/compose/views/scenery/shores';
import {createLevelShot, getFramedHeight, hasTitleBand, MAX_LANDMARK_TOP, type Shot, type ViewInput} from '@veduta/painter/compose/views/shot';
import {composeOpenSky} from '@veduta/painter/compose/views/sky';
import {chooseVariation, type Side, SIDES} from '@veduta/painter/compose/views/variation';
import {finishWorld, type StagedView} from '@veduta/painter/compose/views/world/finishWorld';
import {createHill, createTownOutline, hasSlopes, sumHills} from '@veduta/painter/compose/views/world/geography';
import {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {clamp, isBridge, listPoints, type Range, smoothCurve} from '@veduta/painter/models/kit';
import {getViewHeight} from '@veduta/painter/models/scene/camera';

const FOCAL_LENGTH = 250;
/** `viewX` is the landmark's position, and `turn` is added to the plan's yaw. */
const FRAMINGS = [
  {viewX: 20, turn: 0},
  {viewX: 2, turn: 8},
  {viewX: -18, turn: -4},
];
/** The sun stands this far off the facade, so that it rakes the ornament. */
const RAKING_ANGLE = 50;
/** The camera stands where the landmark fills the frame at this scale, within these distances. */
const LANDMARK_SCALE = 1.6;
const DISTANCES: Range = [104, 165];
const ROOFTOP_DISTANCE_FACTOR = 1.4;
const FORECOURT_TURN = 0.3;
/** The horizon crosses the landmark below this fraction of its height. */
const MAX_HORIZON_FRACTION = 0.66;
const WATER_WIDTHS = {narrow: 20, open: 170};
/** Boats and houses keep this fraction of the landmark's distance from the camera, or they would dwarf it. */
const FOREGROUND_FRACTION = 0.58;
/** The quay between an ordinary landmark and the water. */
const QUAY_SETBACK = 12;
const BACKDROP_DISTANCE = 620;
/** In view units. */
const LANDMARK_WIDTHS = {standing: 122, centerpiece: 108, bridge: 150, backdrop: 185};

interface SubjectFraming {
  shot: Shot;
  /** Of the landmark, and of the ground at the foot of the picture. */
  distance: number;
  footerDistance: number;
}

function frameSubject({brief: {style}, town}: ViewInput, plan: CloseUpPlan, subject: SizedLandmark): SubjectFraming {
  const {size, landmark} = subject;
  const slenderness = getSlenderness(subject);
  // A low landmark stands higher in the frame, so that it is not lost under the sky.
  const lift = 0.05 * (1 - slenderness) - (hasTitleBand(style) ? 0.07 : 0);
  const [planHorizon, base] = [plan.horizon, plan.base].map(fraction => getFramedHeight(style, fraction + lift));
  const viewScale = Math.min(LANDMARK_WIDTHS.standing / (size.width + size.depth / 3), (getViewHeight(MAX_LANDMARK_TOP) - base) / size.height);
  const distance = clamp((FOCAL_LENGTH * LANDMARK_SCALE) / viewScale, ...DISTANCES) * (plan.isOverRoofs ? ROOFTOP_DISTANCE_FACTOR : 1) * town.profile.viewDistanceFactor;
  const shift = plan.isOverRoofs ? planHorizon : Math.min(planHorizon, base + MAX_HORIZON_FRACTION * viewScale * size.height);
  const focusDistance = distance * (landmark.site === 'backdrop' ? 1.5 : 0.92);
  return {
    shot: createLevelShot(style, {eyeHeight: ((shift - base) * distance) / FOCAL_LENGTH, focalLength: FOCAL_LENGTH, shift, focusDistance}),
    distance,
    footerDistance: (distance * (shift - base)) / (shift - getFramedHeight(style, 0)),
  };
}

function placeSubject(subject: SizedLandmark, {projection}: Shot, distance: number, yaw: number, viewX: number): LandmarkPlacement {
  const {landmark} = subject;
  if (landmark.site === 'backdrop') {
    return fitLandmarkAt(subject, {point: [0, -BACKDROP_DISTANCE], y: 0, yaw: 0}, {width: LANDMARK_WIDTHS.backdrop, height: Infinity}, viewX, projection);
  }
  const width = isBridge(landmark) ? LANDMARK_WIDTHS.bridge : LANDMARK_WIDTHS.standing;
  return fitLandmarkAt(
    subject,
    {point: [0, -distance], y: 0, yaw},
    {width: subject.reference.type === 'centrepiece' ? LANDMARK_WIDTHS.centerpiece : width, height: Infinity},
    viewX,
    projection,
  );
}

function addOffshoreBoats(builder: WorldBuilder, distance: number, side: Side): void {
  addBoatCourse(builder, listPoints([-60 * side, -distance * 0.84], [60 * side, -distance * 0.54]), pickLowBoat(builder));
  scatterBoats(builder, {x: 0, z: -distance, width: distance * 0.5, depth: 2 * distance * (1 - FOREGROUND_FRACTION)}, 3);
}

/** Composes one landmark, as large as the frame allows, before its town. */
export function composeCloseUp(input: ViewInput): StagedView {
  const {town, brief} = input;
  const {plan, side, framing} = chooseVariation(input, listCloseUpPlans(town), FRAMINGS);
  const subject = measureLandmark(town.landmarks[0]);
  const {site} = subject.landmark;
  const {shot, distance, footerDistance} = frameSubject(input, plan, subject);
  const yaw = -(plan.yaw + framing.turn) * side;
  const placement = placeSubject(subject, shot, distance, yaw, framing.viewX * side);

  const footprint = site === 'backdrop' ? {x: 0, z: -distance, width: 0, depth: 0, yaw} : placement.footprint;
  const isOffshore = plan.isOffshore ?? (site === 'island' || isBridge(subject.landmark) || (site === 'waterfront' && town.terrain.coast));
  const narrowWidth = site === 'waterfront' ? WATER_WIDTHS.narrow : 0;
  const waterWidth = isOffshore ? WATER_WIDTHS.open : narrowWidth;
  const setback = site === 'waterfront' ? 4 : QUAY_SETBACK;
  const channels = waterWidth > 0 ? [createSiteChannel({...placement, footprint}, {width: waterWidth, setback, flare: town.terrain.coast ? 2.6 : 1})] : [];
  const townDistance = (plan.horizon - plan.base > 0.15 ? 1100 : 620) * town.profile.viewDistanceFactor;
  const hills = SIDES.map(hillSide => createHill([hillSide * 130, -distance - 270 - 60 * hillSide * side], [200, 190], 34 + 10 * hillSide * side));
  const geography = {
    channels,
    getElevation: hasSlopes(town) && site !== 'backdrop' ? sumHills(...hills) : undefined,
    townOutline: createTownOutline(brief.place.population, [0, -distance - 20]),
  };

  const builder = new WorldBuilder(input, shot, geography, [placement]);
  const [x, z] = toPlanPoint(footprint, 0, footprint.depth / 2 + 3 + (waterWidth > 0 ? setback + waterWidth : 0));
  // The forecourt is turned less than the landmark, so that its axis stays in the frame.
  const forecourt = {x: footprint.x + (x - footprint.x) * FORECOURT_TURN, z, yaw: yaw * FORECOURT_TURN, depth: -z - footerDistance};
  const forecourtField = createBoxField(getForecourtArea(forecourt, distance));
  reserveLandmarkGrounds(builder, 8);
  const hasForecourt = plan.addForecourt && !isOffshore;
  if (hasForecourt) {
    builder.clearings.push(forecourtField);
    plan.addForecourt?.(builder, forecourt);
  }
  addShores(builder, {treeProbability: 0.6, isBuiltUp: point => -point[1] > distance * FOREGROUND_FRACTION && (!hasForecourt || forecourtField(...point) > 0)});
  if (plan.isOverRoofs && waterWidth === 0)
    addAvenues(builder, [smoothCurve(listPoints([-22 * side, 20 - footerDistance], [8 * side, z + 26], [70 * side, z - 10], [150 * side, z - 150]))]);
  addGroundDecorations(builder, getForecourtArea(forecourt, 30, 60), 1.2);
  addLandmarkGrounds(builder, 9);
  addDistricts(builder, {
    yaw,
    bend: 8,
    distances: [isOffshore ? distance * FOREGROUND_FRACTION : 0, townDistance],
    downtown: {center: [0, -distance - 150], radii: [200, 90], storeys: 12},
    showsStreets: false,
  });
  if (isOffshore) addOffshoreBoats(builder, distance, side);
  else addChannelBoats(builder);

  const optics = {
    blur: site === 'backdrop' ? 0.3 : 1.15,
    sharpRange: 0.42,
    hazeStart: Math.max(distance * 1.1, -placement.footprint.z * 0.7),
    hazeLength: 1100,
    shadowDistance: distance * 2.6,
  };
  const sky = composeOpenSky(builder, yaw - RAKING_ANGLE * side);
  return finishWorld(builder, {planId: plan.id, optics, sky}, listRanges(builder, townDistance, 2.4));
}

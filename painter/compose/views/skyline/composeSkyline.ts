import type {Terrain} from '@veduta/domain/brief';
import type {Size} from '@veduta/domain/framing';
import {createSideField} from '@veduta/painter/compose/geometry/polylines';
import type {Town} from '@veduta/painter/compose/town/town';
import {arrangeLandmarks} from '@veduta/painter/compose/views/landmarks/arrangeLandmarks';
import {addLandmarkGrounds, reserveLandmarkGrounds} from '@veduta/painter/compose/views/landmarks/landmarkGrounds';
import {getSlenderness, measureLandmark, type SizedLandmark} from '@veduta/painter/compose/views/landmarks/placement';
import {addBoatCourse, listFleet, scatterBoats} from '@veduta/painter/compose/views/life/boats';
import {createNearBank} from '@veduta/painter/compose/views/life/foreground';
import {addDistricts} from '@veduta/painter/compose/views/scenery/districts';
import {hasTowers} from '@veduta/painter/compose/views/scenery/houses';
import {listRanges} from '@veduta/painter/compose/views/scenery/ranges';
import {addShores} from '@veduta/painter/compose/views/scenery/shores';
import {createLevelShot, getEyeHeight, getFramedHeight, type ViewInput} from '@veduta/painter/compose/views/shot';
import {composeOpenSky} from '@veduta/painter/compose/views/sky';
import {BRIDGE_INLET, RIVER_BEND, SKYLINE_PLANS, type SkylinePlan, STRAIT_END} from '@veduta/painter/compose/views/skyline/skylinePlans';
import {chooseVariation, type Side} from '@veduta/painter/compose/views/variation';
import {finishWorld, type StagedView} from '@veduta/painter/compose/views/world/finishWorld';
import {createTownOutline, type Geography, hasLandmarkBridge, hasOpenWater} from '@veduta/painter/compose/views/world/geography';
import {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {clamp, interpolate, isBridge, type Point2, type Point3, sampleNoise, sampleRange, smoothCurve} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';

const FOCAL_LENGTH = 250;
/** `lift` raises the horizon by a fraction of the picture's height, and `light` is the sun's angle from the camera's axis. */
const FRAMINGS = [
  {lift: 0, eyeFactor: 1, light: 66, yaw: 24},
  {lift: -0.06, eyeFactor: 0.82, light: 44, yaw: 14},
  {lift: 0.04, eyeFactor: 1.15, light: 76, yaw: 32},
];
/** Even a flat town rises a little, so that each row of houses shows above the one before it. */
const SLOPES: Record<Terrain['relief'], number> = {flat: 0.2, hills: 0.3, mountains: 0.24};
/** The town rises over this distance from the shore. */
const SLOPE_LENGTH = 170;

const NEAR_BANK_FOOTER_DISTANCE = 15;
/** A multiple of the shore's distance. */
const SLOT_DISTANCE = 1.22;
const USUAL_MAX_SCALE = 2.1;
const SLOTS_BESIDE_BRIDGE = [-0.36, -0.74];

/** A town of towers is seen from further away. */
function getShoreDistance(town: Town): number {
  if (hasTowers(town)) return 225;
  return town.size === 'city' ? 135 : 120;
}

function createGeography({brief, town}: ViewInput, plan: SkylinePlan, side: Side, lead: SizedLandmark, toScene: (point: Point2) => Point2): Geography {
  const {nearBank, slope = SLOPES[town.terrain.relief]} = plan;
  // The town stays low behind a low landmark, so that the landmark stands against the sky.
  const slopeFactor = hasTowers(town) ? 0.5 : interpolate(0.55, 1, getSlenderness(lead));
  const shore = smoothCurve(plan.shore.map(toScene));
  const getShoreOffset = createSideField(side > 0 ? shore.reverse() : shore);
  const isStrait = hasLandmarkBridge(town) && hasOpenWater(town);
  const inletLine = hasLandmarkBridge(town) ? [...BRIDGE_INLET, ...(isStrait ? STRAIT_END : RIVER_BEND)] : plan.inlet;
  const bridgeHalfWidth = isBridge(town.landmarks[0].landmark) ? 0.68 : 0.44;
  const inletHalfWidth = Math.abs(toScene([hasLandmarkBridge(town) ? bridgeHalfWidth : 0.27, 1])[0]);
  return {
    channels: inletLine ? [smoothCurve(inletLine.map((point): Point3 => [...toScene(point), inletHalfWidth * (isStrait ? Math.max(1, point[1] * 0.75) : 1)]))] : [],
    openWater: getShoreOffset,
    nearBank: nearBank && createNearBank(nearBank, side),
    getElevation: (x, z) =>
      slope * slopeFactor * clamp(getShoreOffset(x, z) - 22, 0, SLOPE_LENGTH * town.profile.viewDistanceFactor) * (0.6 + 0.7 * sampleNoise(x / 110 + (brief.seed % 100), z / 300)),
    townOutline: createTownOutline(brief.place.population, toScene([0, 1.25])),
  };
}

function getSlotSize(landmark: SizedLandmark, rank: number, count: number): Size {
  const slenderness = getSlenderness(landmark);
  if (landmark.reference.type === 'centrepiece') return rank === 0 ? {width: 86, height: 96} : {width: 34, height: 44};
  if (rank > 0) return {width: 38, height: interpolate(44, 66, slenderness)};
  return {width: [112, 96, 80][count - 1], height: interpolate(84, 108, slenderness)};
}

/** Composes the town across its water, under a large sky. */
export function composeSkyline(input: ViewInput): StagedView {
  const {town, brief, random} = input;
  const {plan, side, framing} = chooseVariation(input, SKYLINE_PLANS, FRAMINGS);
  const landmarks = town.landmarks.map(measureLandmark);
  // From further away, a low landmark that kept its size would dwarf the houses.
  const distanceFactor = town.profile.viewDistanceFactor ** interpolate(0.45, 1, getSlenderness(landmarks[0]));
  const distance = Math.max(getShoreDistance(town), plan.minShoreDistance ?? 0) * distanceFactor;
  const halfWidth = (distance * VIEW.width) / 2 / FOCAL_LENGTH;
  const toScene = ([across, along]: Point2): Point2 => [across * halfWidth * side, -along * distance];
  const shift = getFramedHeight(brief.style, plan.horizon + framing.lift);
  const eyeHeight = plan.nearBank
    ? getEyeHeight(brief.style, {horizon: shift, focalLength: FOCAL_LENGTH, footerDistance: NEAR_BANK_FOOTER_DISTANCE})
    : plan.eyeHeight * framing.eyeFactor;
  const shot = createLevelShot(brief.style, {eyeHeight, focalLength: FOCAL_LENGTH, shift, focusDistance: distance * 1.1});
  const geography = createGeography(input, plan, side, landmarks[0], toScene);
  const backdropSize = landmarks[0].landmark.site === 'backdrop' ? {width: 180, height: 100} : {width: 150, height: 78};
  const slots = hasLandmarkBridge(town) ? SLOTS_BESIDE_BRIDGE : plan.slots;
  const placements = arrangeLandmarks(landmarks, {
    projection: shot.projection,
    geography,
    candidates: [0.72, 0.85, 1, 1.08, 1.16, 1.26, 1.45, 1.9, 2.3].flatMap(along => sampleRange(17, column => toScene([(column - 0.5) * 1.6 * along, along]))),
    getSlot: (landmark, rank) => ({point: toScene([slots[rank] * SLOT_DISTANCE, SLOT_DISTANCE]), size: getSlotSize(landmark, rank, town.landmarks.length)}),
    bridgePoint: toScene(BRIDGE_INLET[1]),
    backdropSlots: [-1, 1, -2, 2].map(across => ({point: toScene([across, 3.2]), size: backdropSize})),
    yaw: -framing.yaw * side,
    usualMaxScale: USUAL_MAX_SCALE * distanceFactor,
  });

  const builder = new WorldBuilder(input, shot, geography, placements);
  const townDistance = distance + (plan.eyeHeight > 30 ? 900 : 380) * town.profile.viewDistanceFactor;
  reserveLandmarkGrounds(builder, 4);
  plan.addForeground?.({builder, side, depth: distance});
  addShores(builder, {treeProbability: 0.75, isBuiltUp: ([, z]) => z < -50});
  plan.addBoats?.({builder, side, depth: distance});
  addLandmarkGrounds(builder, 6);
  addDistricts(builder, {
    yaw: -framing.yaw * side,
    bend: 8,
    distances: [60, townDistance],
    downtown: {center: toScene([0.2, 1.55]), radii: [160, 140], storeys: town.maxTowerStoreys * 1.3},
    showsStreets: false,
  });
  addBoatCourse(builder, [toScene([1.2, 0.64]), toScene([-1.2, 0.5])], random.pickItem(listFleet(builder)), 1.1);
  scatterBoats(builder, {x: 0, z: -distance * 0.82, width: halfWidth * 1.7, depth: distance * 0.26}, 2);

  const optics = {blur: 0.04, sharpRange: 1.1, hazeStart: distance * 1.15, hazeLength: 900, shadowDistance: distance + 250};
  return finishWorld(builder, {planId: plan.id, optics, sky: composeOpenSky(builder, -framing.light * side)}, listRanges(builder, townDistance, 5));
}

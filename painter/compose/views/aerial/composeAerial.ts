import type {Terrain} from '@veduta/domain/brief';
import type {Size} from '@veduta/domain/framing';
import {createBoxField, createDisc, type Field, getMagnitude, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {createSideField} from '@veduta/painter/compose/geometry/polylines';
import {includesCode} from '@veduta/painter/compose/town/countries';
import type {Town} from '@veduta/painter/compose/town/town';
import type {AerialPlan} from '@veduta/painter/compose/views/aerial/aerialPlan';
import {boulevard, commons, crossroads, grid, highStreet, hillTown, star} from '@veduta/painter/compose/views/aerial/landPlans';
import {
  bay,
  canals,
  cove,
  harbor,
  inlet,
  lagoon,
  meander,
  peninsula,
  riverIsland,
  riverLoop,
  riverReach,
  shoreline,
  sound,
  strait,
} from '@veduta/painter/compose/views/aerial/waterPlans';
import {arrangeLandmarks} from '@veduta/painter/compose/views/landmarks/arrangeLandmarks';
import {addLandmarkGrounds, reserveLandmarkGrounds} from '@veduta/painter/compose/views/landmarks/landmarkGrounds';
import {getFlatnessAllowance, getSlenderness, measureLandmark, type SizedLandmark} from '@veduta/painter/compose/views/landmarks/placement';
import {addChannelBoats, scatterBoats} from '@veduta/painter/compose/views/life/boats';
import {addBridges} from '@veduta/painter/compose/views/scenery/bridges';
import {addDistricts} from '@veduta/painter/compose/views/scenery/districts';
import {addRunwayStrip} from '@veduta/painter/compose/views/scenery/openLand';
import {addRoundPark} from '@veduta/painter/compose/views/scenery/parks';
import {listRanges} from '@veduta/painter/compose/views/scenery/ranges';
import {addAvenues} from '@veduta/painter/compose/views/scenery/roads';
import {addShores} from '@veduta/painter/compose/views/scenery/shores';
import {createLevelShot, type Shot, type ViewInput} from '@veduta/painter/compose/views/shot';
import {composeOpenSky} from '@veduta/painter/compose/views/sky';
import {chooseVariation, SIDES} from '@veduta/painter/compose/views/variation';
import {finishWorld, type StagedView} from '@veduta/painter/compose/views/world/finishWorld';
import {createHill, createTownOutline, type Geography, hasLandmarkBridge, hasOpenWater, hasRiver, hasSlopes, sumHills} from '@veduta/painter/compose/views/world/geography';
import {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {interpolate, isBridge, type Point2, type Point3, type Range, sampleNoise, sampleRange, smoothCurve} from '@veduta/painter/models/kit';
import {CAMERAS, getViewHeight} from '@veduta/painter/models/scene/camera';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';

/** Neighbors in the list differ the most. */
export const AERIAL_PLANS = [
  meander,
  bay,
  star,
  strait,
  boulevard,
  canals,
  riverIsland,
  shoreline,
  hillTown,
  grid,
  riverLoop,
  peninsula,
  crossroads,
  sound,
  commons,
  riverReach,
  harbor,
  inlet,
  highStreet,
];

/** `horizon` is a fraction of the picture's height, and `light` the sun's angle from the camera's axis. */
const FRAMINGS = [
  {horizon: 0.625, light: 74},
  {horizon: 0.55, light: 62},
  {horizon: 0.595, light: 48},
];
const FOCAL_LENGTH = 250;
const MAX_HORIZON_DROP = 0.07;
/** For a low leading landmark, and for a tower. */
const PLAN_SCALES: Range = [0.76, 0.96];
/** The distance of the ground at the foot of the picture. A smaller town is seen from lower down. */
const FOREGROUND_DISTANCES: Record<TownSize, number> = {city: 183, town: 172, village: 168};
/** The drawn styles cover this fraction of the picture's height with their title. */
const TITLE_BAND_HEIGHT = 0.17;
const TOWN_DISTANCES: Record<Terrain['relief'], number> = {flat: 2100, hills: 1450, mountains: 1150};
const HILL_HEIGHT_PER_RADIUS: Record<Terrain['relief'], number> = {flat: 0, hills: 0.22, mountains: 0.3};
const PARK_WIDTHS: Record<TownSize, number> = {city: 11, town: 8, village: 6};
const RIVER_HALF_WIDTHS: Record<TownSize, number> = {city: 16, town: 13, village: 11};
/** Without perspective, a far hill of full height would lift its landmark above the horizon. */
const ISOMETRIC_HILL_FACTOR = 0.2;
const ISOMETRIC_ZOOM = 1.25;
/** In scene units. The isometric map ends a little behind it. */
const ISOMETRIC_LANDMARK_DISTANCE = 318;
const ISLAND_RADIUS = 112;
const MIN_MAIN_STREAM_FACTOR = 0.65;
/** Streets in these countries run straight. */
const GRID_COUNTRIES = 'US CA AU NZ AR MX CL CN';

/** An island that leads needs open water in the middle of the picture. */
function listAerialPlans(town: Town): readonly AerialPlan[] {
  const leadsOnIsland = town.landmarks[0].landmark.site === 'island' && hasOpenWater(town) && !hasLandmarkBridge(town);
  return leadsOnIsland ? [lagoon, cove] : AERIAL_PLANS;
}

function createIsometricShot(): Shot {
  const camera = {elevation: CAMERAS.isometric.elevation, azimuth: 0, viewport: {x: 0, y: 131, zoom: ISOMETRIC_ZOOM}};
  return {camera, projection: createViewProjection(camera), area: {nearZ: -90, farZ: -360, nearHalfWidth: 86, farHalfWidth: 94}};
}

/** The whole plan shrinks around a low landmark, which then fills its slot without dwarfing the houses. */
function getPlanScale({brief, town}: ViewInput, lead: SizedLandmark): number {
  if (brief.style === 'pixel' || !town.isSettled || town.kind === 'island') return 1;
  if (lead.landmark.site === 'backdrop') return PLAN_SCALES[1];
  return interpolate(...PLAN_SCALES, lead.reference.type === 'centrepiece' ? 0 : getSlenderness(lead));
}

function createAerialShot({brief: {style}, town}: ViewInput, lead: SizedLandmark, horizon: number, planScale: number): Shot {
  if (style === 'pixel') return createIsometricShot();
  // Mountains need room between the horizon and the app's text, and a low landmark should still reach the sky.
  const hasMountains = town.terrain.relief === 'mountains' || lead.landmark.site === 'backdrop';
  const shift = getViewHeight(horizon - MAX_HORIZON_DROP * (hasMountains ? 1 : 0.8 * (1 - getSlenderness(lead))));
  const groundHeight = shift - getViewHeight(style === 'miniature' ? 0 : TITLE_BAND_HEIGHT);
  return createLevelShot(style, {
    eyeHeight: (groundHeight * FOREGROUND_DISTANCES[town.size] * planScale) / FOCAL_LENGTH,
    focalLength: FOCAL_LENGTH,
    shift,
    focusDistance: 290 * planScale,
  });
}

function getChannelHalfWidth(town: Town): number {
  if (isBridge(town.landmarks[0].landmark)) return 33;
  return hasLandmarkBridge(town) ? 24 : RIVER_HALF_WIDTHS[town.size];
}

function createGeography({brief, town}: ViewInput, plan: AerialPlan, planScale: number, toScene: (point: Point2) => Point2): Geography {
  const {channels = [], river, coast, hills, slots} = plan;
  const halfWidth = (getChannelHalfWidth(town) * Math.sqrt(planScale)) / (brief.style === 'pixel' ? ISOMETRIC_ZOOM : 1);
  // Rivers widen with distance to make up for perspective, which Pixel's camera lacks.
  const maxFactor = brief.style === 'pixel' && !plan.isSeaway ? 1 : Infinity;
  // Only the main stream is widened for a landmark bridge.
  const getHalfWidth = (factor: number): number =>
    factor < MIN_MAIN_STREAM_FACTOR ? RIVER_HALF_WIDTHS.city * factor : halfWidth + RIVER_HALF_WIDTHS.city * (Math.min(factor, maxFactor) - 1);
  const courses = river && hasRiver(town) ? [...channels, river] : channels;
  const isLagoonCity = town.hasCanals && town.transport.isCarFree;
  const heightPerRadius = HILL_HEIGHT_PER_RADIUS[town.terrain.relief] * (brief.style === 'pixel' ? ISOMETRIC_HILL_FACTOR : 1);
  const slopes = hills.map(([x, distance, radius]) => createHill(toScene([x, distance]), [radius * planScale, radius * planScale], radius * planScale * heightPerRadius));
  if (town.kind === 'island') {
    const center = toScene([slots[0][0] / 3, slots[0][1] + 25]);
    return {channels: [], openWater: createSurroundingSea(center), townOutline: createTownOutline(0, toScene([slots[0][0] / 2, slots[0][1] - 20]))};
  }
  return {
    channels: courses.map(course => smoothCurve(course.map(([x, distance, factor]): Point3 => [...toScene([x, distance]), getHalfWidth(factor)]))),
    openWater: coast && hasOpenWater(town) ? createSideField(smoothCurve(coast.map(toScene), 5)) : undefined,
    getElevation: hasSlopes(town) ? sumHills(...slopes) : undefined,
    townOutline: isLagoonCity ? undefined : createTownOutline(brief.place.population, toScene([slots[0][0] / 2, slots[0][1] - 20])),
  };
}

function getSlotSize(landmark: SizedLandmark, rank: number): Size {
  const slenderness = getSlenderness(landmark);
  // A regional centerpiece is no wonder of the world, so it stays nearer to the size of the houses.
  if (landmark.reference.type === 'centrepiece') return rank === 0 ? {width: 68, height: 88} : {width: 30, height: 32};
  return rank === 0
    ? {width: (landmark.landmark.site === 'island' ? 68 : 86) * Math.sqrt(getFlatnessAllowance(landmark)), height: interpolate(88, 108, slenderness)}
    : {width: 42, height: interpolate(40, 58, slenderness)};
}

/** Returns the ground that the isometric camera shows about where a perspective one would show a plan's point. */
function toIsometricPoint([x, distance]: Point2): Point2 {
  const foreshortening = FOCAL_LENGTH / Math.max(distance, FOREGROUND_DISTANCES.city);
  return [(x * Math.max(0.3, foreshortening)) / ISOMETRIC_ZOOM, 462 - 246 * foreshortening + Math.min(0, distance - FOREGROUND_DISTANCES.city)];
}

/** One runway before the terminal and one behind it. */
function addRunways(builder: WorldBuilder): void {
  const {footprint, object} = builder.placements[0];
  for (const side of SIDES)
    addRunwayStrip(builder, toPlanPoint(footprint, 0, side * footprint.depth * 1.15), {length: footprint.width * 4.5, yaw: object.yaw, scale: object.scale});
}

/** The distance to the sea around an island, negative in it. */
function createSurroundingSea([centerX, centerZ]: Point2): Field {
  return (x, z) => ISLAND_RADIUS * (0.8 + 0.4 * sampleNoise(x / 50, z / 50)) - getMagnitude((x - centerX) * 1.4, z - centerZ);
}

/** Composes the whole town from the air, out to the horizon. */
export function composeAerial(input: ViewInput): StagedView {
  const {town, brief} = input;
  const {plan, side, framing} = chooseVariation(input, listAerialPlans(town), FRAMINGS);
  const landmarks = town.landmarks.map(measureLandmark);
  const planScale = getPlanScale(input, landmarks[0]);
  const shot = createAerialShot(input, landmarks[0], framing.horizon, planScale);
  const isIsometric = !shot.camera.lens;

  function toScene(point: Point2): Point2 {
    const [x, distance] = isIsometric ? toIsometricPoint(point) : point;
    return [x * side * planScale, -distance * planScale];
  }

  // The side of a mirrored line on which the water lies is mirrored too.
  const geography = createGeography(input, {...plan, coast: side > 0 ? plan.coast?.toReversed() : plan.coast}, planScale, toScene);
  const isBackdropLeading = town.landmarks[0].landmark.site === 'backdrop';
  const backdropDistance = brief.style === 'miniature' && !isBackdropLeading ? 1300 : 720;
  const backdropSize = isBackdropLeading ? {width: 150, height: 90} : {width: 104, height: 48};
  const candidateDistances = sampleRange(20, row => 215 * (isIsometric ? 2.3 : 3) ** row);
  const placements = arrangeLandmarks(landmarks, {
    projection: shot.projection,
    geography,
    candidates: candidateDistances.flatMap(distance => sampleRange(17, column => toScene([(column - 0.5) * 0.46 * distance, distance]))),
    getSlot: (landmark, rank) => ({point: toScene(plan.slots[rank]), size: getSlotSize(landmark, rank)}),
    bridgePoint: toScene(plan.bridgePoint ?? plan.slots[0]),
    backdropSlots: (isBackdropLeading ? [0.04, -0.08] : [0.13, -0.13, 0.18, -0.18]).map(bearing => ({
      point: toScene([bearing * backdropDistance, backdropDistance]),
      size: backdropSize,
    })),
    yaw: (isIsometric ? -45 : -28) * side,
    usualMaxScale: 2,
    maxDistance: isIsometric ? ISOMETRIC_LANDMARK_DISTANCE : undefined,
  });

  const builder = new WorldBuilder(input, shot, geography, placements);
  const townDistance = TOWN_DISTANCES[town.terrain.relief] * planScale;
  const [leadX, leadDistance] = plan.slots[0];
  const parks = (plan.parks ?? []).map(([x, distance, radius]) => createDisc(...toScene([x, distance]), radius * planScale));
  builder.clearings.push(...parks.map(createBoxField));
  // A wider belt of green sets a low landmark off from the roofs.
  const parkWidth = PARK_WIDTHS[town.size] * interpolate(1.5, 1, getSlenderness(landmarks[0]));
  reserveLandmarkGrounds(builder, parkWidth);
  if (hasRiver(town) && !plan.isSeaway) addBridges(builder, town.hasCanals ? 60 : 85);
  addShores(builder, {treeProbability: 0.85});
  const avenues = (plan.avenues ?? []).map(line => smoothCurve(line.map(toScene)));
  if (town.kind === 'airport') addRunways(builder);
  else addAvenues(builder, avenues);
  addLandmarkGrounds(builder, parkWidth);
  for (const park of parks) addRoundPark(builder, park);
  addDistricts(builder, {
    yaw: (isIsometric ? -45 : plan.gridYaw) * side,
    bend: isIsometric || includesCode(GRID_COUNTRIES, town.country) ? 0 : 13,
    distances: [0, townDistance],
    downtown: {center: toScene([leadX - 10, leadDistance + 125]), radii: [135, 150], storeys: town.maxTowerStoreys},
    showsStreets: true,
  });
  addChannelBoats(builder);
  if (geography.openWater) scatterBoats(builder, {x: 0, z: -450 * planScale, width: 320 * planScale, depth: 520 * planScale}, 8, 1.4);

  const optics = {blur: 1.3, sharpRange: 0.24, hazeStart: 350 * planScale, hazeLength: 1600 * planScale, shadowDistance: 800 * planScale};
  return finishWorld(builder, {planId: plan.id, optics, sky: composeOpenSky(builder, -framing.light * side)}, listRanges(builder, townDistance, 1));
}

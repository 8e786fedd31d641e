import {createBoxField, createDisc, getMagnitude, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {composeDistantClouds} from '@veduta/painter/compose/sky/composeCloudscape';
import {createRimArc, listGlobePlans, type GlobePlan} from '@veduta/painter/compose/views/globe/globePlans';
import {createEnclosure, createVesselShot, getCeiling, type Vessel, VESSELS} from '@veduta/painter/compose/views/globe/vessels';
import {addLandmarkGrounds} from '@veduta/painter/compose/views/landmarks/landmarkGrounds';
import {hasRoundFoot, type LandmarkPlacement, measureLandmark, placeLandmark, type SizedLandmark} from '@veduta/painter/compose/views/landmarks/placement';
import {createSiteChannel} from '@veduta/painter/compose/views/landmarks/siteChannel';
import {scatterBoats} from '@veduta/painter/compose/views/life/boats';
import {addGroundDecorations} from '@veduta/painter/compose/views/life/decorations';
import {addWalkers, scatterPeople} from '@veduta/painter/compose/views/life/people';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {getLot, getMainKit, hasTowers, tryAddHouse} from '@veduta/painter/compose/views/scenery/houses';
import {scatterTrees} from '@veduta/painter/compose/views/scenery/trees';
import type {Shot, ViewInput} from '@veduta/painter/compose/views/shot';
import {chooseVariation, type Side} from '@veduta/painter/compose/views/variation';
import {finishWorld, type StagedView} from '@veduta/painter/compose/views/world/finishWorld';
import {type Geography, needsWater} from '@veduta/painter/compose/views/world/geography';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {isBridge, type Landmark, listPoints, type PlanBounds} from '@veduta/painter/models/kit';
import type {Sky} from '@veduta/painter/models/scene/layout';

/** The landmark keeps this far from the glass. */
const GLASS_CLEARANCE = 3.5;
const MAX_LANDMARK_SCALE = 1.9;
/** The fraction of the land's radius that a landmark's footprint may reach. */
const FOOTPRINT_REACHES: Record<Landmark['site'], number> = {ground: 0.78, waterfront: 0.8, hilltop: 0.76, island: 0.6, span: 1, gorge: 1, backdrop: 1};
/** A glass suits a landmark that reaches this fraction of its height. */
const MIN_GLASS_FILL = 0.52;
const HOUSE_SCALE = 1.2;
const LIGHT_ANGLE = 58;

function fitUnderGlass(subject: SizedLandmark, vessel: Vessel, {projection}: Shot, side: Side): LandmarkPlacement {
  const {landmark, size} = subject;
  const isBackdrop = landmark.site === 'backdrop';
  const [centerX, centerZ] = [(size.minX + size.maxX) / 2, (size.minZ + size.maxZ) / 2];
  const setback = isBridge(landmark) ? 0 : vessel.radius * (isBackdrop ? 0.25 : 0.1);

  function getReach({minX, maxX, minZ, maxZ}: PlanBounds): number {
    const [reachX, reachZ] = [Math.max(maxX - centerX, centerX - minX), Math.max(maxZ - centerZ, centerZ - minZ)];
    return hasRoundFoot(landmark) ? Math.max(reachX, reachZ) * 1.06 : getMagnitude(reachX, reachZ);
  }

  const maxReach = vessel.radius * FOOTPRINT_REACHES[landmark.site];
  const touchesGlass = (scale: number): boolean => size.profile.some(slice => slice.top * scale + GLASS_CLEARANCE > getCeiling(vessel, getReach(slice) * scale));
  let scale = Math.min(MAX_LANDMARK_SCALE, maxReach / getReach(size));
  while (touchesGlass(scale)) scale *= 0.97;
  return {...placeLandmark(subject, {point: [0, -setback], y: 0, yaw: isBackdrop ? 0 : -24 * side}, scale, projection), hiddenFractions: [0.22, 0.45]};
}

/** A low landmark would leave a tall jar empty, so it gets one of the two lowest glasses. */
function listVessels(subject: SizedLandmark): readonly Vessel[] {
  const top = Math.max(...subject.size.profile.map(slice => slice.top));
  const isFilled = (vessel: Vessel): boolean => top * fitUnderGlass(subject, vessel, createVesselShot(vessel), 1).object.scale > MIN_GLASS_FILL * getCeiling(vessel, 0);
  const byHeight = VESSELS.toSorted((first, second) => getCeiling(first, 0) - getCeiling(second, 0));
  return byHeight.every(isFilled) ? VESSELS : byHeight.slice(0, 2);
}

function createGeography(plan: GlobePlan, {radius}: Vessel, placement: LandmarkPlacement): Geography {
  const {landmark} = placement;
  const boundary = createBoxField(createDisc(0, 0, radius));
  if (isBridge(landmark)) return {boundary, channels: [createSiteChannel(placement, {width: 0, setback: 0, flare: 1})]};
  if (landmark.site === 'island') return {boundary, channels: [], openWater: createBoxField(createDisc(0, 0, 2 * radius))};
  const basin = plan.hasHarbor ? createDisc(0, radius * 1.9, radius * 1.55) : createDisc(...toPlanPoint(placement.footprint, 0, radius), radius * 0.62);
  return {boundary, channels: [], openWater: plan.hasHarbor || needsWater(landmark) ? createBoxField(basin) : undefined};
}

function addRimHouses(builder: WorldBuilder, vessel: Vessel, openAngle: number): void {
  const {town, random} = builder;
  const enlargement = Math.min(1, HOUSE_SCALE / getHouseKit(getMainKit(town)).scale) / Math.sqrt(town.profile.viewDistanceFactor);
  const lot = getLot(getMainKit(town), enlargement);
  const radius = vessel.radius - Math.max(lot.width, lot.depth) * 0.68;
  for (const {point, heading} of listStations(createRimArc(radius, openAngle, 360 - openAngle), lot.width)) {
    const yaw = point[1] > -3 ? -Math.sign(point[0]) * 28 : heading + 180;
    tryAddHouse(builder, point, yaw, {enlargement, hasShop: true, maxHeight: getCeiling(vessel, radius + lot.depth / 2)});
  }
  for (const {point} of listStations(createRimArc(radius - lot.depth - 1, openAngle + 10, 350 - openAngle), lot.width)) {
    if (hasTowers(town) && point[1] < -6) tryAddHouse(builder, point, -28, {kit: 'highRise', enlargement: 0.8, storeys: random.nextInteger(11, 17)});
    else if (town.profile.hasExtraDecorations) tryAddHouse(builder, point, -Math.sign(point[0]) * 20, {enlargement, hasShop: true});
  }
}

/** In rain and snow, cotton clouds hang under the dome, on both sides of the landmark. */
function composeGlobeSky({brief, random, shot}: WorldBuilder, {glass}: Vessel, side: Side): Sky {
  const {precipitation} = brief.phrase;
  const dome = shot.projection.projectPoint([0, glass.topY, 0]);
  const radius = glass.radius * dome.scale;
  const positions = precipitation === 'none' ? [] : listPoints([0.5, 0.2, 0.8], [-0.42, 0.36, 0.9]);
  return {
    clouds: positions.map(([x, y, width]) => ({x: x * radius * side, y: dome.y + y * radius, width: width * radius, seed: random.nextInteger(0, 9999)})),
    cloudscape: composeDistantClouds(brief.phrase, {horizon: shot.projection.projectPoint([0, 0, 0]).y, top: dome.y + 0.3 * radius}, random),
    // The glass mirrors a window on the light's side.
    disc: {x: 0.42 * radius * side, y: dome.y + 0.45 * radius},
    lightAzimuth: -LIGHT_ANGLE * side,
  };
}

/** Composes one landmark and a few houses on a disc, under a snow globe or a bell jar. */
export function composeGlobe(input: ViewInput): StagedView {
  const {town} = input;
  const subject = measureLandmark(town.landmarks[0]);
  const {plan, side, framing: vessel} = chooseVariation(input, listGlobePlans(town), listVessels(subject));
  const {radius} = vessel;
  const shot = createVesselShot(vessel);
  const placement = fitUnderGlass(subject, vessel, shot, side);
  const builder = new WorldBuilder(input, shot, createGeography(plan, vessel, placement), [placement]);
  const land = createDisc(0, 0, radius);

  builder.coverLand(plan.isPaved ? builder.surfaces.plaza : builder.surfaces.lawn, growFootprint(land, -0.4), LIFTS.paving);
  plan.addForeground(builder, radius, side);
  addRimHouses(builder, vessel, isBridge(placement.landmark) ? 20 : plan.openAngle);
  if (town.kind !== 'airport') addWalkers(builder, createRimArc(radius - 1.6, -80, 80), 1);
  for (const {point} of listStations(createRimArc(radius - 3.2, -60, 60), 9)) tryAddProp(builder, 'streetLamp', point, {scale: 1.2});
  if (town.activity.isSnowing) tryAddProp(builder, 'snowman', [-12 * side, radius - 13], {scale: 1.2});
  addGroundDecorations(builder, {...land, z: radius / 2, depth: radius}, 1.2);
  if (town.isSettled) addLandmarkGrounds(builder, 0);
  scatterTrees(builder, land, plan.treeCount * 1.5 * town.propDensity, [2, 3.2]);
  scatterPeople(builder, {...land, z: radius / 2, depth: radius}, 18);
  scatterBoats(builder, {...land, z: radius / 2, depth: radius}, 3, 0.9);

  const optics = {blur: 7, sharpRange: 0.1, hazeStart: 1e5, hazeLength: 1e5, shadowDistance: 400};
  return finishWorld(builder, {planId: plan.id, optics, sky: composeGlobeSky(builder, vessel, side), enclosure: createEnclosure(input, vessel)});
}

import {type Field, uniteFields} from '@veduta/painter/compose/geometry/fields';
import {addGorge, createGorge, GORGE_BRIDGE_WIDTH, MAX_GORGE_YAW, measureLoneLandmark} from '@veduta/painter/compose/views/landmarks/gorge';
import {addLandmarkGrounds, reserveLandmarkGrounds} from '@veduta/painter/compose/views/landmarks/landmarkGrounds';
import {fitLandmarkAt, fitSubjectAt, getFlatnessAllowance, getSlenderness, type LandmarkPlacement, type SizedLandmark} from '@veduta/painter/compose/views/landmarks/placement';
import {createSiteChannel} from '@veduta/painter/compose/views/landmarks/siteChannel';
import {addDistricts} from '@veduta/painter/compose/views/scenery/districts';
import {listRanges} from '@veduta/painter/compose/views/scenery/ranges';
import {addShores} from '@veduta/painter/compose/views/scenery/shores';
import {createLevelShot, getEyeHeight, getFramedHeight, type Shot, type ViewInput} from '@veduta/painter/compose/views/shot';
import {composeOpenSky} from '@veduta/painter/compose/views/sky';
import {Street, type StreetPlan} from '@veduta/painter/compose/views/street/street';
import {addStreetBed} from '@veduta/painter/compose/views/street/streetBed';
import {STREET_FRAMINGS} from '@veduta/painter/compose/views/street/streetFramings';
import {addStreetFronts} from '@veduta/painter/compose/views/street/streetFronts';
import {addStreetLife} from '@veduta/painter/compose/views/street/streetLife';
import {listStreetViewPlans} from '@veduta/painter/compose/views/street/streetPlans';
import {chooseVariation} from '@veduta/painter/compose/views/variation';
import {finishWorld, type StagedView} from '@veduta/painter/compose/views/world/finishWorld';
import {createChannelField, type Geography, hasOpenWater, needsWater} from '@veduta/painter/compose/views/world/geography';
import {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {getCosine, getSine, interpolate, isBridge, type Point3, type Range, type SpanLandmark} from '@veduta/painter/models/kit';

const STREET_LENGTHS: Range = [52, 90];
/** A bridge stands near enough to fill the frame at the scale of the houses. */
const BRIDGE_STREET_LENGTH = 48;
/** The fractions of its height by which a street may hide its landmark, at the center and at the sides. */
const HIDDEN_FRACTIONS: Range = [0.18, 0.85];
/** In view units. Houses may hide the ends of a landmark that is wider than this opening. */
const OPENING_HALF_WIDTHS = {building: 35, panorama: 46};
/** Moves the landmark away from the houses, in view units. */
const OPEN_SIDE_SHIFTS = {none: 0, water: 12, garden: 18};
const LOW_LANDMARK_LIFT = 0.02;
const FORECOURT_DEPTH = 8;
/** Between a street's end and a gorge's bridge, for the cliffs that stand before it. */
const GORGE_GAP = 26;
const SITE_WATER_WIDTH = 18;
const RIVER_WIDTH = 44;
const BACKDROP_DISTANCE = 720;
const TOWN_DISTANCE = 400;
/** In view units. A footbridge, which would else look huge, stays within the frame. */
const LANDMARK_WIDTHS = {enclosed: 92, open: 110, low: 126, wholeBridge: 132, bridge: 165, backdrop: 210};
/** In view units. A landmark's end may leave the frame behind the houses, so that its top stands in the opening. */
const MAX_OVERFLOW = 22;
const CENTERPIECE_HEIGHT = 104;
/** A bridge is turned further, so that it recedes and its towers grow. */
const BRIDGE_TURN = 20;

/** Whatever rises above the roofs must fit the street's opening, but houses may hide the ends of a wide base. */
function getStandingWidth(subject: SizedLandmark, {openSide}: StreetPlan): number {
  const {size} = subject;
  if (openSide) return LANDMARK_WIDTHS.open;
  if (size.height < 0.65 * size.width) return LANDMARK_WIDTHS.low * Math.sqrt(getFlatnessAllowance(subject));
  const upperSlices = size.profile.slice(size.profile.length / 2);
  const upperWidth = Math.max(...upperSlices.map(({maxX}) => maxX)) - Math.min(...upperSlices.map(({minX}) => minX));
  return Math.min(LANDMARK_WIDTHS.low, (LANDMARK_WIDTHS.enclosed * size.width) / upperWidth);
}

function getBridgeWidth({site, isFootbridge}: SpanLandmark): number {
  if (site === 'gorge') return GORGE_BRIDGE_WIDTH;
  return isFootbridge ? LANDMARK_WIDTHS.wholeBridge : LANDMARK_WIDTHS.bridge;
}

function placeSubject(subject: SizedLandmark, street: Street, {projection}: Shot, yaw: number): LandmarkPlacement {
  const {landmark} = subject;
  const [endX, endZ] = street.getPoint(street.length, 0);
  const viewX = projection.projectPoint([endX, 0, endZ]).x + street.side * OPEN_SIDE_SHIFTS[street.plan.openSide ?? 'none'];
  const y = street.getLevel(street.length);
  if (landmark.site === 'backdrop') {
    return fitLandmarkAt(subject, {point: [0, -BACKDROP_DISTANCE], y: 0, yaw: 0}, {width: LANDMARK_WIDTHS.backdrop, height: Infinity}, viewX, projection);
  }
  const size = {
    width: isBridge(landmark) ? getBridgeWidth(landmark) : getStandingWidth(subject, street.plan),
    height: subject.reference.type === 'landmark' ? Infinity : CENTERPIECE_HEIGHT,
  };
  const overflow = street.plan.openSide && !isBridge(landmark) ? 0 : MAX_OVERFLOW;
  const bridgeGap = landmark.site === 'gorge' ? GORGE_GAP : 0;
  const gap = isBridge(landmark) ? bridgeGap : FORECOURT_DEPTH + (needsWater(landmark) ? SITE_WATER_WIDTH : 0);
  const fitBehindGap = (reach: number): LandmarkPlacement => fitSubjectAt(subject, {point: [endX, endZ - gap - reach], y, yaw}, size, viewX, projection, overflow);
  // Its size follows from its distance, and the room that it needs from its size.
  const {width, depth} = fitBehindGap(30).footprint;
  return fitBehindGap((depth * getCosine(yaw) + width * Math.abs(getSine(yaw))) / 2);
}

function createGeography({town}: ViewInput, street: Street, placement: LandmarkPlacement): Geography {
  const {plan, side, length, quayOffset} = street;
  const waters: Field[] = [];
  const gorge = createGorge(placement);
  if (needsWater(placement.landmark)) {
    const siteWater = createChannelField(gorge?.river ?? createSiteChannel(placement, {width: SITE_WATER_WIDTH, setback: 4, flare: 1}));
    waters.push((x, z) => Math.max(siteWater(x, z), z + length + 3));
  }
  if (plan.openSide === 'water') {
    const width = hasOpenWater(town) ? Infinity : RIVER_WIDTH;
    // Before a bridge, the water beside the street joins the one under it.
    const end = isBridge(placement.landmark) ? length + FORECOURT_DEPTH : Infinity;
    waters.push((x, z) => {
      const offshore = side * (street.getOffset([x, z]) - quayOffset);
      return Math.max(-offshore, offshore - width, -z - end);
    });
  }
  return {
    gorge,
    channels:
      plan.bed === 'canal' ? [street.getLine(0, -10, length + (needsWater(placement.landmark) ? FORECOURT_DEPTH : 2)).map(([x, z]): Point3 => [x, z, plan.curb - 0.4])] : [],
    openWater: waters.length > 0 ? uniteFields(waters) : undefined,
    getElevation: plan.rise ? (_x, z): number => street.getLevel(-z) : undefined,
  };
}

/** Composes the neighborhood at eye level, with a landmark at the street's end. */
export function composeStreet(input: ViewInput): StagedView {
  const {town, brief} = input;
  const {plan: chosenPlan, side, framing} = chooseVariation(input, listStreetViewPlans(town), STREET_FRAMINGS);
  const plan: StreetPlan = town.character === 'waterfront' && chosenPlan.bed !== 'canal' ? {...chosenPlan, openSide: 'water'} : chosenPlan;
  const subject = measureLoneLandmark(town.landmarks[0]);
  // Beside the water the camera stands near the quay, so that the water fills a good part of the picture.
  const cameraOffset = side * (plan.openSide === 'water' ? plan.curb + 0.7 + framing.offset : Math.min(plan.curb, 4) * (plan.openSide ? 0.6 : framing.offset));
  const bearing = side * (plan.openSide ? -Math.abs(framing.bearing) / 2 : framing.bearing);
  const length = isBridge(subject.landmark) ? BRIDGE_STREET_LENGTH : interpolate(...STREET_LENGTHS, getSlenderness(subject));
  const street = new Street(plan, side, length, cameraOffset, bearing);
  const {focalLength} = framing;
  // A low landmark stands higher in the frame, so that it is not lost under the sky.
  const horizon = getFramedHeight(brief.style, framing.horizon + LOW_LANDMARK_LIFT * (1 - getSlenderness(subject)));
  const eyeHeight = getEyeHeight(brief.style, {horizon, focalLength, footerDistance: plan.footerDistance});
  const shot = createLevelShot(brief.style, {eyeHeight, focalLength, shift: horizon, focusDistance: street.length + FORECOURT_DEPTH});
  const yaw = side * (subject.landmark.site === 'gorge' ? MAX_GORGE_YAW : framing.yaw + (isBridge(subject.landmark) ? BRIDGE_TURN : 0));
  const fitted = placeSubject(subject, street, shot, yaw);
  const isPanorama = isBridge(subject.landmark) || subject.landmark.site === 'backdrop';
  const placement = {...fitted, hiddenFractions: HIDDEN_FRACTIONS, halfWidth: Math.min(fitted.halfWidth, OPENING_HALF_WIDTHS[isPanorama ? 'panorama' : 'building'])};

  const builder = new WorldBuilder(input, shot, createGeography(input, street, placement), [placement]);
  plan.addFeatures?.(builder, street);
  if (town.kind !== 'airport') {
    addStreetBed(builder, street);
    addStreetFronts(builder, street);
    addStreetLife(builder, street);
  }

  const clearWidth = plan.halfWidth + 8;
  builder.clearings.push((x, z) =>
    Math.max(Math.abs(street.getOffset([x, z]) - (plan.openSide ? side * 16 : 0)) - clearWidth - (plan.openSide ? 16 : 0), -z - street.length - FORECOURT_DEPTH),
  );
  reserveLandmarkGrounds(builder, 5);
  addGorge(builder, street.length + 2);
  addShores(builder, {treeProbability: 0.7, isBuiltUp: ([, z]) => !builder.geography.gorge && -z > street.length + 1});
  addLandmarkGrounds(builder, 8);
  addDistricts(builder, {yaw: 12 * side, bend: 0, distances: [40, TOWN_DISTANCE], downtown: {center: [0, -230], radii: [150, 90], storeys: 18}, showsStreets: false});

  const optics = {blur: 0.22, sharpRange: 1.1, hazeStart: 60, hazeLength: subject.landmark.site === 'backdrop' ? 1600 : 800, shadowDistance: 190};
  return finishWorld(builder, {planId: plan.id, optics, sky: composeOpenSky(builder, framing.light * side)}, listRanges(builder, 700, 4));
}

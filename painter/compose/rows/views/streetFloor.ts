import {toModelReference} from '@veduta/painter/compose/life/props';
import {getWallPaper, type SheetPaper, type StripPaper} from '@veduta/painter/compose/rows/paperColors';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {addGroup, addTrafficLane} from '@veduta/painter/compose/rows/streetLife';
import {getGroundPoint, listBuiltSides, type Street} from '@veduta/painter/compose/rows/views/street';
import type {StreetFloor, StreetPlan} from '@veduta/painter/compose/rows/views/streetPlans';
import {addBoat, getChannelPaper} from '@veduta/painter/compose/rows/water';
import {type Color, getSine, interpolate, mixColors, type Range, sampleRange} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** Of the furthest and the nearest stretch. The change from pale to deep makes the floor recede. */
const FLOOR_COLORS: Record<Exclude<StreetFloor, 'canal'>, readonly [Color, Color]> = {
  road: [0xb4b8e0, 0x4c5490],
  cobbles: [0xffe4b0, 0xc88068],
  tiles: [0xffe4b8, 0xe08c70],
  steps: [0xf8d0a0, 0xd08c70],
  path: [0xfff0c8, 0xe8b070],
};
const FLOOR_PATTERNS = {road: 'road', cobbles: 'cobbles', tiles: 'tiles', steps: 'steps', path: 'plain'} as const;
/** Nearer steps would read as planks, so the stairs start from a cobbled landing. */
const MAX_STEPS_PROXIMITY = 0.55;
const MARKING: Color = 0xfff4dc;
const PAVEMENT_SHADE: Color = 0x8868a0;
/** Relative to the houses beside them. */
const SCALES = {stand: 1.45, person: 1.55, vehicle: 1.45};
/** Vehicles are turned this far from the picture plane, to show their front or rear and a side. */
const VEHICLE_YAW = 76;
/** Nothing stands below this view y, where the town's name is. */
const MIN_FURNISHING_LEVEL = -58;

function getFloorPaper({town}: RowsBuilder, {floor}: StreetPlan, proximity: number): StripPaper {
  if (floor === 'canal') return getChannelPaper(town, interpolate(0.2, 1, proximity));
  return {
    color: mixColors(...FLOOR_COLORS[floor], proximity),
    material: floor === 'road' ? 'road' : 'paving',
    pattern: floor === 'steps' && proximity > MAX_STEPS_PROXIMITY ? 'cobbles' : FLOOR_PATTERNS[floor],
    accent: MARKING,
  };
}

function getGroundPaper(builder: RowsBuilder, {pavement}: Street['dressing'], index: number, proximity: number): SheetPaper {
  return pavement === undefined
    ? builder.getLandPaper(index)
    : {color: mixColors(pavement, PAVEMENT_SHADE, 0.45 * proximity), material: 'paving', pattern: 'plain', accent: pavement};
}

/** Returns the left and right edges of the floor. */
function getFloorExtent(street: Street, scale: number): Range {
  const {plan, openSide} = street;
  const center = plan.floor === 'path' ? 0.16 * getSine(scale * 70) : 0;
  const [left, right] = [-1, 1].map(side => (side === openSide ? side * SHEET_HALF_WIDTH : getGroundPoint(street, scale, center + side * plan.floorFraction).x));
  return [left, right];
}

/** Adds the ground between `scales[index]` and the next scale. */
export function addStreetFloor(builder: RowsBuilder, street: Street, index: number): void {
  const [farScale, nearScale] = street.scales.slice(index);
  const proximity = index / (street.scales.length - 2);
  const getLevel = (scale: number): number => getGroundPoint(street, scale, 0).y;
  const z = builder.addSheet({...getGroundPaper(builder, street.dressing, index, proximity), getHeight: () => getLevel(farScale), bottom: getLevel(nearScale) - 3});
  const sections = sampleRange(9, fraction => interpolate(farScale, nearScale, fraction * 1.05)).map(scale => [getLevel(scale), ...getFloorExtent(street, scale)] as const);
  builder.addStrip({...getFloorPaper(builder, street.plan, proximity), sections, patternScale: (farScale + nearScale) * 0.4}, z);
}

/** Returns what stands on the pavements of a stretch. The season's decorations take the further stretches. */
function listStands({town, random}: RowsBuilder, {stands = []}: StreetPlan, index: number): ModelReference[] {
  const decorations = town.decorations.ground.map(({model}) => model);
  if (index === 1 && decorations.length > 0) return decorations.slice(0, 2);
  if (index === 2 && decorations.length > 2) return decorations.slice(2, 4);
  if (index === 3 && town.environment.snowDepth > 0) return [toModelReference('snowman')];
  const suitable = stands.map(id => (id === 'parasol' && !town.activity.isPleasant ? 'planter' : id));
  return index > 0 && suitable.length > 0 ? [random.pickItem(suitable), random.pickItem(suitable)].map(toModelReference) : [];
}

function addStands(builder: RowsBuilder, street: Street, scale: number, index: number): void {
  const sides = builder.random.shuffleItems(listBuiltSides(street));
  const stands = listStands(builder, street.plan, index).slice(0, sides.length);
  if (stands.length === 0) return;
  const z = builder.claimDepth(2 * scale);
  stands.forEach((model, sideIndex) => {
    builder.addObject(model, {
      ...getGroundPoint(street, scale, sides[sideIndex] * Math.max(street.plan.floor === 'canal' ? 0.85 : 0.66, 1 - 3.4 / street.halfWidth)),
      z,
      scale: scale * SCALES.stand,
    });
  });
}

/** Adds a vehicle that faces along its lane. */
function addVehicle(builder: RowsBuilder, street: Street, scale: number, side: number, isTypical: boolean): void {
  const {typicalVehicles, commonVehicles, drivesOnLeft} = builder.town.transport;
  const id = builder.random.pickItem(isTypical && typicalVehicles.length > 0 ? typicalVehicles : commonVehicles);
  const isLeaving = side > 0 !== drivesOnLeft;
  const leavingYaw = side > 0 ? 180 - VEHICLE_YAW : VEHICLE_YAW;
  const pose = {...getGroundPoint(street, scale, side * street.plan.floorFraction * 0.48), z: builder.claimDepth(4 * scale), scale: scale * SCALES.vehicle};
  builder.addRockingMover({type: 'prop', id}, {...pose, yaw: leavingYaw + (isLeaving ? 0 : 180)}, {drift: [0.25 * scale, 0.15 * scale]});
}

function addCanalLife(builder: RowsBuilder, street: Street, scale: number, index: number): void {
  const {x, y} = getGroundPoint(street, scale, 0);
  const [left, right] = getFloorExtent(street, scale);
  if (index === 1 && street.openSide === 0 && !standsInWater(street.instance)) {
    builder.addObject({type: 'cutout', id: 'footbridge', width: right - left, height: 3.2 * scale, color: getWallPaper(builder.town).color}, {x, y, z: builder.claimDepth()});
  } else if (index === 2 || index === 4) {
    addBoat(builder, {x: interpolate(left, right, index < 4 ? 0.66 : 0.32), y: y - 1.5, index, ceiling: y + 5.5 * scale, maxLength: 7 * scale});
  }
}

/** Adds the stands, people and traffic between `scales[index]` and the next scale, all at the scale of their position. */
export function addStreetLife(builder: RowsBuilder, street: Street, index: number): void {
  const {town, random} = builder;
  const {floor, floorFraction, centerpiece} = street.plan;
  const farScale = street.scales[index];
  const nearScale = Math.min(street.scales[index + 1], (street.vanishingPoint.y - MIN_FURNISHING_LEVEL) / street.eyeHeight);
  if (nearScale <= farScale) return;
  const getScale = (fraction: number): number => interpolate(farScale, nearScale, fraction);
  const side = (index % 2 === 0 ? 1 : -1) * (street.vanishingPoint.x < 0 ? -1 : 1);

  addStands(builder, street, getScale(0.6), index);
  if (centerpiece && index === 3)
    builder.addObject(toModelReference(centerpiece), {...getGroundPoint(street, farScale, 0), z: builder.claimDepth(5 * farScale), scale: farScale * 1.2});
  if (floor === 'canal') addCanalLife(builder, street, getScale(0.9), index);
  if (floor === 'road' && town.isSettled) {
    if (index === 0) addTrafficLane(builder, {getHeight: () => getGroundPoint(street, farScale, 0).y - 1, direction: side, scale: farScale});
    else if (index > 1) addVehicle(builder, street, getScale(0.4), side, index % 2 === 1);
  }

  const hasPavementsOnly = floor === 'road' || floor === 'canal';
  const reach: Range = hasPavementsOnly ? [floorFraction + 0.1, 0.88] : [0.22, floorFraction * 0.6];
  const groupSides = hasPavementsOnly || town.activity.crowd * town.propDensity > 0.9 ? [-side, side] : [side];
  groupSides.forEach((groupSide, groupIndex) => {
    if (index === 0 || groupSide === street.openSide) return;
    const scale = getScale(groupSides.length - groupIndex > 1 ? 0.55 : 0.95);
    const across = groupSide * random.nextBetween(...reach);
    addGroup(builder, {...getGroundPoint(street, scale, across), scale: scale * SCALES.person});
  });
}

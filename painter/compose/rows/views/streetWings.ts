import type {HouseKitId} from '@veduta/atlas/listedCity';
import {getBulk, toModelReference} from '@veduta/painter/compose/life/props';
import {getLowRiseKit, getMaxStoreys} from '@veduta/painter/compose/rows/fillRow';
import {addBush} from '@veduta/painter/compose/rows/framing';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {FOCAL_LENGTH, getGroundPoint, listBuiltSides, type Street} from '@veduta/painter/compose/rows/views/street';
import type {StreetDressing} from '@veduta/painter/compose/rows/views/streetPlans';
import type {Town} from '@veduta/painter/compose/town/town';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {clamp} from '@veduta/painter/models/kit';
import {FORESHORTENED_DEPTH_FACTOR} from '@veduta/painter/models/paper/foreshorten';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** In scene units. */
const USUAL_HOUSE_HEIGHT = 14;
const TOWER_HEIGHT = 24;
const CORD_HEIGHT = 8.4;
/** Houses are drawn this much taller than they are. */
const HOUSE_STRETCH = 1.3;
/** In view units. Roofs fall towards the street's end, which opens the sky around the landmark. */
const ROOF_LIMITS = {end: 26, rise: 1.3, max: 80};
const LAMP_SCALE = 1.7;
/** Nearer trees would hide the street. */
const MAX_TREE_SCALE = 6.4;
const SIGN_COLORS = [0xff4c8c, 0x30d8e8, 0xffc030, 0xa878ff, 0xff6840];
const INN_COLORS = [0xb83838, 0x2c6858, 0x2c4c8c];

export function getStreetKit(town: Town, {hasTowers}: StreetDressing): HouseKitId {
  return hasTowers ? 'highRise' : getLowRiseKit(town);
}

function getRoofLimit({halfWidth, scales}: Street, scale: number): number {
  return Math.min(ROOF_LIMITS.max, ROOF_LIMITS.end + ROOF_LIMITS.rise * halfWidth * (scale - scales[0]));
}

/** Returns roughly how high the street's houses reach at `x`. */
export function getStreetOutline(street: Street, x: number): number {
  const {vanishingPoint, eyeHeight, halfWidth, scales, dressing, openSide} = street;
  const scale = Math.abs(x - vanishingPoint.x) / halfWidth;
  if (scale < scales[0] || Math.sign(x - vanishingPoint.x) === openSide) return VIEW.bottom;
  return Math.min(getRoofLimit(street, scale), vanishingPoint.y + scale * ((dressing.hasTowers ? TOWER_HEIGHT : USUAL_HOUSE_HEIGHT) - eyeHeight));
}

/** Adds a house on each side, whose facade faces the street between two scales. */
function addHouses(builder: RowsBuilder, street: Street, farScale: number, nearScale: number): void {
  const {town, random} = builder;
  const kitId = getStreetKit(town, street.dressing);
  const kit = getHouseKit(kitId);
  const width = FOCAL_LENGTH / farScale - FOCAL_LENGTH / nearScale;
  const scale = 2 / (1 / farScale + 1 / nearScale);
  const [depth] = kit.depth;
  const z = builder.claimDepth(width * scale * FORESHORTENED_DEPTH_FACTOR);

  for (const side of listBuiltSides(street)) {
    if (Math.abs(getGroundPoint(street, farScale, side).x) > VIEW.width / 2 + 2 * farScale) continue;
    const {x, y} = getGroundPoint(street, scale, side * (1 + depth / 2 / street.halfWidth));
    const maxStoreys = Math.floor(((getRoofLimit(street, scale) - y) / scale / HOUSE_STRETCH - kit.roofHeight) / kit.storeyHeight);
    const storeys = clamp(getMaxStoreys(town, kit) + random.pickItem([0, 0, -1]), town.size === 'city' ? 3 : 2, maxStoreys);
    const hasShop = street.dressing.pavement !== undefined && random.nextBoolean(town.size === 'village' ? 0.5 : 0.9);
    const model: ModelReference = {type: 'house', kit: kitId, width, depth, storeys, townSize: town.size, isCorner: false, hasShop};
    const foreshortening = {...street.vanishingPoint, distance: FOCAL_LENGTH};
    builder.objects.push({model, seed: random.nextSeed(), x, y, z, yaw: -side * 90, scale: [scale, scale * HOUSE_STRETCH, scale], foreshortening});
  }
}

/** Stands one of a park's or an airport's props on each side. */
function addOutdoorProps(builder: RowsBuilder, street: Street, scale: number): void {
  for (const side of listBuiltSides(street)) {
    const id = builder.random.pickItem(builder.town.outdoorProps);
    const {radius} = getBulk(id);
    builder.addObject(toModelReference(id), {...getGroundPoint(street, scale, side * (1 + radius / street.halfWidth)), z: builder.claimDepth(radius * scale * 0.5), scale});
  }
}

function addSign(builder: RowsBuilder, street: Street, scale: number, side: number, z: number): void {
  const {random} = builder;
  const {sign} = street.dressing;
  if (!sign) return;
  const isBlade = sign === 'bladeSign';
  const {x, y} = getGroundPoint(street, scale, side);
  const size = {width: scale * (isBlade ? 1 : 1.5), height: scale * random.nextBetween(2.4, 3.6), color: random.pickItem(isBlade ? SIGN_COLORS : INN_COLORS)};
  builder.addObject({type: 'cutout', id: sign, ...size, isMirrored: side > 0}, {x, y: y + scale * 4.4, z});
}

function addCord(builder: RowsBuilder, street: Street, scale: number, z: number): void {
  const {garland} = builder.town.decorations;
  const {x, y} = getGroundPoint(street, scale, 0);
  const {halfWidth, dressing} = street;
  if (garland) builder.addObject({type: 'structure', ...garland, width: 2 * halfWidth, height: CORD_HEIGHT, depth: 0}, {x, y, z, scale});
  if (garland || !dressing.cord) return;
  const cord: ModelReference = {type: 'cutout', id: dressing.cord, width: 2 * halfWidth * scale, height: 1.3 * scale, color: 0x483c54};
  builder.addRockingMover(cord, {x, y: y + CORD_HEIGHT * scale, z}, {swing: 0.3, drift: [0, 0.12 * scale]});
}

function addTreeOrLamp(builder: RowsBuilder, street: Street, scale: number, side: number, z: number, index: number): void {
  const {random, town} = builder;
  const {probability, radius} = street.dressing.trees;
  const curb = side * Math.min(0.86, street.plan.floorFraction + 0.06);
  if (index % 2 === 1) builder.addObject({type: 'prop', id: 'streetLamp'}, {...getGroundPoint(street, scale, curb), z: z + 4, scale: scale * LAMP_SCALE});
  if (scale < MAX_TREE_SCALE && random.nextBoolean(probability)) {
    const species = random.nextBoolean(0.6) ? town.vegetation.streetTree : random.pickItem(town.vegetation.trees);
    builder.addTree(species, radius * scale * random.nextBetween(0.9, 1.1), {...getGroundPoint(street, scale, side * (0.8 + (0.5 * radius) / street.halfWidth)), z});
  }
  if (town.profile.hasExtraDecorations || street.dressing.pavement === undefined) addBush(builder, scale * 1.1, {...getGroundPoint(street, scale * 1.03, side * 0.76), z: z + 3});
}

/** Adds the houses between `scales[index]` and the next scale, and what stands or hangs in front of them. */
export function addStreetWing(builder: RowsBuilder, street: Street, index: number): void {
  const [farScale, nearScale] = street.scales.slice(index);
  const isNearest = index === street.scales.length - 2;
  if (builder.town.isSettled) addHouses(builder, street, farScale, nearScale);
  else if (!isNearest) addOutdoorProps(builder, street, nearScale);
  if (isNearest) return;

  const z = builder.claimDepth(4);
  for (const side of listBuiltSides(street)) {
    if ((index + (side + 1) / 2) % 2 === 1) addSign(builder, street, nearScale, side, z);
    addTreeOrLamp(builder, street, nearScale, side, z, index);
  }
  if (index === 2 && street.openSide === 0 && builder.town.isSettled) addCord(builder, street, nearScale, z - 4);
}

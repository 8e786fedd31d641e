import type {Garland} from '@veduta/painter/compose/decorations/decorations';
import {getHeading, getTangent} from '@veduta/painter/compose/geometry/polylines';
import {BULB_GARLAND} from '@veduta/painter/compose/views/life/decorations';
import {tryAddFurnishing} from '@veduta/painter/compose/views/life/furnishings';
import {chooseStoreys, getLot, getMainKit, getNearEnlargement, type HouseRequest, tryAddHouse} from '@veduta/painter/compose/views/scenery/houses';
import {tryAddTree} from '@veduta/painter/compose/views/scenery/trees';
import {NEAR_END, type Street, type StreetPlan} from '@veduta/painter/compose/views/street/street';
import {getStreetscape} from '@veduta/painter/compose/views/street/streetscapes';
import {type Side, SIDES} from '@veduta/painter/compose/views/variation';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {Point2} from '@veduta/painter/models/kit';

/** Towers rise as far as the picture allows, less a random part of this fraction. */
const TOWER_HEIGHT_SPREAD = 0.3;
const GARLAND_SPACING = 9;
const GARLAND_HEIGHT = 5.6;
/** A nearer sign would be cut by the side of the picture. */
const MIN_SIGN_DISTANCE = 25;
/** A sign is brighter than the landmark, so it may hide less of it than a house. */
const SIGN = {reach: 1.5, top: 8, maxHiddenFraction: 0.35};
const LAST_GARLAND_DISTANCE = 42;
const MAX_PENNANT_HALF_WIDTH = 10;

/** A house on the street. */
interface Front {
  side: Side;
  distance: number;
}

function getHouseRequest(builder: WorldBuilder, distance: number): HouseRequest {
  const {town, random} = builder;
  const {extraStoreys, shopProbability} = getStreetscape(town);
  const hasShop = random.nextBoolean(shopProbability);
  if (town.character === 'towers') {
    return {kit: 'highRise', hasShop, storeys: Math.round((1 + distance * 0.235) * (1 - TOWER_HEIGHT_SPREAD * random.nextFloat()))};
  }
  const kit = getMainKit(town);
  return {
    kit,
    enlargement: getNearEnlargement(kit),
    hasShop,
    storeys: Math.max(2, chooseStoreys(builder, kit) + (random.nextBoolean() ? extraStoreys : 0)),
  };
}

/** Lines the street where a house would hide the landmark. */
function addGapFiller(builder: WorldBuilder, point: Point2): void {
  if (![2.6, 2].some(radius => tryAddTree(builder, point, {radius, species: builder.town.vegetation.streetTree}))) tryAddFurnishing(builder, 'stall', point);
}

function addRow(builder: WorldBuilder, street: Street, side: Side, facadeOffset: number): Front[] {
  const {kit = 'highRise', enlargement} = getHouseRequest(builder, 0);
  const lot = getLot(kit, enlargement);
  const fronts: Front[] = [];
  for (const distance of street.listDistances(NEAR_END + builder.random.nextBetween(2, 6), lot.width)) {
    const [before, point, after] = [-2, 0, 2].map(step => street.getPoint(distance + step, side * (facadeOffset + lot.depth / 2)));
    const yaw = getHeading(getTangent([before, after], 0)) + (side > 0 ? 180 : 0);
    if (tryAddHouse(builder, point, yaw, getHouseRequest(builder, distance))) fronts.push({side, distance});
    else addGapFiller(builder, street.getPoint(distance, side * facadeOffset));
  }
  return fronts;
}

function addNeonSigns(builder: WorldBuilder, street: Street, fronts: readonly Front[], facadeOffset: number): void {
  const {random} = builder;
  for (const {side, distance} of fronts.filter(front => front.distance > MIN_SIGN_DISTANCE)) {
    const point = street.getPoint(distance, side * facadeOffset);
    if (builder.getHeightLimit(point, SIGN.reach, SIGN.maxHiddenFraction) < SIGN.top) continue;
    builder.addObject({type: 'fixture', id: 'bladeSign'}, point, {
      y: builder.getHeight(...point) + random.nextBetween(3.4, 4.4),
      yaw: -side * 90,
      scale: random.nextBetween(1.1, 1.45),
    });
  }
}

/** Hangs garlands from facade to facade. A street with an open side has them along the other side's curb. */
function addGarlands(builder: WorldBuilder, street: Street, garland: Garland, lastDistance: number): void {
  const {halfWidth, openSide} = street.plan;
  const size = openSide ? {width: GARLAND_SPACING, height: 4.4} : {width: 2 * halfWidth, height: GARLAND_HEIGHT + halfWidth * 0.12};
  const isPro = builder.town.profile.hasExtraDecorations;
  const offset = openSide ? -street.side * (street.plan.curb + 0.5) : 0;
  for (const [index, distance] of street.listDistances(21, GARLAND_SPACING / (openSide ? 1 : builder.town.propDensity)).entries()) {
    if (distance > lastDistance) return;
    const heading = getHeading(getTangent(street.getLine(offset, distance - 1, distance + 1), 0));
    builder.addObject({type: 'structure', ...(isPro && index % 2 === 0 ? BULB_GARLAND : garland), ...size, depth: 1}, street.getPoint(distance, offset), {
      yaw: openSide ? heading : SIDES[index % 2] * 9,
    });
  }
}

/** Pennants would cut across the landmark in every picture of an old town, so only its narrow pedestrian streets have them. */
function chooseGarland({town}: WorldBuilder, {bed, halfWidth}: StreetPlan): Garland | undefined {
  const {hasPennants, hasNeonSigns} = getStreetscape(town);
  if (town.decorations.garland) return town.decorations.garland;
  if (hasPennants && bed === 'paving' && halfWidth < MAX_PENNANT_HALF_WIDTH) return {id: 'pennantGarland', color: 0};
  return hasNeonSigns || town.profile.hasExtraDecorations ? BULB_GARLAND : undefined;
}

/** Builds the rows of houses along a street, with what hangs from them. */
export function addStreetFronts(builder: WorldBuilder, street: Street): void {
  const {gardenDepth, hasNeonSigns} = getStreetscape(builder.town);
  const garland = chooseGarland(builder, street.plan);
  const facadeOffset = street.plan.halfWidth + gardenDepth;
  const rows = street.builtSides.map(side => addRow(builder, street, side, facadeOffset));
  if (hasNeonSigns) addNeonSigns(builder, street, rows.flat(), facadeOffset);
  if (garland) addGarlands(builder, street, garland, Math.min(LAST_GARLAND_DISTANCE, ...rows.map(row => row.at(-1)?.distance ?? 0)));
}

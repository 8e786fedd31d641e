import type {NeighborhoodCharacter} from '@veduta/domain/brief';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {getMagnitude, getRectangleGap, growFootprint, sampleFootprint} from '@veduta/painter/compose/geometry/fields';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import type {Frontage} from '@veduta/painter/compose/houses/frontages';
import {getRemoteness, type House, packHouses} from '@veduta/painter/compose/houses/packHouses';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import {measureHiddenGround} from '@veduta/painter/compose/sites/hiddenGround';
import {type TownSize} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';

const DENSITY_BY_SIZE: Record<TownSize, number> = {village: 0.75, town: 1, city: 1.3};
/** Fewer houses are drawn larger, so that a village fills the picture as a city does. */
const SCALE_BY_SIZE: Record<TownSize, number> = {village: 1.06, town: 1, city: 0.94};
/** Where water and mountains leave little land, smaller houses still make a town. An old town always has them. */
const CRAMPED_SCALE = 0.8;
const SMALLEST_SCALE = 0.66;
const MIN_HOUSE_COUNT = 10;
const MAX_KIT_HOUSE_COUNT = 23;
const DENSITY_BY_CHARACTER: Record<NeighborhoodCharacter, number> = {oldTown: 1.3, towers: 1.15, waterfront: 1, leafy: 0.6, nightlife: 1.1};
const FRONTAGE_VALUES: Record<Frontage['type'], number> = {terrace: 1.6, street: 1.2, shore: 1.3, edge: 0.9, infill: 0};
/** A house that is rated lower harms the picture, and goes even if the town has room for it. */
const MIN_HOUSE_VALUE = -1;
/** Shops gather within this distance of the leading landmark. */
const SHOPPING_RADII: Record<TownSize, number> = {village: 24, town: 38, city: Infinity};

function getLeadDistance({site}: LayoutBuilder, {x, z}: House): number {
  return getMagnitude(x - site.placements[0].x, z - site.placements[0].z);
}

/** How much a house adds to the picture, apart from the row that it completes. */
function rateHouse(builder: LayoutBuilder, house: House): number {
  const {site, projection, topography, random} = builder;
  const {x, z, height, depth, frontage} = house;
  // A house behind a landmark is partly hidden, and what shows of it blurs the landmark's outline.
  const corners = sampleFootprint(house, Math.max(house.width, depth) / 2);
  const clutter = corners.filter(corner => isBehindSight(site.placements, projection, corner[0], topography.getLevel(x, z) + height * 0.5, corner[1])).length / corners.length;
  const hidden = measureHiddenGround(builder, x, z, height, depth / 2);
  const position = builder.isRural ? -getLeadDistance(builder, house) / 30 : 0.5 * getRemoteness(builder, x, z);
  return (
    FRONTAGE_VALUES[frontage.type] +
    position -
    clutter * (builder.town.isListed ? 6 : 2.6) -
    hidden.water * 0.3 -
    hidden.street * 0.24 -
    hidden.plot * 0.11 +
    random.nextBetween(0, 0.6)
  );
}

/** Drops the least valuable houses, from the ends of rows first, so that rows stay whole. */
function thinHouses(builder: LayoutBuilder, candidates: readonly House[], maxCount: number): House[] {
  const values = new Map(candidates.map(house => [house, rateHouse(builder, house)]));
  const neighbours = new Map(candidates.map(house => [house, listNeighbours(house, candidates)]));
  const surroundings = new Map(candidates.map(house => [house, candidates.filter(other => getMagnitude(other.x - house.x, other.z - house.z) < house.depth * 2.1)]));
  const kept = new Set(candidates);
  function getValue(house: House): number {
    const rowMateCount = neighbours.get(house)?.filter(other => kept.has(other) && other.frontage === house.frontage).length ?? 0;
    // Deep in a block, only a roof shows.
    const nearbyCount = surroundings.get(house)?.filter(other => kept.has(other)).length ?? 0;
    return (values.get(house) ?? 0) + 0.7 * rowMateCount - 0.4 * Math.max(0, nearbyCount - 6);
  }
  for (;;) {
    const worst = findMinBy([...kept], getValue);
    if (!worst || (kept.size <= maxCount && (kept.size <= MIN_HOUSE_COUNT || getValue(worst) > MIN_HOUSE_VALUE))) return [...kept];
    kept.delete(worst);
  }
}

function listNeighbours(house: House, houses: readonly House[]): House[] {
  const gap = getHouseKit(house.kitId).gap * house.scale;
  return houses.filter(other => other !== house && getMagnitude(other.x - house.x, other.z - house.z) < 20 && getRectangleGap(house, other) < gap + 1.2);
}

function isShop(builder: LayoutBuilder, house: House): boolean {
  const {town, random} = builder;
  if (town.character === 'nightlife') return true;
  const isCentral = house.frontage.type !== 'infill' && getLeadDistance(builder, house) < SHOPPING_RADII[town.size];
  return isCentral && random.nextBoolean(town.character === 'leafy' ? 0.2 : 0.75);
}

function packLargestHouses(builder: LayoutBuilder, maxCount: number): House[] {
  const fullSized = builder.town.character === 'oldTown' ? [] : packHouses(builder, SCALE_BY_SIZE[builder.town.size]);
  if (fullSized.length >= maxCount * 0.75) return fullSized;
  const cramped = packHouses(builder, CRAMPED_SCALE);
  return cramped.length >= MIN_HOUSE_COUNT ? cramped : packHouses(builder, SMALLEST_SCALE);
}

/** Lines streets, shores and terraces with houses, and returns them. */
export function addHouses(builder: LayoutBuilder): House[] {
  const {size, setting, isListed, character, propDensity, houseKits} = builder.town;
  const density = (isListed ? 1 : DENSITY_BY_SIZE[setting === 'urban' ? 'city' : size]) * (character ? DENSITY_BY_CHARACTER[character] : 1) * propDensity ** 0.15;
  const maxCount = Math.round(Math.min(MAX_KIT_HOUSE_COUNT, getHouseKit(houseKits[0]).maxHouseCount) * density);
  const houses = thinHouses(builder, packLargestHouses(builder, maxCount), maxCount);
  for (const house of houses) {
    const {kitId, width, depth, storeys, scale} = house;
    const {gap} = getHouseKit(kitId);
    const hasShop = isShop(builder, house);
    const isCorner = listNeighbours(house, houses).filter(other => other.frontage === house.frontage).length < 2;
    builder.addObject({type: 'house', kit: kitId, width: width / scale, depth: depth / scale, storeys, isCorner, hasShop, townSize: size}, {...house, scale});
    builder.obstacles.addShape(growFootprint(house, 0.3));
    if (hasShop || gap < 1) builder.pavements.addShape(growFootprint(house, 1.8));
  }
  return houses;
}

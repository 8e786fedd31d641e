import type {NeighborhoodCharacter} from '@veduta/domain/brief';
import {getMagnitude, getRectangleGap, growFootprint, sampleFootprint} from '@veduta/painter/compose/geometry/fields';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import type {Frontage} from '@veduta/painter/compose/houses/frontages';
import {getDepthFraction, type House, packHouses} from '@veduta/painter/compose/houses/packHouses';
import {getHouseScale} from '@veduta/painter/compose/houses/townScale';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {measureHiddenGround} from '@veduta/painter/compose/sites/hiddenGround';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';

const DENSITY_BY_SIZE: Record<TownSize, number> = {village: 0.75, town: 1, city: 1.1};
/** Where water and mountains leave little land, houses shrink by these factors until they make a town. */
const CRAMPED_SCALES = [0.82, 0.68];
/** A town is cramped if it has room for less than this fraction of its houses. */
const MIN_FILL_FRACTION = 0.5;
const MIN_HOUSE_SCALE = 0.46;
const MIN_HOUSE_COUNT = 10;
const MAX_KIT_HOUSE_COUNT = 23;
const DENSITY_BY_CHARACTER: Record<NeighborhoodCharacter, number> = {oldTown: 1.3, towers: 1.15, waterfront: 1, leafy: 0.6, nightlife: 1.1};
const FRONTAGE_VALUES: Record<Frontage['type'], number> = {terrace: 1.6, street: 1.2, shore: 1.3, edge: 0.9, infill: 0};
/** What adds to a house's value or takes from it. Hidden ground and distance count per scene unit. */
const WEIGHTS = {
  ruralDistance: 0.033,
  urbanDepth: 0.5,
  landmarkClutter: 2.6,
  centrepieceClutter: 2,
  hiddenWater: 0.3,
  hiddenStreet: 0.24,
  hiddenPlot: 0.11,
  noise: 0.6,
  rowMate: 0.7,
  excessNeighbor: 0.4,
};
const MAX_NEIGHBOR_COUNT = 7;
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
  const position = builder.isRural ? -WEIGHTS.ruralDistance * getLeadDistance(builder, house) : WEIGHTS.urbanDepth * getDepthFraction(builder, x, z);
  return (
    FRONTAGE_VALUES[frontage.type] +
    position -
    clutter * (builder.town.isListed ? WEIGHTS.landmarkClutter : WEIGHTS.centrepieceClutter) -
    hidden.water * WEIGHTS.hiddenWater -
    hidden.street * WEIGHTS.hiddenStreet -
    hidden.plot * WEIGHTS.hiddenPlot +
    random.nextBetween(0, WEIGHTS.noise)
  );
}

/** Drops the least valuable houses, from the ends of rows first, so that rows stay whole. */
function thinHouses(builder: LayoutBuilder, candidates: readonly House[], maxCount: number): House[] {
  const values = new Map(candidates.map(house => [house, rateHouse(builder, house)]));
  const neighbors = new Map(candidates.map(house => [house, listNeighbors(house, candidates)]));
  const surroundings = new Map(candidates.map(house => [house, candidates.filter(other => getMagnitude(other.x - house.x, other.z - house.z) < house.depth * 2.1)]));
  const kept = new Set(candidates);
  function getValue(house: House): number {
    const rowMateCount = neighbors.get(house)?.filter(other => kept.has(other) && other.frontage === house.frontage).length ?? 0;
    // Deep in a block, only a roof shows.
    const nearbyCount = surroundings.get(house)?.filter(other => kept.has(other)).length ?? 0;
    return (values.get(house) ?? 0) + WEIGHTS.rowMate * rowMateCount - WEIGHTS.excessNeighbor * Math.max(0, nearbyCount - MAX_NEIGHBOR_COUNT);
  }
  for (;;) {
    const worst = findMinBy([...kept], getValue);
    if (!worst || (kept.size <= maxCount && (kept.size <= MIN_HOUSE_COUNT || getValue(worst) > MIN_HOUSE_VALUE))) return [...kept];
    kept.delete(worst);
  }
}

function listNeighbors(house: House, houses: readonly House[]): House[] {
  const gap = getHouseKit(house.kitId).gap * house.scale;
  return houses.filter(other => other !== house && getMagnitude(other.x - house.x, other.z - house.z) < 20 && getRectangleGap(house, other) < gap + 1.2);
}

function isShop(builder: LayoutBuilder, house: House): boolean {
  const {town, random} = builder;
  if (town.character === 'nightlife') return true;
  const isCentral = house.frontage.type !== 'infill' && getLeadDistance(builder, house) < SHOPPING_RADII[town.size];
  return isCentral && random.nextBoolean(town.character === 'leafy' ? 0.2 : 0.75);
}

function packLargestHouses(builder: LayoutBuilder, scale: number, maxCount: number): House[] {
  let houses = packHouses(builder, scale);
  for (const factor of CRAMPED_SCALES) {
    if (houses.length < Math.max(MIN_HOUSE_COUNT, maxCount * MIN_FILL_FRACTION) && scale * factor >= MIN_HOUSE_SCALE) houses = packHouses(builder, scale * factor);
  }
  return houses;
}

/** Lines streets, shores and terraces with houses, and returns them. */
export function addHouses(builder: LayoutBuilder): House[] {
  const {size, setting, character, houseKits} = builder.town;
  const density = DENSITY_BY_SIZE[setting === 'urban' ? 'city' : size] * (character ? DENSITY_BY_CHARACTER[character] : 1);
  const townScale = getHouseScale(builder.town);
  const maxCount = Math.round((Math.min(MAX_KIT_HOUSE_COUNT, getHouseKit(houseKits[0]).maxHouseCount) * density) / townScale ** 2);
  const houses = thinHouses(builder, packLargestHouses(builder, townScale, maxCount), maxCount);
  for (const house of houses) {
    const {kitId, width, depth, storeys, scale} = house;
    const {gap} = getHouseKit(kitId);
    const hasShop = isShop(builder, house);
    const isCorner = listNeighbors(house, houses).filter(other => other.frontage === house.frontage).length < 2;
    builder.addObject({type: 'house', kit: kitId, width: width / scale, depth: depth / scale, storeys, isCorner, hasShop, townSize: size}, {...house, scale});
    builder.obstacles.addShape(growFootprint(house, 0.3));
    if (hasShop || gap < 1) builder.pavements.addShape(growFootprint(house, 1.8));
  }
  return houses;
}

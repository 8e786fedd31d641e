import type {HouseKitId} from '@veduta/atlas/listedCity';
import type {NeighborhoodCharacter} from '@veduta/domain/brief';
import {getBulk, toModelReference} from '@veduta/painter/compose/life/props';
import type {Row} from '@veduta/painter/compose/rows/rowPlans';
import {type RowsBuilder, sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import type {Town} from '@veduta/painter/compose/town/town';
import type {HouseKit, TownSize} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {clamp, type Range} from '@veduta/painter/models/kit';
import {getTreeHeight, type TreeSpecies} from '@veduta/painter/models/nature/trees';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** A row, with what limits the things that stand on it. */
export interface RowSite extends Row {
  kit: HouseKitId;
  /** Replaces `kit` for the house that starts at `x`. */
  chooseKit?: (x: number) => HouseKitId;
  /** Returns the view y that something within `extent` may reach. */
  getCeiling: (extent: Range) => number;
  canHoldHouse: (extent: Range) => boolean;
  canHoldTree: (extent: Range) => boolean;
  isPromenade: boolean;
  /** Its houses and trees share one slab of depth, which leaves room for many rows. */
  isCompact?: boolean;
  /** Its houses are silhouettes without relief. */
  isFlat?: boolean;
}

interface Filling {
  x: number;
  y: number;
  /** The length of the row that it takes. */
  width: number;
}

interface HouseFilling extends Filling {
  model: ModelReference;
  scale: number;
}

interface TreeFilling extends Filling {
  species: TreeSpecies;
  radius: number;
}

const DENSITY_BY_SIZE: Record<TownSize, number> = {village: 0.62, town: 0.8, city: 1};
const DENSITY_BY_CHARACTER: Partial<Record<NeighborhoodCharacter, number>> = {leafy: 0.55, oldTown: 1.2, towers: 1.2};
const MIN_HOUSE_SCALE_FACTOR = 0.72;
const MIN_TREE_RADIUS = 1.7;
/** Things sink this far behind their sheet, so that no gap shows. */
export const FOOTING_DEPTH = 0.3;
/** Neighbouring houses alternate in depth by this much, so that one shades the other. */
const HOUSE_STAGGER = 2.5;
const OUTDOOR_PROP_SCALE = 1.4;
const OUTDOOR_PROP_PROBABILITY = 0.35;
const MAX_HOUSE_SLOPE = 0.55;

export function getMaxStoreys({size}: Town, {storeys}: HouseKit): number {
  return size === 'village' ? Math.min(storeys[0] + 1, storeys[1]) : storeys[1];
}

function fitHouse({town, random}: RowsBuilder, site: RowSite, left: number): HouseFilling | undefined {
  const kitId = site.chooseKit?.(left) ?? site.kit;
  const kit = getHouseKit(kitId);
  const width = random.nextBetween(...kit.width);
  const fullScale = site.scale * Math.sqrt(kit.scale);
  const extent: Range = [left, left + width * fullScale];
  const heights = sampleCrest(site.getHeight, extent, 3);
  const y = Math.min(...heights) - FOOTING_DEPTH;
  if (!site.canHoldHouse(extent) || extent[1] > site.extent[1] || Math.max(...heights) - y > MAX_HOUSE_SLOPE * width * fullScale) return undefined;

  const headroom = site.getCeiling(extent) - y;
  const maxStoreys = getMaxStoreys(town, kit);
  const storeys = clamp(Math.floor((headroom / fullScale - kit.roofHeight) / kit.storeyHeight), Math.min(2, kit.storeys[0]), random.nextInteger(kit.storeys[0], maxStoreys));
  const scale = Math.min(fullScale, headroom / (storeys * kit.storeyHeight + kit.roofHeight));
  if (scale < fullScale * MIN_HOUSE_SCALE_FACTOR) return undefined;
  const hasShop = site.isPromenade && random.nextBoolean(town.size === 'village' ? 0.25 : 0.7);
  const model: ModelReference = {type: 'house', kit: kitId, width, depth: kit.depth[0], storeys, townSize: town.size, isCorner: random.nextBoolean(0.15), hasShop};
  return {model, x: left + (width * scale) / 2, y, scale, width: (width + Math.min(kit.gap, 1.2)) * scale + 0.3};
}

/** A park or an airport has its props where a town has houses. */
function fitOutdoorProp({town, random}: RowsBuilder, site: RowSite, left: number): HouseFilling | undefined {
  const id = random.pickItem(town.outdoorProps);
  const scale = site.scale * OUTDOOR_PROP_SCALE;
  const width = 2 * getBulk(id).radius * scale;
  const extent: Range = [left, left + width];
  const y = Math.min(...sampleCrest(site.getHeight, extent, 3)) - FOOTING_DEPTH;
  const hasRoom = site.canHoldHouse(extent) && extent[1] <= site.extent[1] && y + getBulk(id).height * scale < site.getCeiling(extent);
  return hasRoom && random.nextBoolean(OUTDOOR_PROP_PROBABILITY) ? {model: toModelReference(id), x: left + width / 2, y, scale, width} : undefined;
}

function fitTree({town: {vegetation}, random}: RowsBuilder, site: RowSite, left: number): TreeFilling | undefined {
  const species = site.isPromenade && random.nextBoolean() ? vegetation.streetTree : random.pickItem(vegetation.trees);
  const fullRadius = random.nextBetween(2.6, 3.9) * site.scale;
  const extent: Range = [left, left + fullRadius * 1.6];
  const x = left + fullRadius * 0.8;
  const y = site.getHeight(x) - FOOTING_DEPTH;
  const radius = Math.min(fullRadius, (site.getCeiling(extent) - y) / getTreeHeight(species, 1));
  if (radius < MIN_TREE_RADIUS * Math.min(1, site.scale) || x > site.extent[1] || !site.canHoldTree(extent)) return undefined;
  return {species, radius, x, y, width: fullRadius * random.nextBetween(1.3, 2)};
}

/** Fills a row from left to right with runs of houses and groups of trees. */
export function fillRow(builder: RowsBuilder, site: RowSite): void {
  const {town, random} = builder;
  const density = site.density * DENSITY_BY_SIZE[town.size] * ((town.character && DENSITY_BY_CHARACTER[town.character]) ?? 1);
  const fitBuilding = town.isSettled ? fitHouse : fitOutdoorProp;
  const houses: HouseFilling[] = [];
  const trees: TreeFilling[] = [];
  for (let left = site.extent[0] + random.nextBetween(0, 4); left < site.extent[1];) {
    const house = random.nextBoolean(density) ? fitBuilding(builder, site, left) : undefined;
    const tree = !house && random.nextBoolean(0.55 * town.propDensity) ? fitTree(builder, site, left) : undefined;
    if (house) houses.push(house);
    if (tree) trees.push(tree);
    left += (house ?? tree)?.width ?? 3 * Math.min(1, site.scale);
  }

  const kit = getHouseKit(site.kit);
  const houseZ = builder.claimDepth(site.isFlat ? 0 : kit.depth[0] * kit.scale * site.scale);
  houses.forEach(({model, ...pose}, index) => builder.addObject(model, {...pose, z: houseZ + (index % 2) * HOUSE_STAGGER, isFlat: site.isFlat}));
  const treeZ = site.isCompact ? builder.frontDepth + 4 : builder.claimDepth(4);
  trees.forEach(({species, radius, x, y}, index) => builder.addTree(species, radius, {x, y, z: treeZ - (index % 2) * 3}));
}

export function getLowRiseKit({houseKits}: Town): HouseKitId {
  return houseKits.find(id => id !== 'highRise') ?? houseKits[0];
}

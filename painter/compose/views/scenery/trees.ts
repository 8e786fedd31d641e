import type {Footprint} from '@veduta/painter/compose/geometry/fields';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import type {Town} from '@veduta/painter/compose/town/town';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {Point2, Range} from '@veduta/painter/models/kit';
import {getTreeHeight, type TreeSpecies} from '@veduta/painter/models/nature/trees';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';
import {getGroveRadius} from '@veduta/painter/models/world/grove';

/** Every tree is modeled at this crown radius and then scaled, so that trees of all sizes share meshes. */
const MODEL_RADIUS = 2.5;
const CROWN_RADII: Range = [2.3, 3.5];
const TREE_VARIANT_COUNT = 5;
const GROVE_TREE_COUNT = 9;
/** Beyond this multiple of the focus distance, a tree is a plain crown, unless it still appears larger than the magnification. */
const PLAIN_CROWNS = {start: 1.55, maxMagnification: 1};
/** The fraction of a crown's radius that other objects keep clear of. */
const CLEARANCE_FRACTION = 0.5;
/** Of a landmark's height. Only houses may hide more, at the ends of a street's landmark. */
const MAX_HIDDEN_FRACTION = 0.5;
const WIDE_SPECIES: readonly TreeSpecies[] = ['jacaranda', 'broadleaf', 'tropical', 'stonePine'];

interface TreePlanting {
  radius?: number;
  species?: TreeSpecies;
  /** Replaces the usual clearance, for a crown that overhangs a road or a roof. */
  clearance?: number;
}

/** A species with a wide crown, where the climate has one. */
export function getShadeTree({vegetation}: Town): TreeSpecies {
  return WIDE_SPECIES.find(species => vegetation.trees.includes(species)) ?? vegetation.streetTree;
}

export function addTree(builder: WorldBuilder, point: Point2, {species, radius, y}: {species: TreeSpecies; radius: number; y?: number}): void {
  const isDistant = -point[1] > (builder.shot.camera.lens?.focusDistance ?? Infinity) * PLAIN_CROWNS.start;
  const isPlain = isDistant && builder.getMagnification(point) < PLAIN_CROWNS.maxMagnification;
  const tree = {species, foliage: builder.town.vegetation.foliage, radius: MODEL_RADIUS};
  const model: ModelReference = isPlain ? {type: 'grove', ...tree, treeCount: 1} : {type: 'tree', ...tree};
  builder.addInstance(model, point, {variant: builder.random.nextInteger(1, TREE_VARIANT_COUNT), y, scale: radius / MODEL_RADIUS, radius, height: getTreeHeight(species, radius)});
}

export function tryAddTree(builder: WorldBuilder, point: Point2, planting: TreePlanting = {}): boolean {
  const {random, town} = builder;
  const {radius = random.nextBetween(...CROWN_RADII), species = random.pickItem(town.vegetation.trees), clearance = radius * CLEARANCE_FRACTION} = planting;
  const height = getTreeHeight(species, radius);
  if (!builder.isInFrame(point, radius * 2, height) || !builder.isFree(point, clearance) || height > builder.getHeightLimit(point, radius * 0.8, MAX_HIDDEN_FRACTION)) return false;
  builder.obstacles.addDisc(point, clearance);
  addTree(builder, point, {species, radius});
  return true;
}

/** Adds a clump of distant trees as one object. */
export function addGrove(builder: WorldBuilder, point: Point2, radius: number): void {
  const {random, town} = builder;
  const model = {type: 'grove', species: random.pickItem(town.vegetation.trees), foliage: town.vegetation.foliage, radius: MODEL_RADIUS, treeCount: GROVE_TREE_COUNT} as const;
  const scale = radius / getGroveRadius(model);
  const height = getTreeHeight(model.species, MODEL_RADIUS * scale);
  if (!builder.isFree(point, radius * 0.85) || height > builder.getHeightLimit(point, radius)) return;
  builder.addInstance(model, point, {variant: random.nextInteger(1, TREE_VARIANT_COUNT), y: builder.getLowestHeight(point, radius / 2), scale, radius, height});
}

export function scatterTrees(builder: WorldBuilder, area: Footprint, count: number, radii: Range = CROWN_RADII): void {
  scatterIn(builder.random, area, count, point => tryAddTree(builder, point, {radius: builder.random.nextBetween(...radii)}), 3);
}

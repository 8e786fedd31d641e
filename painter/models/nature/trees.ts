import {type Builder, type FoliageState, FULL_TURN_DEGREES, type Pose} from '@veduta/painter/models/kit';
import {addDeciduousTree, DECIDUOUS_SPECIES} from '@veduta/painter/models/nature/deciduousTrees';
import {addAcacia, addBamboo, addCactus, addConifer, addCypress, addOlive, addScrub, addStonePine, addTropicalTree} from '@veduta/painter/models/nature/evergreenTrees';
import {addCoconutPalm, addDatePalm} from '@veduta/painter/models/nature/palms';

export {FOLIAGE_STATES, type FoliageState} from '@veduta/painter/models/kit';

export const TREE_SPECIES = [
  'broadleaf',
  'cherry',
  'birch',
  'conifer',
  'cypress',
  'olive',
  'stonePine',
  'coconutPalm',
  'datePalm',
  'acacia',
  'cactus',
  'scrub',
  'jacaranda',
  'bamboo',
  'tropical',
] as const;
export type TreeSpecies = (typeof TREE_SPECIES)[number];

/** Each species is modelled with a crown radius of about 1. */
interface TreeModel {
  build: (builder: Builder, foliage: FoliageState) => void;
  /** Of a typical specimen. A layout tests hundreds of positions for trees, too many to measure each. */
  height: number;
}

const TREE_MODELS: Record<TreeSpecies, TreeModel> = {
  broadleaf: {build: (builder, foliage) => addDeciduousTree(builder, DECIDUOUS_SPECIES.broadleaf, foliage), height: 2.7},
  cherry: {build: (builder, foliage) => addDeciduousTree(builder, DECIDUOUS_SPECIES.cherry, foliage), height: 2.5},
  birch: {build: (builder, foliage) => addDeciduousTree(builder, DECIDUOUS_SPECIES.birch, foliage), height: 3.2},
  jacaranda: {build: (builder, foliage) => addDeciduousTree(builder, DECIDUOUS_SPECIES.jacaranda, foliage), height: 2.5},
  conifer: {build: addConifer, height: 3.2},
  cypress: {build: addCypress, height: 3.5},
  olive: {build: addOlive, height: 1.9},
  stonePine: {build: addStonePine, height: 3},
  coconutPalm: {build: addCoconutPalm, height: 3},
  datePalm: {build: addDatePalm, height: 2.9},
  acacia: {build: addAcacia, height: 2.1},
  cactus: {build: addCactus, height: 2},
  scrub: {build: addScrub, height: 0.75},
  bamboo: {build: addBamboo, height: 3},
  tropical: {build: addTropicalTree, height: 2.6},
};

export interface TreeOptions extends Pose {
  species: TreeSpecies;
  /** Evergreens ignore it. The default is the scene's. */
  foliage?: FoliageState;
  /** Of the crown: about 2 to 3.5. */
  radius: number;
}

export function addTree(builder: Builder, options: TreeOptions): void {
  const {species, foliage = builder.environment.foliage, radius} = options;
  const yaw = builder.random.nextBetween(0, FULL_TURN_DEGREES);
  builder.addAtPose(options, () => builder.addAtPose({yaw, scale: radius}, () => TREE_MODELS[species].build(builder, foliage)));
}

export function getTreeHeight(species: TreeSpecies, radius: number): number {
  return TREE_MODELS[species].height * radius;
}

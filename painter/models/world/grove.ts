import {type Builder, type FoliageState, getCosine, getSine, GOLDEN_ANGLE_DEGREES} from '@veduta/painter/models/kit';
import {addTree, type TreeSpecies} from '@veduta/painter/models/nature/trees';

const TREE_COUNT = 7;
/** Relative to the grove's radius. */
export const GROVE_CROWN_RADIUS = 0.32;

/** A clump of trees, which stands for a wood in the distance. Their trunks are sunk into the ground, so that it also sits on a slope. */
export function buildGrove(builder: Builder, {species, foliage, radius}: {species: TreeSpecies; foliage: FoliageState; radius: number}): void {
  for (let index = 0; index < TREE_COUNT; index++) {
    const distance = radius * Math.sqrt(index / TREE_COUNT);
    const angle = index * GOLDEN_ANGLE_DEGREES;
    const crownRadius = radius * GROVE_CROWN_RADIUS * builder.random.nextBetween(0.75, 1.1);
    addTree(builder, {species, foliage, radius: crownRadius, x: distance * getSine(angle), y: -crownRadius * 0.4, z: distance * getCosine(angle)});
  }
}

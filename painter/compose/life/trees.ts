import {createDisc} from '@veduta/painter/compose/geometry/fields';
import {scatterIn, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import {getDepthFraction} from '@veduta/painter/compose/houses/packHouses';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {measureHiddenGround} from '@veduta/painter/compose/sites/hiddenGround';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import {listPoints, type Point2, sampleNoise} from '@veduta/painter/models/kit';
import {getTreeHeight, type TreeSpecies} from '@veduta/painter/models/nature/trees';

/** Neighbouring crowns may touch, so a tree claims only this fraction of its radius. */
const CLAIMED_FRACTION = 0.68;
const SLENDER_SPECIES: readonly TreeSpecies[] = ['cypress', 'cactus', 'scrub', 'coconutPalm', 'datePalm'];
const MIN_RADIUS = 1.7;
const MAX_HIDDEN_WATER = 3;
const HILL_TREE_COUNT = 34;

/** Plants a tree if there is room, smaller where it would hide a landmark. Trees grow towards the back. Returns whether it did. */
export function tryPlantTree(builder: LayoutBuilder, [x, z]: Point2, options: {species?: TreeSpecies; radius?: number} = {}): boolean {
  const {random, town} = builder;
  const {species = random.pickItem(town.vegetation.trees), radius: nominalRadius = random.nextBetween(2.2, 3) + 0.8 * getDepthFraction(builder, x, z)} = options;
  const fullRadius = nominalRadius * builder.propScale;
  const isSlender = SLENDER_SPECIES.includes(species);
  const claimedFraction = CLAIMED_FRACTION * (isSlender ? 0.6 : 1);
  if (builder.getClearance(x, z) < 0.45 || builder.obstacles.sample(x, z) < fullRadius * claimedFraction || builder.plazas.sample(x, z) < 0.5) return false;
  if (builder.sightLines.sample(x, z) < 0) return false;

  const reach = fullRadius * claimedFraction;
  const heightLimit = builder.getHeightLimit(listPoints([x, z], [x - reach, z + reach], [x + reach, z - reach]));
  const radius = Math.min(fullRadius, heightLimit / getTreeHeight(species, 1));
  if (radius < Math.min(MIN_RADIUS * builder.propScale, fullRadius)) return false;
  if (!isSlender && measureHiddenGround(builder, x, z, getTreeHeight(species, radius), 0).water > MAX_HIDDEN_WATER) return false;

  builder.addObject({type: 'tree', species, foliage: town.vegetation.foliage, radius}, {x, z});
  builder.obstacles.addShape(createDisc(x, z, radius * claimedFraction));
  return true;
}

/** Hills are near enough for the town's own trees, which stand on them in copses. */
export function plantHills(builder: LayoutBuilder): void {
  const {random, town, site, topography} = builder;
  if (site.landform?.type !== 'hills' || town.biome === 'desert') return;
  const {trees, foliage} = town.vegetation;
  const vineyard = topography.relief?.vineyard;
  if (vineyard) builder.obstacles.addShape(createDisc(vineyard.x, vineyard.z, vineyard.radius));
  const noiseOffset = random.nextBetween(0, 100);
  scatterIn(random, WHOLE_LAND, HILL_TREE_COUNT * town.propDensity, ([x, z]) => {
    const y = topography.getReliefHeight(x, z);
    const radius = random.nextBetween(2, 3);
    if (y < 1 || getEdgeDistance(x, z) < 2 || builder.obstacles.sample(x, z) < radius * CLAIMED_FRACTION || sampleNoise(x / 9 + noiseOffset, z / 9) < 0.3) return false;
    builder.addObject({type: 'tree', species: random.pickItem(trees), foliage, radius}, {x, y: y - 0.3, z});
    builder.obstacles.addShape(createDisc(x, z, radius * CLAIMED_FRACTION));
    return true;
  });
}

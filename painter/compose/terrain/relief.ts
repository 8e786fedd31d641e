import type {Field} from '@veduta/painter/compose/geometry/fields';
import type {LandformType} from '@veduta/painter/compose/terrain/landforms';
import type {Landform} from '@veduta/painter/compose/terrain/uplands';
import type {Town} from '@veduta/painter/compose/town/town';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Relief} from '@veduta/painter/models/ground/groundSchema';
import {createLandGrid} from '@veduta/painter/models/ground/landGrid';
import {type Color, mixColors, sampleNoise, scaleColor} from '@veduta/painter/models/kit';
import type {FoliageState} from '@veduta/painter/models/nature/trees';

/** The fraction of the highest summit up to which alpine forest grows. */
const TREE_LINE = 0.36;
const VINEYARD = {x: 17, z: -27, radius: 15};
const VINE_COLORS: Record<FoliageState, Color> = {bare: 0x8c7458, spring: 0x6ca444, summer: 0x4c8840, autumn: 0xd0902c};
/** The steepest rise per unit of a slope that gives way to the town. */
const MAX_SLOPES: Record<LandformType, number> = {alps: 3.2, greenPeaks: 2.8, mesas: 3.4, hills: 1.2};
/** Relief below this height is buried, so all of it is stored as this value. */
const BURIED_HEIGHT = -1;

function chooseCover(type: LandformType, {size, biome, palette, vegetation: {foliage}, mountainSnowLine}: Town, summitHeight: number): Omit<Relief, 'heights'> {
  const isDry = biome === 'desert' || biome === 'steppe';
  const treeDensity = {desert: 0, tundra: 0, steppe: 2, mediterranean: 7}[biome as string] ?? 16;
  const vegetation = [palette.meadow, foliage === 'autumn' && !isDry ? mixColors(palette.meadow, 0xe08830, 0.6) : scaleColor(palette.meadow, 0.86)] as const;
  switch (type) {
    case 'hills':
      return {
        vegetation,
        rock: isDry ? 0xcf9a66 : 0xa39a8e,
        cliffAngle: 62,
        treeDensity: 0,
        treeShape: 'round',
        roughness: 0,
        vineyard: size === 'city' || isDry || biome === 'boreal' || biome === 'tundra' ? undefined : {...VINEYARD, color: VINE_COLORS[foliage]},
      };
    case 'mesas':
      return {vegetation, rock: 0xcf8454, cliffAngle: 36, treeDensity: 0, treeShape: 'round', isStratified: true, roughness: 0.8};
    case 'greenPeaks':
      return {vegetation: foliage === 'summer' ? [0x3c8450, 0x6cac48] : vegetation, rock: 0x9c9c8c, cliffAngle: 72, treeDensity: 90, treeShape: 'round', roughness: 1.3};
    case 'alps': {
      const isWarm = biome === 'mediterranean' || biome === 'highland' || isDry;
      const snowLine = mountainSnowLine === null ? undefined : mountainSnowLine * summitHeight;
      return {
        vegetation,
        rock: isWarm ? 0xb09c88 : 0x868ca4,
        cliffAngle: 64,
        treeDensity: treeDensity * 4,
        treeShape: 'conical',
        treeLine: summitHeight * TREE_LINE,
        snowLine,
        roughness: 2,
      };
    }
  }
}

/** Lowers a landform wherever it would cover something. `getClearance` is the distance from the nearest such thing. */
export function fitRelief({type, getHeight}: Landform, getClearance: Field, getLevel: Field, town: Town): Relief {
  const heights = createLandGrid((x, z) => {
    const height = getHeight(x, z);
    if (height <= BURIED_HEIGHT) return BURIED_HEIGHT;
    // The back edges may cut through the relief, because the camera cannot see the cut. The right edge may not.
    const clearance = Math.min(getClearance(x, z), (49 - x) * 0.6, getEdgeDistance(x, z) * 2 + 12);
    const limit = clearance * MAX_SLOPES[type] * (0.75 + 0.5 * sampleNoise(x * 0.16, z * 0.16));
    const isAboveGround = height > 0 && limit > 0;
    const fitted = isAboveGround ? (height ** -4 + limit ** -4) ** -0.25 : Math.min(height, limit);
    // A terrace buries the slope below its own level, along with the forest on it.
    return fitted < getLevel(x, z) + BURIED_HEIGHT ? BURIED_HEIGHT : fitted;
  });
  return {heights, ...chooseCover(type, town, Math.max(...heights))};
}

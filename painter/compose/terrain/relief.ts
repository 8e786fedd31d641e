import type {Field} from '@veduta/painter/compose/geometry/fields';
import type {LandformType} from '@veduta/painter/compose/terrain/landforms';
import type {Landform} from '@veduta/painter/compose/terrain/uplands';
import type {Town} from '@veduta/painter/compose/town/town';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Relief} from '@veduta/painter/models/ground/groundSchema';
import {createLandGrid} from '@veduta/painter/models/ground/landGrid';
import {type Color, mixColors, sampleNoise, scaleColor} from '@veduta/painter/models/kit';
import type {FoliageState} from '@veduta/painter/models/nature/trees';

const SNOW_LINES: Record<FoliageState, number> = {bare: 17, spring: 24, summer: 29, autumn: 27};
const VINEYARD = {x: 17, z: -27, radius: 15};
const VINE_COLORS: Record<FoliageState, Color> = {bare: 0x8c7458, spring: 0x6ca444, summer: 0x4c8840, autumn: 0xd0902c};
/** The steepest rise per unit of a slope that gives way to the town. */
const MAX_SLOPES: Record<LandformType, number> = {alps: 3, greenPeaks: 3.4, mesas: 3.4, hills: 1.2};
/** Relief below this height is buried, so all of it is stored as this value. */
const BURIED_HEIGHT = -1;

function chooseCover(type: LandformType, {size, biome, palette, vegetation: {foliage}}: Town): Omit<Relief, 'heights'> {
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
      return {vegetation: [0x3c8450, 0x6cac48], rock: 0x8c9484, cliffAngle: 73, treeDensity: 60, treeShape: 'round', roughness: 1};
    case 'alps': {
      const isWarm = biome === 'mediterranean' || biome === 'highland' || isDry;
      const snowLine = SNOW_LINES[foliage] + (isWarm ? 14 : 0);
      return {
        vegetation,
        rock: isWarm ? 0xb09c88 : 0x868ca4,
        cliffAngle: 64,
        treeDensity: treeDensity * 1.4,
        treeShape: 'conical',
        treeLine: isWarm ? 22 : 16,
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
  return {heights, ...chooseCover(type, town)};
}

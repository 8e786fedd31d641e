import {
  type Builder,
  type Color,
  type FoliageState,
  getCosine,
  getSine,
  GOLDEN_ANGLE_DEGREES,
  mixColors,
  type Point2,
  type Point3,
  sampleRange,
  scaleColor,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree, getTreeHeight, type TreeSpecies} from '@veduta/painter/models/nature/trees';
import {buildSilhouette, findDominantFace} from '@veduta/painter/models/world/dominantFace';

/** The distance between neighboring trees, in crown radii. */
const TREE_SPACING = 1.25;
const MAX_COLOR_COUNT = 3;
const WINTER_TWIGS: Color = 0x9c8c80;
/** A crown's radius and height as fractions of the tree's, where it is not round. */
const CROWN_PROPORTIONS: Partial<Record<TreeSpecies, Point2>> = {
  cypress: [0.45, 1],
  birch: [0.72, 0.72],
  cactus: [0.25, 1],
  scrub: [0.9, 1.4],
  stonePine: [1.1, 0.36],
  acacia: [1.2, 0.36],
  datePalm: [0.9, 0.32],
  coconutPalm: [0.9, 0.32],
};
const ROUND_CROWN: Point2 = [1.08, 0.76];

interface GroveOptions {
  species: TreeSpecies;
  foliage: FoliageState;
  /** Of one crown. */
  radius: number;
  treeCount: number;
}

export function getGroveRadius({radius, treeCount}: Pick<GroveOptions, 'radius' | 'treeCount'>): number {
  return radius * TREE_SPACING * Math.sqrt(treeCount);
}

function sampleCrownSurface({species, foliage}: GroveOptions, seed: number): Surface {
  const {surface} = findDominantFace(
    buildSilhouette(builder => addTree(builder, {species, foliage, radius: 1}), seed),
    normalY => normalY > 0.3,
  );
  return {color: surface.material === 'foliage' ? scaleColor(surface.color, 0.92) : mixColors(surface.color, WINTER_TWIGS, 0.7), material: 'foliage'};
}

/** Plain crowns without trunks, which stand for trees that are a few pixels wide. */
export function buildGrove(builder: Builder, options: GroveOptions): void {
  const {random} = builder;
  const {species, treeCount} = options;
  const [widthFraction, heightFraction] = CROWN_PROPORTIONS[species] ?? ROUND_CROWN;
  const surfaces = sampleRange(Math.min(treeCount, MAX_COLOR_COUNT), () => sampleCrownSurface(options, random.nextSeed()));
  for (let index = 0; index < treeCount; index++) {
    const distance = getGroveRadius({...options, treeCount: index});
    const yaw = index * GOLDEN_ANGLE_DEGREES + random.nextBetween(0, 40);
    const pose = {x: distance * getSine(yaw), z: distance * getCosine(yaw), yaw};
    const radius = options.radius * random.nextBetween(0.8, 1.1);
    const height = getTreeHeight(species, radius) * 0.9;
    const surface = surfaces[index % surfaces.length];
    const scale: Point3 = [radius * widthFraction, (height * heightFraction) / 2, radius * widthFraction];
    if (species === 'conifer') builder.addCylinder(surface, {...pose, radius, topRadius: 0, height, sides: 6});
    else builder.addSphere(surface, {...pose, y: height - scale[1], radius: 1.1, scale, subdivision: 0});
  }
}

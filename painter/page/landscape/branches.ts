import {getCosine, getSine, interpolate, type Point2, Random, sampleRange, toRadians} from '@veduta/painter/models/kit';
import type {Surroundings} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import type {TreeSpecies} from '@veduta/painter/models/nature/trees';
import {listStrokeSegments} from '@veduta/painter/page/effects/strokes';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {getSurroundings} from '@veduta/painter/page/landscape/landscape';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** A branch in the foreground, from its root in view units. Angles are in degrees, counter-clockwise from the right. */
export interface Branch {
  x: number;
  y: number;
  length: number;
  angle: number;
  /** How far it turns between root and tip. */
  curl: number;
  seed: number;
}

export interface BranchSprites {
  stems: Sprite[];
  /** Each runs from its stalk on the left to its tip on the right. `parameters[0]` is a random number. */
  leaves: Sprite[];
  /** Blossoms or berries. */
  flowers: Sprite[];
}

/** Lengths are fractions of the branch's length. */
interface BranchForm {
  nodeCount: number;
  leafLength: number;
  leafWidth: number;
  /** Between a leaf and the stem, in degrees. */
  leafAngle: number;
  flowerSize?: number;
}

const BRANCH_FORMS = {
  broadleaf: {nodeCount: 6, leafLength: 0.27, leafWidth: 0.115, leafAngle: 48},
  narrowleaf: {nodeCount: 8, leafLength: 0.27, leafWidth: 0.06, leafAngle: 34},
  frond: {nodeCount: 17, leafLength: 0.33, leafWidth: 0.04, leafAngle: 46},
  needles: {nodeCount: 26, leafLength: 0.17, leafWidth: 0.022, leafAngle: 44},
  blossom: {nodeCount: 7, leafLength: 0.15, leafWidth: 0.065, leafAngle: 50, flowerSize: 0.17},
  twig: {nodeCount: 6, leafLength: 0.2, leafWidth: 0.016, leafAngle: 38, flowerSize: 0.055},
} satisfies Record<string, BranchForm>;
export type BranchFormName = keyof typeof BRANCH_FORMS;

const EVERGREEN_FORMS: Partial<Record<TreeSpecies, BranchFormName>> = {
  conifer: 'needles',
  stonePine: 'needles',
  cypress: 'narrowleaf',
  olive: 'narrowleaf',
  bamboo: 'narrowleaf',
  scrub: 'narrowleaf',
  cactus: 'narrowleaf',
  coconutPalm: 'frond',
  datePalm: 'frond',
  acacia: 'frond',
  tropical: 'broadleaf',
};

export function chooseBranchForm({species, foliage}: Surroundings['foreground']): BranchFormName {
  const isFlowering = foliage === 'spring' && (species === 'cherry' || species === 'jacaranda');
  const leafyForm = isFlowering ? 'blossom' : 'broadleaf';
  return EVERGREEN_FORMS[species] ?? (foliage === 'bare' ? 'twig' : leafyForm);
}

export function hasAutumnLeaves({species, foliage}: Surroundings['foreground']): boolean {
  return foliage === 'autumn' && !(species in EVERGREEN_FORMS);
}

function movePoint([x, y]: Point2, angle: number, distance: number): Point2 {
  return [x + getCosine(angle) * distance, y + getSine(angle) * distance];
}

/** Returns the extra curl that the wind gives a branch at `phase`, in degrees. */
function getWindCurl({weather: {wind}, windSign}: SceneContext, {angle, seed}: Branch, phase: number): number {
  const sway = interpolate(5, 11, wind) * getSine(360 * phase * (1 + 4 * wind) + (seed % 360));
  return sway - windSign * wind * 55 * getSine(angle);
}

function growBranch(context: SceneContext, branch: Branch, phase: number): BranchSprites {
  const form: BranchForm = BRANCH_FORMS[chooseBranchForm(getSurroundings(context.layout).foreground)];
  const random = new Random(branch.seed);
  const curl = branch.curl + getWindCurl(context, branch, phase);
  const stem: Point2[] = [[branch.x, branch.y]];
  const leaves: Sprite[] = [];
  const flowers: Sprite[] = [];

  for (const fraction of sampleRange(form.nodeCount, along => along)) {
    const heading = branch.angle + curl * fraction;
    const node = movePoint(stem[stem.length - 1], heading, (branch.length * (1 - form.leafLength * 0.7)) / form.nodeCount);
    stem.push(node);
    for (const side of fraction === 1 ? [-1, 1, 0] : [-1, 1]) {
      const size = branch.length * (0.66 + 0.34 * getSine(20 + 160 * fraction)) * random.nextBetween(0.88, 1.1);
      const angle = heading + side * form.leafAngle * random.nextBetween(0.88, 1.12) * (1.15 - 0.3 * fraction);
      const [x, y] = movePoint(node, angle, (size * form.leafLength) / 2);
      leaves.push({x, y, width: size * form.leafLength, height: size * form.leafWidth, angle: toRadians(angle), parameters: [random.nextFloat()]});
      if (!form.flowerSize || random.nextBoolean(0.4)) continue;
      const [flowerX, flowerY] = movePoint(node, angle, size * (form.leafLength - form.flowerSize / 2));
      flowers.push({x: flowerX, y: flowerY, width: size * form.flowerSize, height: size * form.flowerSize, angle: toRadians(angle)});
    }
  }
  return {stems: listStrokeSegments(stem, along => interpolate(0.6, 0.25, along)), leaves, flowers};
}

/** Returns the parts of branches of the scene's foreground plant, swaying in the wind. */
export function listBranchSprites(context: SceneContext, branches: readonly Branch[], phase: number): BranchSprites {
  const parts = branches.map(branch => growBranch(context, branch, phase));
  return {stems: parts.flatMap(({stems}) => stems), leaves: parts.flatMap(({leaves}) => leaves), flowers: parts.flatMap(({flowers}) => flowers)};
}

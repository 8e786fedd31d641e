import {interpolate, Random, sampleRange} from '@veduta/painter/models/kit';
import {paintSprites} from '@veduta/painter/page/effects/strokes';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import {type Branch, chooseBranchForm, hasAutumnLeaves, listBranchSprites} from '@veduta/painter/page/landscape/branches';
import {getSurroundings} from '@veduta/painter/page/landscape/landscape';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';
import {setSpritePigment} from '@veduta/painter/page/styles/watercolor/marks/brush';
import dabShader from '@veduta/painter/page/styles/watercolor/marks/dab.glsl';
import lineShader from '@veduta/painter/page/styles/watercolor/marks/line.glsl';
import strokeShader from '@veduta/painter/page/styles/watercolor/marks/stroke.glsl';
import {createPigment} from '@veduta/painter/page/styles/watercolor/pigments';

/** The view y of the roots of the lower sprays. */
export const GARLAND_BOTTOM = -52;

/** Each leaf is a mixture of the two pigments of its season. */
const LEAF_PIGMENTS = {green: [0xb8d060, 0x38887c].map(createPigment), moonlit: [0x90d0d0, 0x5068b8].map(createPigment), autumn: [0xf8c850, 0xd05c40].map(createPigment)};
const FLOWER_PIGMENTS = {blossom: createPigment(0xfca8c0), berry: createPigment(0xe04840)};
const STEM_PIGMENT = createPigment(0x786050);

/** Returns a spray for each lower corner. */
function listBranches({seed}: Stage): Branch[] {
  const random = new Random(seed);
  return [-1, 1].flatMap(side =>
    sampleRange(3, fraction => ({
      x: side * 70,
      y: GARLAND_BOTTOM,
      length: random.nextBetween(24, 34),
      angle: 90 + side * interpolate(0, 38, fraction),
      curl: side * random.nextBetween(8, 30),
      seed: random.nextSeed(),
    })),
  );
}

/** Returns what paints the branches that frame a Pro picture, one stroke to a leaf. */
export function prepareGarland(stage: Stage, painting: Layer): FrameDrawer {
  const {passes, layout} = stage;
  const {foreground} = getSurroundings(layout);
  const branches = layout.profile.hasOrnaments ? listBranches(stage) : [];
  const season = hasAutumnLeaves(foreground) ? 'autumn' : 'green';
  const [paleLeaf, deepLeaf] = LEAF_PIGMENTS[layout.light.time === 'night' ? 'moonlit' : season];
  const flowerPigment = FLOWER_PIGMENTS[chooseBranchForm(foreground) === 'blossom' ? 'blossom' : 'berry'];

  return phase => {
    const {stems, leaves, flowers} = listBranchSprites(stage, branches, phase);
    const leafStrokes = leaves.map(leaf =>
      setSpritePigment(leaf, {
        pigment: paleLeaf
          .clone()
          .lerp(deepLeaf, leaf.parameters?.[0] ?? 0)
          .multiplyScalar(0.75),
        lift: 0.55,
      }),
    );
    passes.drawSprites(painting, lineShader, paintSprites(stems, STEM_PIGMENT));
    passes.drawSprites(painting, strokeShader, leafStrokes);
    passes.drawSprites(
      painting,
      dabShader,
      flowers.map(flower => setSpritePigment(flower, {pigment: flowerPigment, lift: 0.85})),
    );
  };
}

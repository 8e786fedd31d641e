import type {Color} from 'three';

import {interpolate, Random, sampleRange} from '@veduta/painter/models/kit';
import {paintSprites} from '@veduta/painter/page/effects/strokes';
import {type Branch, chooseBranchForm, hasAutumnLeaves, listBranchSprites} from '@veduta/painter/page/landscape/branches';
import {getSurroundings} from '@veduta/painter/page/landscape/landscape';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';
import flowerShader from '@veduta/painter/page/styles/illustration/foreground/flower.glsl';
import leafShader from '@veduta/painter/page/styles/illustration/foreground/leaf.glsl';
import {TITLE_BAND_TOP} from '@veduta/painter/page/styles/illustration/foreground/titleBand';
import type {PosterInks} from '@veduta/painter/page/styles/illustration/posterInks';
import barShader from '@veduta/painter/page/styles/illustration/shapes/bar.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** One ink for each tier of branches, back to front. Only Pro has the last tier. */
const LEAF_INKS = {green: [0x123c48, 0x1e7c68, 0xf0b840], autumn: [0x6c2834, 0xd8602c, 0xf8c040], moonlit: [0x0c1434, 0x28588c, 0xf0b840], frosted: [0x24446c, 0xa8c8e4, 0xffffff]};
const FLOWER_INKS = {blossom: 0xffd4dc, berry: 0xe44c34};

/** Returns a fan of branches in each lower corner. The diagonal ones are the shortest, because the town is behind them. */
function listTierBranches(random: Random, size: number, largerSide: number): Branch[] {
  return [-1, 1].flatMap(side =>
    sampleRange(4, fraction => ({
      x: side * interpolate(71, 60, fraction),
      y: TITLE_BAND_TOP - 3,
      length: size * (side === largerSide ? 1 : 0.8) * (30 + 34 * (fraction - 0.6) ** 2) * random.nextBetween(0.88, 1.1),
      angle: 90 + side * (interpolate(-4, 52, fraction) + random.nextBetween(-7, 7)),
      curl: side * random.nextBetween(14, 36),
      seed: random.nextSeed(),
    })),
  );
}

function chooseLeafInks({layout, weather}: Stage): readonly number[] {
  if (weather.ice > 0 || weather.snowCover === 1) return LEAF_INKS.frosted;
  if (layout.light.time === 'night') return LEAF_INKS.moonlit;
  return hasAutumnLeaves(getSurroundings(layout).foreground) ? LEAF_INKS.autumn : LEAF_INKS.green;
}

export function mixLeafInks(stage: Stage, {keyInk}: PosterInks): Color[] {
  return chooseLeafInks(stage).map(ink => toDisplayColor(ink).lerp(keyInk, 0.15 * stage.lighting.darkness));
}

/** Returns what draws the branches that frame the picture. */
export function prepareFoliage(stage: Stage, inks: PosterInks): FrameDrawer {
  const {passes, frame, layout} = stage;
  const random = new Random(stage.seed);
  const largerSide = random.pickItem([-1, 1]);
  const leafInks = mixLeafInks(stage, inks);
  const tierSizes = layout.profile.hasOrnaments ? [0.96, 0.76, 0.54] : [0.9, 0.64];
  const tiers = tierSizes.map((size, index) => ({color: leafInks[index], branches: listTierBranches(random, size, largerSide)}));
  const flowerInk = toDisplayColor(FLOWER_INKS[chooseBranchForm(getSurroundings(layout).foreground) === 'blossom' ? 'blossom' : 'berry']).multiply(inks.lightInk);

  return phase => {
    for (const {color, branches} of tiers) {
      const {stems, leaves, flowers} = listBranchSprites(stage, branches, phase);
      passes.drawSprites(frame, barShader, paintSprites(stems, color));
      passes.drawSprites(frame, leafShader, paintSprites(leaves, color));
      passes.drawSprites(frame, flowerShader, paintSprites(flowers, flowerInk));
    }
  };
}

import {getSine, interpolate, Random, sampleRange} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import type {Sprite, ViewRect} from '@veduta/painter/page/gpu/layer';
import {createStrip, getHorizonHeight, listWidestClouds} from '@veduta/painter/page/landscape/landscape';
import type {SceneContext} from '@veduta/painter/page/stage/stage';
import type {PosterDesign} from '@veduta/painter/models/scene/design';

const STREAK_PARTS = [
  {offset: -0.12, width: 0.44, height: 0.44},
  {offset: 0.17, width: 0.42, height: 0.29},
  {offset: 0, width: 1.6, height: 0.13},
];

const BANK_COUNT = 6;
/** The others reach above the animated strip. */
const DRIFTING_BANK_COUNT = 4;
/** As in cloudBank.glsl: the notches between billows are at most this deep, per unit of a billow's width. */
const NOTCH_DEPTH = 0.63;
const FRAME_TOP = VIEW.bottom + VIEW.height;

/** An ellipse that is cut off below `base`. Lengths are fractions of the cloud's width, from the middle of the cloud's base. */
interface Lobe extends ViewRect {
  base: number;
}

function createRoundLobe(x: number, y: number, diameter: number): Lobe {
  return {x, y, width: diameter, height: diameter, base: 0};
}

function listCumulusLobes(random: Random): Lobe[] {
  const summit = random.nextBetween(-0.14, 0.14);
  return [
    {x: 0, y: 0, width: 1.3, height: 0.15, base: 0},
    createRoundLobe(summit, 0.2, random.nextBetween(0.38, 0.46)),
    ...[0.22, -0.2].map(x => createRoundLobe(x + summit / 2, random.nextBetween(0.08, 0.14), random.nextBetween(0.26, 0.34))),
    ...[0.38, summit + 0.04, -0.37].map(x => createRoundLobe(x, 0.03, random.nextBetween(0.2, 0.27))),
  ];
}

/** Two tiers, each a long streak with two domes on it. */
function listStreamlinedLobes(random: Random): Lobe[] {
  const side = random.pickItem([-1, 1]);
  const tiers = [
    {x: 0, y: 0.15, size: 1},
    {x: side * random.nextBetween(0.25, 0.45), y: 0, size: 0.6},
  ];
  return tiers.flatMap(({x, y, size}) => STREAK_PARTS.map(({offset, width, height}) => ({x: x + side * size * offset, y, width: width * size, height: height * size, base: y})));
}

const LOBE_LISTERS = {cumulus: listCumulusLobes, streamlined: listStreamlinedLobes};

/** Returns the layout's clouds at `phase`, the highest first. */
export function listDriftingClouds(context: SceneContext, phase: number): Cloud[] {
  return listWidestClouds(context.layout).map(cloud => ({...cloud, x: cloud.x + getCloudDrift(context, cloud, phase).x}));
}

/** Returns the sprites of cloudPuff.glsl. */
export function listCloudPuffs(clouds: readonly Cloud[], {cloudShape}: PosterDesign): Sprite[] {
  return clouds.flatMap(({x, y, width, seed}) =>
    LOBE_LISTERS[cloudShape](new Random(seed)).map(lobe => ({
      x: x + lobe.x * width,
      y: y + lobe.y * width,
      width: lobe.width * width,
      height: lobe.height * width,
      parameters: [y + lobe.base * width],
    })),
  );
}

/** Returns the sprites of cloudBank.glsl, back to front: a whole sky of them when it is overcast, and one on a partly cloudy horizon. */
export function listCloudBanks({layout, weather, seed}: SceneContext, {motif, hasHorizonCloudBank}: PosterDesign, phase: number): Sprite[] {
  const random = new Random(seed);
  const horizon = getHorizonHeight(layout);
  const rows = sampleRange(BANK_COUNT, (fraction, index) => ({
    crest: horizon + 24 + 66 * fraction + 32 * fraction ** 2,
    billowWidth: interpolate(15, 34, fraction) * random.nextBetween(0.85, 1.2),
    shift: random.nextBetween(100, 900) + (index < DRIFTING_BANK_COUNT ? interpolate(2, 5, weather.wind) : 0) * getSine(360 * phase + 130 * index),
  }));
  const billows = rows.map(({crest, billowWidth, shift}, index) => {
    const bottom = index === 0 ? horizon - 4 : rows[index - 1].crest - NOTCH_DEPTH * rows[index - 1].billowWidth;
    return {...createStrip(bottom, crest), parameters: [1 + index, billowWidth, shift, 1]};
  });
  const scallops = rows.map(({crest, billowWidth, shift}, index) => {
    const top = index === BANK_COUNT - 1 ? FRAME_TOP : rows[index + 1].crest + NOTCH_DEPTH * rows[index + 1].billowWidth;
    return {...createStrip(crest - 6, top), angle: Math.PI, parameters: [Math.min(2.6 + index, 7), billowWidth, shift, index < 4 ? -0.8 : -0.3]};
  });
  if (motif === 'billows') return billows.reverse();
  if (motif === 'scallops') return scallops;
  return hasHorizonCloudBank ? [billows[0]] : [];
}

import {getSine, interpolate, Random, type Range, sampleRange} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import type {Sprite, ViewRect} from '@veduta/painter/page/gpu/layer';
import {ANIMATED_TOP} from '@veduta/painter/page/landscape/animatedStrip';
import {createStrip, getHorizonHeight, listWidestClouds} from '@veduta/painter/page/landscape/landscape';
import type {SceneContext} from '@veduta/painter/page/stage/stage';
import type {PosterStage} from '@veduta/painter/page/styles/illustration/posterInks';
import {getGlowLevel} from '@veduta/painter/page/styles/illustration/sky/disc';
import type {PosterDesign} from '@veduta/painter/models/scene/design';

const STREAK_PARTS = [
  {offset: -0.12, width: 0.44, height: 0.44},
  {offset: 0.17, width: 0.42, height: 0.29},
  {offset: 0, width: 1.6, height: 0.13},
];

const BANK_COUNT = 5;
/** As in cloudBank.glsl: the notches between billows are at most this deep, per unit of a billow's width. */
const NOTCH_DEPTH = 0.58;
/** The view y of the highest bank's crest. */
const DECK_TOP = 150;
/** `slopes` is the range of a crest line's rise per view unit. The lines of consecutive banks rise to opposite sides. */
const BANK_SHAPES: Record<'level' | 'heaped', {slopes: Range; widthFactor: number}> = {
  level: {slopes: [0.03, 0.09], widthFactor: 0.9},
  heaped: {slopes: [0.15, 0.22], widthFactor: 1.25},
};
/** The ink level of each bank, from the horizon up. */
const BILLOW_LEVELS = [2.3, 3.2, 4.1, 5, 6];
const SCALLOP_LEVELS = [2.8, 3.7, 4.7, 5.6, 6.4];
/** Hanging banks start this much lower than rising ones end, in view units. */
const SCALLOP_DROP = 8;
export const FRAME_TOP = VIEW.bottom + VIEW.height;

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
export function listCloudPuffs(clouds: readonly Cloud[], cloudShape: PosterDesign['cloudShape']): Sprite[] {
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
export function listCloudBanks({layout, weather, seed, inks}: PosterStage, {motif, hasHorizonCloudBank}: PosterDesign, phase: number): Sprite[] {
  const random = new Random(seed);
  const horizon = getHorizonHeight(layout);
  const side = random.pickItem([-1, 1]);
  // A bolt needs darker banks behind it.
  const dimming = Math.ceil(weather.lightning);
  const {slopes, widthFactor} = BANK_SHAPES[motif === 'heaps' ? 'heaped' : 'level'];
  const rows = sampleRange(BANK_COUNT, (fraction, index) => {
    const billowWidth = interpolate(22, 42, fraction) * widthFactor * random.nextBetween(0.85, 1.15);
    const slope = side * (-1) ** index * random.nextBetween(...slopes);
    const level = interpolate(getGlowLevel(layout) + 24, DECK_TOP, fraction ** 1.2);
    const reach = (Math.abs(slope) * VIEW.width) / 2;
    const shift = random.nextBetween(100, 900) + (level + reach < ANIMATED_TOP ? interpolate(2, 5, weather.wind) : 0) * getSine(360 * phase + 130 * index);
    return {level, reach, notchDepth: NOTCH_DEPTH * billowWidth, shape: [billowWidth, shift, slope]};
  });
  const billows = rows.map(({level, reach, shape}, index) => {
    const front = rows[index - 1];
    const bottom = index === 0 ? horizon - 4 : front.level - front.reach - front.notchDepth;
    return {...createStrip(bottom, level + reach), color: inks.skyInks[index + dimming * Math.min(index + 1, 2)], parameters: [BILLOW_LEVELS[index] + dimming, ...shape]};
  });
  const scallops = rows.map(({level, reach, shape}, index) => {
    const front = rows[index + 1];
    const top = index === BANK_COUNT - 1 ? FRAME_TOP : front.level - SCALLOP_DROP + front.reach + front.notchDepth;
    return {...createStrip(level - SCALLOP_DROP - reach, top), angle: Math.PI, color: inks.skyInks[index + 2 + dimming], parameters: [SCALLOP_LEVELS[index] + dimming, ...shape]};
  });
  if (motif === 'billows' || motif === 'heaps') return billows.reverse();
  if (motif === 'scallops') return scallops;
  return hasHorizonCloudBank ? [billows[0]] : [];
}

import {getSine, interpolate, Random, sampleRange} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import type {Sprite, ViewRect} from '@veduta/painter/page/gpu/layer';
import {createStrip, getHorizonHeight} from '@veduta/painter/page/landscape/landscape';
import type {SceneContext} from '@veduta/painter/page/stage/stage';
import type {PosterDesign} from '@veduta/painter/page/styles/illustration/posterDesign';

const BANK_COUNT = 6;
/** As in cloudBank.glsl: the notches between billows are at most this deep, per unit of a billow's width. */
const NOTCH_DEPTH = 0.63;
const FRAME_TOP = VIEW.bottom + VIEW.height;

/** Lobes are in fractions of the cloud's width, from the middle of its base, back to front. */
function listCumulusLobes(random: Random): ViewRect[] {
  const summit = random.nextBetween(-0.14, 0.14);
  const createLobe = (x: number, y: number, diameter: number): ViewRect => ({x, y, width: diameter, height: diameter});
  return [
    {x: 0, y: 0.035, width: 1.2, height: 0.07},
    createLobe(summit, 0.2, random.nextBetween(0.38, 0.46)),
    ...[0.22, -0.2].map(x => createLobe(x + summit / 2, random.nextBetween(0.08, 0.14), random.nextBetween(0.26, 0.34))),
    ...[0.38, summit + 0.04, -0.37].map(x => createLobe(x, 0.03, random.nextBetween(0.2, 0.27))),
  ];
}

function listStreamlinedLobes(random: Random): ViewRect[] {
  const side = random.pickItem([-1, 1]);
  return [0.45, 0.85, 1.25, 0.6].map((width, tier) => ({x: side * (-1) ** tier * random.nextBetween(0.05, 0.2), y: 0.32 - tier * 0.088, width, height: 0.105}));
}

const LOBE_LISTERS = {cumulus: listCumulusLobes, streamlined: listStreamlinedLobes};

/** Returns the sprites of cloudPuff.glsl. */
export function listCloudPuffs(context: SceneContext, {cloudShape}: PosterDesign, phase: number): Sprite[] {
  return context.layout.sky.clouds.flatMap((cloud: Cloud) => {
    const x = cloud.x + getCloudDrift(context, cloud, phase).x;
    return LOBE_LISTERS[cloudShape](new Random(cloud.seed)).map(lobe => ({
      x: x + lobe.x * cloud.width,
      y: cloud.y + lobe.y * cloud.width,
      width: lobe.width * cloud.width,
      height: lobe.height * cloud.width,
      parameters: [cloud.y],
    }));
  });
}

/** Returns the sprites of cloudBank.glsl, back to front: a whole sky of them when it is overcast, and one on a partly cloudy horizon. */
export function listCloudBanks({layout, brief, weather, seed}: SceneContext, {motif}: PosterDesign, phase: number): Sprite[] {
  const random = new Random(seed);
  const horizon = getHorizonHeight(layout);
  const rows = sampleRange(BANK_COUNT, (fraction, index) => ({
    crest: horizon + 24 + 66 * fraction + 32 * fraction ** 2,
    billowWidth: interpolate(15, 34, fraction) * random.nextBetween(0.85, 1.2),
    shift: random.nextBetween(100, 900) + interpolate(1.5, 4, weather.wind) * getSine(360 * phase + 130 * index),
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
  return brief.phrase.sky === 'partlyCloudy' && ['rays', 'waves'].includes(motif) ? [billows[0]] : [];
}

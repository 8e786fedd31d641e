import {clamp, interpolate} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import {listStars} from '@veduta/painter/page/effects/stars';
import {listHeatWaves, paintSprites} from '@veduta/painter/page/effects/strokes';
import type {Sprite, ViewRect} from '@veduta/painter/page/gpu/layer';
import {ANIMATED_TOP} from '@veduta/painter/page/landscape/animatedStrip';
import {createStrip, getHorizonHeight} from '@veduta/painter/page/landscape/landscape';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {PosterDesign, SkyMotif} from '@veduta/painter/page/styles/illustration/posterDesign';
import type {PosterInks} from '@veduta/painter/page/styles/illustration/posterInks';
import barShader from '@veduta/painter/page/styles/illustration/shapes/bar.glsl';
import sparkleShader from '@veduta/painter/page/styles/illustration/shapes/sparkle.glsl';
import boltShader from '@veduta/painter/page/styles/illustration/sky/bolt.glsl';
import cloudBankShader from '@veduta/painter/page/styles/illustration/sky/cloudBank.glsl';
import cloudPuffShader from '@veduta/painter/page/styles/illustration/sky/cloudPuff.glsl';
import {listCloudBanks, listCloudPuffs, listDriftingClouds} from '@veduta/painter/page/styles/illustration/sky/clouds';
import coronaShader from '@veduta/painter/page/styles/illustration/sky/corona.glsl';
import moonShader from '@veduta/painter/page/styles/illustration/sky/moon.glsl';
import archesShader from '@veduta/painter/page/styles/illustration/sky/motifs/arches.glsl';
import linesShader from '@veduta/painter/page/styles/illustration/sky/motifs/lines.glsl';
import raysShader from '@veduta/painter/page/styles/illustration/sky/motifs/rays.glsl';
import ringsShader from '@veduta/painter/page/styles/illustration/sky/motifs/rings.glsl';
import strataShader from '@veduta/painter/page/styles/illustration/sky/motifs/strata.glsl';
import wavesShader from '@veduta/painter/page/styles/illustration/sky/motifs/waves.glsl';
import rainbowShader from '@veduta/painter/page/styles/illustration/sky/rainbow.glsl';
import rainCurtainShader from '@veduta/painter/page/styles/illustration/sky/rainCurtain.glsl';
import sunShader from '@veduta/painter/page/styles/illustration/sky/sun.glsl';

/** Billows and scallops are cloud banks, which leave only a strip of their background to be seen. */
const MOTIF_SHADERS: Record<SkyMotif, string> = {
  rings: ringsShader,
  rays: raysShader,
  lines: linesShader,
  arches: archesShader,
  waves: wavesShader,
  strata: strataShader,
  billows: strataShader,
  scallops: linesShader,
};

const HEAT_INK = toDisplayColor(0xf4844c);

/** In view units. */
const KEYLINE_REACH = 2.4;
const CORONA_REACH = 10;
const RAINBOW_RADIUS = 60;
const MIN_BOLT_LENGTH = 26;
const BOLT_OFFSET = 42;
const CURTAIN_HEIGHT = 34;
const SCALLOP_CLEARANCE = 32;
/** The water's horizon lies up to this far below the land's. */
const HORIZON_OVERLAP = 4;

function listStarSparkles(stage: Stage, {paperInk}: PosterInks, phase: number): Sprite[] {
  return listStars(stage, phase, 0.4).map(star => {
    const [magnitude] = star.parameters ?? [];
    const size = (1.3 + 4.5 * magnitude * Number(star.y < 105)) * (star.opacity ?? 1);
    return {...star, width: size, height: size, color: paperInk, opacity: 1};
  });
}

/** The highest cloud on each side of the town has a bolt. */
function listBolts({layout}: Stage, clouds: readonly Cloud[]): Sprite[] {
  return [-1, 1].flatMap(side => {
    const cloud = clouds.find(({x}) => x * side > 0);
    if (!cloud) return [];
    const height = Math.max(MIN_BOLT_LENGTH, cloud.y - getHorizonHeight(layout) - 4);
    return [{x: clamp(side * BOLT_OFFSET, cloud.x - cloud.width / 3, cloud.x + cloud.width / 3), y: cloud.y - height / 2, width: height * 0.3, height}];
  });
}

function listRainCurtains({layout, weather, windSign}: Stage, clouds: readonly Cloud[]): Sprite[] {
  if (weather.rainfall === 0) return [];
  const slant = windSign * interpolate(0.12, 0.82, weather.wind);
  return clouds.map(({x, y, width}) => {
    const strip = createStrip(Math.max(getHorizonHeight(layout), y - CURTAIN_HEIGHT), y);
    return {...strip, x: x + (slant * strip.height) / 2, width: width + 2 + Math.abs(slant) * strip.height, parameters: [width, x, slant]};
  });
}

/** Returns the part of the sky that the motif's cloud banks leave uncovered. */
function getBackgroundArea(motif: SkyMotif, horizon: number): ViewRect {
  const bottom = motif === 'billows' ? ANIMATED_TOP : horizon - HORIZON_OVERLAP;
  return createStrip(bottom, motif === 'scallops' ? horizon + SCALLOP_CLEARANCE : VIEW.bottom + VIEW.height);
}

function drawDisc({passes, frame, weather, brief}: Stage, {disc: {x, y, radius}}: PosterDesign): void {
  const size = 2 * (radius + interpolate(KEYLINE_REACH, CORONA_REACH, weather.heat));
  const sprites = [{x, y, width: size, height: size, opacity: 1 - 0.55 * weather.fog}];
  if (weather.sunVisibility > 0) passes.drawSprites(frame, sunShader, sprites, {uBarTone: Math.max(weather.haze, brief.phrase.time === 'golden' ? 0.7 : 0)});
  if (weather.sunVisibility > 0 && weather.heat > 0) passes.drawSprites(frame, coronaShader, sprites);
  if (weather.moonVisibility > 0) passes.drawSprites(frame, moonShader, sprites);
}

/** Fills the frame above the horizon. */
export function drawSky(stage: Stage, design: PosterDesign, inks: PosterInks, phase: number): void {
  const {passes, frame, weather, layout} = stage;
  const horizon = getHorizonHeight(layout);
  passes.fillLayer(frame, MOTIF_SHADERS[design.motif], {region: [getBackgroundArea(design.motif, horizon)]});
  passes.drawSprites(frame, sparkleShader, listStarSparkles(stage, inks, phase));
  drawDisc(stage, design);
  if (weather.rainbow > 0) passes.drawSprites(frame, rainbowShader, [createStrip(horizon - HORIZON_OVERLAP, horizon + RAINBOW_RADIUS)]);
  passes.drawSprites(frame, cloudBankShader, listCloudBanks(stage, design, phase));
  const clouds = listDriftingClouds(stage, phase);
  passes.drawSprites(frame, rainCurtainShader, listRainCurtains(stage, clouds));
  passes.drawSprites(frame, cloudPuffShader, listCloudPuffs(clouds, design));
  passes.drawSprites(frame, barShader, paintSprites(listHeatWaves(stage, phase, 0.9), HEAT_INK));
  if (getFlash(stage, phase) > 0) passes.drawSprites(frame, boltShader, listBolts(stage, clouds));
}

import {interpolate} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {PosterDesign, PosterMotif} from '@veduta/painter/models/scene/design';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import type {EffectsDrawer} from '@veduta/painter/page/effects/effectRenderers';
import {getOpenSide} from '@veduta/painter/page/effects/skyBase';
import type {Sprite, ViewRect} from '@veduta/painter/page/gpu/layer';
import {ANIMATED_TOP} from '@veduta/painter/page/landscape/animatedStrip';
import {createStrip, getHorizonHeight} from '@veduta/painter/page/landscape/landscape';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {PosterStage} from '@veduta/painter/page/styles/illustration/posterInks';
import cloudBankShader from '@veduta/painter/page/styles/illustration/sky/cloudBank.glsl';
import cloudPuffShader from '@veduta/painter/page/styles/illustration/sky/cloudPuff.glsl';
import {listCloudBanks, listCloudPuffs, listDriftingClouds} from '@veduta/painter/page/styles/illustration/sky/clouds';
import coronaShader from '@veduta/painter/page/styles/illustration/sky/corona.glsl';
import {placeDisc} from '@veduta/painter/page/styles/illustration/sky/disc';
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
import veiledDiscShader from '@veduta/painter/page/styles/illustration/sky/veiledDisc.glsl';

/** Billows, heaps and scallops are cloud banks, which leave only a strip of their background to be seen. */
const MOTIF_SHADERS: Record<PosterMotif, string> = {
  rings: ringsShader,
  rays: raysShader,
  lines: linesShader,
  arches: archesShader,
  waves: wavesShader,
  strata: strataShader,
  billows: strataShader,
  heaps: strataShader,
  scallops: linesShader,
};

/** In view units. */
const KEYLINE_REACH = 2.4;
const CORONA_REACH = 10;
const VEILED_RADII = {core: 6.5, glow: 36};
const RAINBOW = {radius: 112, top: 112, centerX: 52};
const SHOWER_CLOUD = {width: 58, x: 52, y: 88};
const CURTAIN_HEIGHT = 34;
const SCALLOP_CLEARANCE = 44;
/** The water's horizon lies up to this far below the land's. */
const HORIZON_OVERLAP = 4;

const MAX_SHOWER_OVERCAST = 0.5;

function listRainCurtains({layout, weather, windSign}: Stage, clouds: readonly Cloud[]): Sprite[] {
  if (weather.rainfall === 0) return [];
  const slant = windSign * interpolate(0.12, 0.82, weather.wind);
  return clouds.map(({x, y, width}) => {
    const strip = createStrip(Math.max(getHorizonHeight(layout), y - CURTAIN_HEIGHT), y);
    return {...strip, x: x + (slant * strip.height) / 2, width: width + 2 + Math.abs(slant) * strip.height, parameters: [width, x, slant]};
  });
}

/** Returns the part of the sky that the motif's cloud banks leave uncovered. */
function getBackgroundArea(motif: PosterMotif, horizon: number): ViewRect {
  const bottom = motif === 'billows' || motif === 'heaps' ? ANIMATED_TOP : horizon - HORIZON_OVERLAP;
  return createStrip(bottom, motif === 'scallops' ? horizon + SCALLOP_CLEARANCE : VIEW.bottom + VIEW.height);
}

function drawDisc({passes, frame, weather, layout}: Stage): void {
  const {x, y, radius} = placeDisc(layout);
  if (weather.fog > 0) {
    const glow = {x, y, width: 2 * VEILED_RADII.glow, height: 2 * VEILED_RADII.glow, parameters: [VEILED_RADII.core]};
    if (weather.sunVisibility + weather.moonVisibility > 0) passes.drawSprites(frame, veiledDiscShader, [glow]);
    return;
  }
  const size = 2 * (radius + interpolate(KEYLINE_REACH, CORONA_REACH, weather.heat));
  const sprites = [{x, y, width: size, height: size}];
  if (weather.sunVisibility > 0) passes.drawSprites(frame, sunShader, sprites, {uBarTone: Math.max(weather.haze, layout.light.time === 'golden' ? 0.7 : 0)});
  if (weather.sunVisibility > 0 && weather.heat > 0) passes.drawSprites(frame, coronaShader, sprites);
  if (weather.moonVisibility > 0) passes.drawSprites(frame, moonShader, sprites);
}

function drawRainbow({passes, frame, layout}: Stage): void {
  const strip = createStrip(getHorizonHeight(layout) - HORIZON_OVERLAP, RAINBOW.top);
  passes.drawSprites(frame, rainbowShader, [{...strip, parameters: [-getOpenSide(layout) * RAINBOW.centerX, RAINBOW.top - RAINBOW.radius, RAINBOW.radius]}]);
}

/** A palette's overcast sky is all cloud, and its showers fall from one large cloud that the frame cuts. */
function listSeparateClouds(stage: Stage, {palette}: PosterDesign, phase: number): Cloud[] {
  const {layout, weather, seed} = stage;
  if (palette && weather.overcast > MAX_SHOWER_OVERCAST) return [];
  if (palette && weather.rainfall > 0) return [{...SHOWER_CLOUD, x: -getOpenSide(layout) * SHOWER_CLOUD.x, seed}];
  return listDriftingClouds(stage, phase);
}

/** Fills the frame above the horizon. */
export function drawSky(stage: PosterStage, design: PosterDesign, drawEffects: EffectsDrawer, phase: number): void {
  const {passes, frame, layout} = stage;
  const horizon = getHorizonHeight(layout);
  passes.fillLayer(frame, MOTIF_SHADERS[design.motif], {region: [getBackgroundArea(design.motif, horizon)]});
  const banks = listCloudBanks(stage, design, phase);
  // A deck is the sky itself, while a bank on the horizon passes in front of the sun.
  if (!design.hasHorizonCloudBank) passes.drawSprites(frame, cloudBankShader, banks);
  drawEffects('backdrop', phase);
  drawDisc(stage);
  if (layout.effects.includes('rainbow')) drawRainbow(stage);
  if (design.hasHorizonCloudBank) passes.drawSprites(frame, cloudBankShader, banks);
  const clouds = listSeparateClouds(stage, design, phase);
  passes.drawSprites(frame, rainCurtainShader, listRainCurtains(stage, clouds));
  passes.drawSprites(frame, cloudPuffShader, listCloudPuffs(clouds, design.cloudShape));
  drawEffects('sky', phase);
}

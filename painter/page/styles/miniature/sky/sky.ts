import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {getSine} from '@veduta/painter/models/kit';
import {getFlash, listBoltSegments} from '@veduta/painter/page/effects/lightning';
import {listStars} from '@veduta/painter/page/effects/stars';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';
import animateCloudShader from '@veduta/painter/page/styles/miniature/sky/animateCloud.glsl';
import animateSkyShader from '@veduta/painter/page/styles/miniature/sky/animateSky.glsl';
import boltShader from '@veduta/painter/page/styles/miniature/sky/bolt.glsl';
import moonShader from '@veduta/painter/page/styles/miniature/sky/moon.glsl';
import type {SkyLayers} from '@veduta/painter/page/styles/miniature/sky/skyLayers';
import starShader from '@veduta/painter/page/styles/miniature/sky/star.glsl';
import sunShader from '@veduta/painter/page/styles/miniature/sky/sun.glsl';

/** The sun, or at night the moon. Radii are in view units. */
const DISCS: Record<WeatherPhrase['time'], {radius: number; color: number; hazyColor: number}> = {
  day: {radius: 6, color: 0xfffef0, hazyColor: 0xfff0d0},
  golden: {radius: 9, color: 0xfff4d0, hazyColor: 0xff8450},
  dawn: {radius: 7, color: 0xfffaec, hazyColor: 0xff9c88},
  night: {radius: 7, color: 0xffffff, hazyColor: 0xffc488},
};
/** Sprites are larger than what they depict, to hold its glow. */
const DISC_SPRITE_SCALE = 9;
const STAR_SPRITE_SCALE = 4;
const BOLT_GLOW_SIZE = 22;

/** Fills a frame with its sky, back to front. */
export function drawSky(stage: Stage, sky: SkyLayers, phase: number): void {
  const {passes, frame, weather, windSign} = stage;
  const flash = getFlash(stage, phase);
  passes.fillLayer(frame, animateSkyShader, {uniforms: {uSource: sky.backdrop, uDrift: windSign * getSine(360 * phase) * weather.overcast * (0.8 + weather.wind), uFlash: flash}});

  const stars = listStars(stage, phase, stage.brief.quality === 'pro' ? 2 : 1);
  passes.drawSprites(
    frame,
    starShader,
    stars.map(star => ({...star, width: star.width * STAR_SPRITE_SCALE, height: star.height * STAR_SPRITE_SCALE})),
  );
  if (weather.sunVisibility > 0) passes.drawSprites(frame, sunShader, [createDiscSprite(stage, weather.sunVisibility)]);
  if (weather.moonVisibility > 0) passes.drawSprites(frame, moonShader, [createDiscSprite(stage, weather.moonVisibility)]);
  if (flash > 0) passes.drawSprites(frame, boltShader, listBoltSprites(stage, flash));

  for (const {cloud, layer} of sky.clouds) {
    const drift = getCloudDrift(stage, cloud, phase);
    const {x, y, width, height} = layer.area;
    const stretch = 1 + 0.2 * weather.wind ** 2;
    const sprite = {x: x + drift.x, y: y + drift.y, width: width * stretch, height: height / stretch, opacity: 1 - 0.5 * Math.max(weather.fog, weather.haze)};
    passes.drawSprites(frame, animateCloudShader, [sprite], {uSource: layer, uFlash: flash});
  }
}

function createDiscSprite({brief, layout, weather}: Stage, visibility: number): Sprite {
  const disc = DISCS[brief.phrase.time];
  const radius = disc.radius * (brief.phrase.time === 'day' ? 1 + 0.4 * weather.heat : 1);
  const size = radius * DISC_SPRITE_SCALE;
  return {
    ...layout.sky.disc,
    width: size,
    height: size,
    color: toDisplayColor(weather.haze > 0 ? disc.hazyColor : disc.color),
    opacity: Math.sqrt(visibility),
    parameters: [radius],
  };
}

function listBoltSprites(stage: Stage, flash: number): Sprite[] {
  return listBoltSegments(stage).map(segment => ({
    ...segment,
    width: segment.width + BOLT_GLOW_SIZE,
    height: BOLT_GLOW_SIZE,
    opacity: flash,
    parameters: [segment.width, segment.height],
  }));
}

import {getSine} from '@veduta/painter/models/kit';
import type {Light} from '@veduta/painter/models/scene/appearance';
import type {EffectsDrawer} from '@veduta/painter/page/effects/effectRenderers';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {getBaseDiscRadius} from '@veduta/painter/page/light/disc';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';
import animateCloudShader from '@veduta/painter/page/styles/miniature/sky/animateCloud.glsl';
import animateSkyShader from '@veduta/painter/page/styles/miniature/sky/animateSky.glsl';
import moonShader from '@veduta/painter/page/styles/miniature/sky/moon.glsl';
import type {SkyLayers} from '@veduta/painter/page/styles/miniature/sky/skyLayers';
import sunShader from '@veduta/painter/page/styles/miniature/sky/sun.glsl';

/** The sun, or at night the moon. */
const DISCS: Record<Light['time'], {color: number; hazyColor: number}> = {
  day: {color: 0xfffef0, hazyColor: 0xfff0d0},
  golden: {color: 0xfff4d0, hazyColor: 0xff8450},
  dawn: {color: 0xfffaec, hazyColor: 0xff9c88},
  night: {color: 0xffffff, hazyColor: 0xffc488},
};
/** The sprite is larger than the disc, to hold its glow. */
const DISC_SPRITE_SCALE = 9;

/** Fills a frame with its sky, back to front. */
export function drawSky(stage: Stage, sky: SkyLayers, drawEffects: EffectsDrawer, phase: number): void {
  const {passes, frame, weather, windSign} = stage;
  const flash = getFlash(stage, phase);
  passes.fillLayer(frame, animateSkyShader, {uniforms: {uSource: sky.backdrop, uDrift: windSign * getSine(360 * phase) * weather.overcast * (0.8 + weather.wind), uFlash: flash}});

  drawEffects('backdrop', phase);
  if (weather.sunVisibility > 0) passes.drawSprites(frame, sunShader, [createDiscSprite(stage, weather.sunVisibility)]);
  if (weather.moonVisibility > 0) passes.drawSprites(frame, moonShader, [createDiscSprite(stage, weather.moonVisibility)]);
  drawEffects('sky', phase);

  for (const {cloud, layer} of sky.clouds) {
    const drift = getCloudDrift(stage, cloud, phase);
    const {x, y, width, height} = layer.area;
    const stretch = 1 + 0.2 * weather.wind ** 2;
    const sprite = {x: x + drift.x, y: y + drift.y, width: width * stretch, height: height / stretch, opacity: 1 - 0.5 * Math.max(weather.fog, weather.haze)};
    passes.drawSprites(frame, animateCloudShader, [sprite], {uSource: layer, uFlash: flash});
  }
}

function createDiscSprite({layout, weather}: Stage, visibility: number): Sprite {
  const disc = DISCS[layout.light.time];
  const radius = getBaseDiscRadius(layout);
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

import type {Light} from '@veduta/painter/models/scene/appearance';
import type {EffectsDrawer} from '@veduta/painter/page/effects/effectRenderers';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import {clipRegion, type Region, type Sprite} from '@veduta/painter/page/gpu/layer';
import {getBaseDiscRadius} from '@veduta/painter/page/light/disc';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import {findSkyRegion} from '@veduta/painter/page/stage/skyRegion';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {getSetting, type Setting} from '@veduta/painter/page/styles/miniature/setting';
import {drawCloud, drawCloudscape} from '@veduta/painter/page/styles/miniature/sky/cloudLayers';
import flashShader from '@veduta/painter/page/styles/miniature/sky/flash.glsl';
import moonShader from '@veduta/painter/page/styles/miniature/sky/moon.glsl';
import type {SkyLayers} from '@veduta/painter/page/styles/miniature/sky/skyLayers';
import sunShader from '@veduta/painter/page/styles/miniature/sky/sun.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** The sun, or at night the moon. */
const DISCS: Record<Light['time'], {color: number; hazyColor: number}> = {
  day: {color: 0xfffef0, hazyColor: 0xfffae8},
  golden: {color: 0xfff4d0, hazyColor: 0xfff0c0},
  dawn: {color: 0xfffaec, hazyColor: 0xffeedc},
  night: {color: 0xffffff, hazyColor: 0xffc488},
};
const DISC_SCALES: Record<Setting, number> = {studio: 1, tabletop: 0.75, outdoors: 0.7, enclosure: 0.7};
/** The sprite is larger than the disc, to hold its glow. */
const DISC_SPRITE_SCALE = 9;

function createDiscSprite({layout, weather}: Stage, visibility: number): Sprite {
  const disc = DISCS[layout.light.time];
  const radius = getBaseDiscRadius(layout) * DISC_SCALES[getSetting(layout)];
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

/** A still draws its backdrop only where it shows. A video enlarges it once, and then copies it. */
function prepareBackdrop({passes, frame, isAnimated}: Stage, {backdrop}: SkyLayers, skyRegion: Region): () => void {
  if (!isAnimated) return () => passes.drawLayer(frame, backdrop, skyRegion);
  const enlarged = passes.createLayer({area: FRAME_AREA, filter: 'nearest'});
  passes.drawLayer(enlarged, backdrop);
  return () => passes.gpu.copyLayer(frame, enlarged);
}

/** Returns what fills a frame with its sky, back to front. */
export function prepareSky(stage: Stage, sky: SkyLayers, drawEffects: EffectsDrawer): FrameDrawer {
  const {passes, frame, layout, weather} = stage;
  const skyRegion = findSkyRegion(stage);
  const cloudRegion = clipRegion(skyRegion, sky.cloudscape.area);
  const drawBackdrop = prepareBackdrop(stage, sky, skyRegion);
  // Under an open sky the sun stands beside the frame, where the shadows say that it is. In haze they are too soft to tell.
  const hasSunDisc = weather.sunVisibility > 0 && (getSetting(layout) === 'studio' || weather.haze > 0);
  // An aerial's strip of sky is so narrow that its clouds would cut the moon into pieces.
  const hasMoonDisc = weather.moonVisibility > 0 && layout.view !== 'aerial';

  return phase => {
    const flash = getFlash(stage, phase);
    drawBackdrop();
    if (flash > 0) passes.drawSprites(frame, flashShader, [{...FRAME_AREA, opacity: flash}]);
    drawEffects('backdrop', phase);
    if (hasSunDisc) passes.drawSprites(frame, sunShader, [createDiscSprite(stage, weather.sunVisibility)]);
    if (hasMoonDisc) passes.drawSprites(frame, moonShader, [createDiscSprite(stage, weather.moonVisibility)]);
    if (layout.sky.cloudscape) drawCloudscape(stage, sky.cloudscape, cloudRegion, phase, flash);
    drawEffects('sky', phase);
    for (const cloud of sky.clouds) drawCloud(stage, cloud, phase, flash);
  };
}

import type {Color} from '@veduta/painter/models/kit';
import type {Light} from '@veduta/painter/models/scene/appearance';
import type {EffectsDrawer} from '@veduta/painter/page/effects/effectRenderers';
import {getDeckOrigin, getFlash} from '@veduta/painter/page/effects/lightning';
import {getBaseDiscRadius} from '@veduta/painter/page/light/disc';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import {createPixelGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import type {PixelStage} from '@veduta/painter/page/styles/pixel/pixelStage';
import type {CloudMass} from '@veduta/painter/page/styles/pixel/sky/cloudShapes';
import ditherSkyShader from '@veduta/painter/page/styles/pixel/sky/ditherSky.glsl';
import {createCloudLayers, listLobeSprites} from '@veduta/painter/page/styles/pixel/sky/pixelClouds';
import puffShader from '@veduta/painter/page/styles/pixel/sky/puff.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const DAY_SUN_COLORS: Record<Light['warmth'], Color> = {freezing: 0xffffff, cold: 0xfffcf0, mild: 0xfffce0, warm: 0xfff8d0, hot: 0xfff0b0};
const LOW_SUN_COLORS = {dawn: 0xfff0c8, golden: 0xffec90};
const HAZY_SUN_COLOR: Color = 0xffe0a0;
const VEILED_SUN_COLOR: Color = 0xfff8e8;
/** In view units above the horizon. */
const MIN_DISC_HEIGHT = 19;

function chooseSunColor({weather, layout: {light}}: PixelStage): Color {
  if (weather.fog > 0) return VEILED_SUN_COLOR;
  if (weather.haze > 0) return HAZY_SUN_COLOR;
  return light.time === 'dawn' || light.time === 'golden' ? LOW_SUN_COLORS[light.time] : DAY_SUN_COLORS[light.warmth];
}

export function preparePixelSky(stage: PixelStage, drawEffects: EffectsDrawer): {drawSky: FrameDrawer; drawNearClouds: FrameDrawer} {
  const {passes, frame, layout, horizonLevel} = stage;
  const {x, y} = createPixelGrid(layout).snapPoint(layout.sky.disc.x, Math.max(layout.sky.disc.y, horizonLevel + MIN_DISC_HEIGHT));
  passes.shareUniforms({uDiscCenter: [x, y], uDiscRadius: getBaseDiscRadius(layout), uDiscColor: toDisplayColor(chooseSunColor(stage))});
  const {far, near} = createCloudLayers(stage);
  const drawClouds = (masses: CloudMass[], phase: number): void =>
    passes.drawSprites(frame, puffShader, listLobeSprites(stage, masses, phase), {uFlash: getFlash(stage, phase), uBoltOrigin: getDeckOrigin(layout)});
  return {
    drawSky(phase) {
      passes.fillLayer(frame, ditherSkyShader, {uniforms: {uFlash: getFlash(stage, phase)}});
      drawEffects('backdrop', phase);
      drawClouds(far, phase);
      drawEffects('sky', phase);
    },
    drawNearClouds: phase => drawClouds(near, phase),
  };
}

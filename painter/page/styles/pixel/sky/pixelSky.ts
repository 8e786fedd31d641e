import type {Color} from '@veduta/painter/models/kit';
import type {Light} from '@veduta/painter/models/scene/appearance';
import {getDesign} from '@veduta/painter/models/scene/design';
import type {EffectsDrawer} from '@veduta/painter/page/effects/effectRenderers';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import {tintSky} from '@veduta/painter/page/light/backdropTint';
import {getBaseDiscRadius} from '@veduta/painter/page/light/disc';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createPixelGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import cloudBankShader from '@veduta/painter/page/styles/pixel/sky/cloudBank.glsl';
import ditherSkyShader from '@veduta/painter/page/styles/pixel/sky/ditherSky.glsl';
import {getSkyBaseLevel, listCumulusPuffs, listFarBanks, listNearBanks} from '@veduta/painter/page/styles/pixel/sky/pixelClouds';
import puffShader from '@veduta/painter/page/styles/pixel/sky/puff.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const DAY_SUN_COLORS: Record<Light['warmth'], Color> = {freezing: 0xffffff, cold: 0xfff4c4, mild: 0xffd848, warm: 0xffc028, hot: 0xff9018};
const LOW_SUN_COLORS = {dawn: 0xfff0c8, golden: 0xffec90};
const HAZY_SUN_COLOR: Color = 0xf06030;
const VEILED_SUN_COLOR: Color = 0xfff8e8;
const AERIAL_DISC_LEVELS: Record<Light['time'], number> = {dawn: 86, golden: 89, day: 102, night: 100};
const DISC_SIZE_FACTOR = 1.15;

function chooseSunColor({weather, layout: {light}}: Stage): Color {
  if (weather.fog > 0) return VEILED_SUN_COLOR;
  if (weather.haze > 0) return HAZY_SUN_COLOR;
  return light.time === 'dawn' || light.time === 'golden' ? LOW_SUN_COLORS[light.time] : DAY_SUN_COLORS[light.warmth];
}

/** The aerial view's horizon is too high for the layout's disc. */
function getDiscLevel({layout: {view, sky, light}}: Stage): number {
  return view === 'aerial' ? AERIAL_DISC_LEVELS[light.time] : sky.disc.y;
}

export function preparePixelSky(stage: Stage, drawEffects: EffectsDrawer): {drawSky: FrameDrawer; drawNearClouds: FrameDrawer} {
  const {passes, frame, layout} = stage;
  const {x, y} = createPixelGrid(layout).snapPoint(layout.sky.disc.x, getDiscLevel(stage));
  const disc = {
    uSkyBaseLevel: getSkyBaseLevel(layout),
    uDiscCenter: [x, y],
    uDiscRadius: getBaseDiscRadius(layout) * DISC_SIZE_FACTOR,
    uDiscColor: toDisplayColor(chooseSunColor(stage)),
  };
  const {skyRamp, cloudShadeColor} = tintSky(stage, getDesign(layout, 'pixel').tint);
  passes.shareUniforms({uSkyRamp: skyRamp, uCloudShadeColor: cloudShadeColor});
  return {
    drawSky(phase) {
      const flash = getFlash(stage, phase);
      passes.fillLayer(frame, ditherSkyShader, {uniforms: {...disc, uFlash: flash}});
      drawEffects('backdrop', phase);
      passes.drawSprites(frame, cloudBankShader, listFarBanks(stage, phase));
      drawEffects('sky', phase);
      passes.drawSprites(frame, puffShader, listCumulusPuffs(stage, phase));
    },
    drawNearClouds: phase => passes.drawSprites(frame, cloudBankShader, listNearBanks(stage, phase)),
  };
}

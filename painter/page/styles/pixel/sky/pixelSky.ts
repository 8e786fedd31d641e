import {type Color, FULL_TURN_DEGREES, getSine} from '@veduta/painter/models/kit';
import type {Light} from '@veduta/painter/models/scene/appearance';
import type {EffectsDrawer} from '@veduta/painter/page/effects/effectRenderers';
import {createStrip} from '@veduta/painter/page/landscape/landscape';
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
/** In view units, in a calm. A gale doubles them. */
const FAR_CLOUD_SWINGS = [2.5, 4, 6];
const NEAR_CLOUD_SWINGS = [6];
const SWING_MARGIN = 13;

function chooseSunColor({weather, layout: {light}}: PixelStage): Color {
  if (weather.fog > 0) return VEILED_SUN_COLOR;
  if (weather.haze > 0) return HAZY_SUN_COLOR;
  return light.time === 'dawn' || light.time === 'golden' ? LOW_SUN_COLORS[light.time] : DAY_SUN_COLORS[light.warmth];
}

/** Returns what draws clouds that were rendered once. Each of their layers swings by whole pixels, and a nearer one swings further. */
function prepareClouds(stage: PixelStage, masses: readonly CloudMass[], swings: readonly number[]): FrameDrawer {
  const {passes, frame, layout, weather, windSign} = stage;
  const {cellSize, snapPoint} = createPixelGrid(layout);
  const massesPerLayer = Math.ceil(masses.length / swings.length);
  const layers = swings.flatMap((swing, index) => {
    const sprites = listLobeSprites(masses.slice(index * massesPerLayer, (index + 1) * massesPerLayer));
    if (sprites.length === 0) return [];
    const [bottom, top] = [Math.min(...sprites.map(({y, height}) => y - height / 2)), Math.max(...sprites.map(({y, height}) => y + height / 2))];
    const layer = passes.createLayer({area: {...frame.area, width: frame.area.width + 2 * snapPoint(SWING_MARGIN, 0).x}, filter: 'nearest'});
    passes.drawSprites(layer, puffShader, sprites);
    return {layer, swing, region: [createStrip(bottom, top)]};
  });
  return phase => {
    for (const {layer, swing, region} of layers) {
      const shift = Math.round((windSign * swing * (1 + weather.wind) * getSine(FULL_TURN_DEGREES * phase)) / cellSize) * cellSize;
      passes.drawLayer(frame, {...layer, area: {...layer.area, x: layer.area.x + shift}}, region);
    }
  };
}

export function preparePixelSky(stage: PixelStage, drawEffects: EffectsDrawer): {drawSky: FrameDrawer; drawNearClouds: FrameDrawer} {
  const {passes, frame, layout, disc} = stage;
  passes.shareUniforms({uDiscCenter: [disc.x, disc.y], uDiscRadius: getBaseDiscRadius(layout), uDiscColor: toDisplayColor(chooseSunColor(stage))});
  const bands = passes.renderLayer(ditherSkyShader, {area: frame.area, filter: 'nearest'});
  const {far, near} = createCloudLayers(stage);
  const drawFarClouds = prepareClouds(stage, far, FAR_CLOUD_SWINGS);
  return {
    drawSky(phase) {
      passes.drawLayer(frame, bands);
      drawEffects('backdrop', phase);
      drawFarClouds(phase);
      drawEffects('sky', phase);
    },
    drawNearClouds: prepareClouds(stage, near, NEAR_CLOUD_SWINGS),
  };
}

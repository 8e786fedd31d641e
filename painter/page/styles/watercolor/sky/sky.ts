import {VIEW} from '@veduta/painter/models/scene/camera';
import {getDesign} from '@veduta/painter/models/scene/design';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import type {Layer, Sprite} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import {createStrip, getHorizonHeight, getRidgeArea, listWidestClouds} from '@veduta/painter/page/landscape/landscape';
import {getBaseDiscRadius} from '@veduta/painter/page/light/disc';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';
import {renderSmoothField} from '@veduta/painter/page/styles/watercolor/paper/paper';
import cloudShader from '@veduta/painter/page/styles/watercolor/sky/cloud.glsl';
import cloudFieldsShader from '@veduta/painter/page/styles/watercolor/sky/cloudFields.glsl';
import contrastSkyShader from '@veduta/painter/page/styles/watercolor/sky/contrastSky.glsl';
import driftCloudShader from '@veduta/painter/page/styles/watercolor/sky/driftCloud.glsl';
import moonShader from '@veduta/painter/page/styles/watercolor/sky/moon.glsl';
import rainbowShader from '@veduta/painter/page/styles/watercolor/sky/rainbow.glsl';
import ridgesShader from '@veduta/painter/page/styles/watercolor/sky/ridges.glsl';
import scudShader from '@veduta/painter/page/styles/watercolor/sky/scud.glsl';
import skyWashShader from '@veduta/painter/page/styles/watercolor/sky/skyWash.glsl';
import sunShader from '@veduta/painter/page/styles/watercolor/sky/sun.glsl';

/** The view y below which the sheet is bare. */
export const PAINT_BOTTOM = -37;

/** The sky's wash has run into the ground's this far below the horizon, in view units. */
const HORIZON_BLEND_DEPTH = 3;
const DISC_SIZE_FACTOR = 1.2;
/** In view units above the horizon, which keeps the disc clear of most ridges. */
const MIN_DISC_HEIGHT = 26;
const RAINBOW_HEIGHT = 74;
const HALO_SIZE_PER_RADIUS = 7;

/** A version 1 layout, which has no palette, keeps its separate clouds under a closed sky. */
function hasCloudDeck({weather, layout}: Pick<Stage, 'weather' | 'layout'>): boolean {
  return weather.overcast > 0 && getDesign(layout, 'watercolor').palette !== undefined;
}

function placeDisc({layout, weather}: Stage): Sprite {
  const {x} = layout.sky.disc;
  const radius = getBaseDiscRadius(layout) * DISC_SIZE_FACTOR;
  const size = radius * HALO_SIZE_PER_RADIUS;
  const y = Math.max(layout.sky.disc.y, getHorizonHeight(layout) + MIN_DISC_HEIGHT);
  return {x, y, width: size, height: size, opacity: 1 - 0.25 * weather.fog, parameters: [radius]};
}

/** Paints everything behind the town that does not move. */
export function renderSky(stage: Stage): Layer {
  const {passes, weather, layout} = stage;
  const horizon = getHorizonHeight(layout);
  const uCloudFields = renderSmoothField(passes, cloudFieldsShader);
  const cloudFlags = {HAS_CLOUD_DECK: hasCloudDeck(stage), HAS_CUMULUS_BANK: getDesign(layout, 'watercolor').hasCumulusBank ?? false};
  const sky = passes.createLayer({area: FRAME_AREA, filter: 'nearest'});
  const groundTop = horizon - HORIZON_BLEND_DEPTH;
  const upperRegion = [createStrip(groundTop, VIEW.bottom + VIEW.height)];
  passes.fillLayer(sky, defineFlags(skyWashShader, {...cloudFlags, HAS_SKY: true}), {region: upperRegion, uniforms: {uCloudFields}});
  const groundShader = defineFlags(skyWashShader, {HAS_CLOUD_DECK: false, HAS_CUMULUS_BANK: false, HAS_SKY: false});
  passes.fillLayer(sky, groundShader, {region: [createStrip(PAINT_BOTTOM, groundTop + 1)], uniforms: {uCloudFields}});
  passes.drawSprites(sky, contrastSkyShader, stage.findRegion({materials: ['sky']}));
  if (weather.sunVisibility > 0) passes.drawSprites(sky, sunShader, [placeDisc(stage)]);
  if (weather.moonVisibility > 0) passes.drawSprites(sky, moonShader, [placeDisc(stage)]);
  if (layout.effects.includes('rainbow')) passes.drawSprites(sky, rainbowShader, [createStrip(horizon, horizon + RAINBOW_HEIGHT)]);
  passes.drawSprites(sky, ridgesShader, [getRidgeArea(layout)]);
  return sky;
}

function renderCloud({passes, weather, layout}: Stage, {x, y, width, seed}: Cloud): Layer {
  const area = {x, y: y + width * 0.18, width: width * 1.3 + 8, height: width * 0.55 + 10};
  return passes.renderLayer(hasCloudDeck({weather, layout}) ? scudShader : cloudShader, {area, uniforms: {uCloud: [x, y, width, seed]}});
}

/** Paints each cloud once. Returns what lays them, drifting, on `painting`. */
export function prepareClouds(stage: Stage, painting: Layer): FrameDrawer {
  const clouds = listWidestClouds(stage.layout).map(cloud => ({cloud, layer: renderCloud(stage, cloud)}));
  return phase => {
    for (const {cloud, layer} of clouds) {
      const drift = getCloudDrift(stage, cloud, phase);
      stage.passes.drawSprites(painting, driftCloudShader, [{...layer.area, x: layer.area.x + drift.x, y: layer.area.y + drift.y}], {uCloudLayer: layer});
    }
  };
}

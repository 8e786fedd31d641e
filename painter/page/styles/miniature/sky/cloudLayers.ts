import {Color} from 'three';

import {FULL_TURN_DEGREES, getSine, interpolate, smoothStep} from '@veduta/painter/models/kit';
import type {Cloud, Cloudscape} from '@veduta/painter/models/scene/layout';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import {type Layer, type Region, toAreaUniform, type Uniforms} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {getLightSide, getSkySpan} from '@veduta/painter/page/styles/miniature/atmosphere';
import animateCloudShader from '@veduta/painter/page/styles/miniature/sky/animateCloud.glsl';
import cloudPuffShader from '@veduta/painter/page/styles/miniature/sky/cloudPuff.glsl';
import {listCloudPuffs} from '@veduta/painter/page/styles/miniature/sky/cloudPuffs';
import driftCloudsShader from '@veduta/painter/page/styles/miniature/sky/driftClouds.glsl';
import highCloudsShader from '@veduta/painter/page/styles/miniature/sky/highClouds.glsl';

const CLOUD_PIXELS_PER_UNIT = {crisp: 5.2, soft: 3};
const EDGE_WIDTHS = {crisp: 0.34, soft: 0.6};
/** Under a ceiling, a cloud's lit side is this much nearer to its shade. */
const OVERCAST_DIMMING = 0.35;
const TABLETOP_BLUR = 1.1;
/** Warms the sunlit side of a cloud, which tone mapping would otherwise bleach. */
const LOW_SUN_FILTER = new Color(1.18, 0.92, 0.82);
/** In view units. High clouds fade out there, below the app's text. */
const HIGH_CLOUD_TOP = 126;
/** How far clouds drift each way in a loop, in view units. */
const DRIFT_DISTANCES = {calm: 2.6, gale: 5.5};

/** A cloud that hangs over the plinth or under the glass. */
export interface CloudLayer {
  cloud: Cloud;
  layer: Layer;
}

/** The light that all styles share gives clouds a display color, which needs a gain. `lightHeight` is 0 for a level light. */
function getStudioCloudColor({lighting, weather}: Stage, lightHeight: number): Color {
  const filter = LOW_SUN_FILTER.clone().lerp(new Color(1, 1, 1), smoothStep(0.2, 0.5, lightHeight));
  return filter.multiply(lighting.cloudLitColor).multiplyScalar(interpolate(1.3 - 0.55 * weather.overcast, 0.85, lighting.darkness ** 2));
}

/** Returns the uniforms of cloudPuff.glsl for a sunlit cloud. A low sun lights its side, and a high one its top. */
function getCloudUniforms(stage: Stage): Uniforms {
  const {layout, lighting, weather} = stage;
  const height = Math.max(smoothStep(0.15, 0.65, lighting.sunDirection.y), weather.overcast * 0.7) * 0.85;
  return {
    uLitColor: layout.light.mood
      ? lighting.cloudLitColor.clone().lerp(lighting.cloudShadeColor, OVERCAST_DIMMING * (weather.overcast + weather.rainfall * 0.7))
      : getStudioCloudColor(stage, height),
    uShadeColor: lighting.cloudShadeColor,
    uLightDirection: [getLightSide(stage) * Math.sqrt(1 - height ** 2), height],
    uSoftness: 0,
    uEdgeWidth: EDGE_WIDTHS.crisp,
    uCloudHaze: 0,
  };
}

/** A thunderhead is dark above, and lit from below. */
function getThunderheadUniforms({lighting}: Stage): Uniforms {
  return {
    uLitColor: lighting.skyGradient[3].clone().lerp(lighting.cloudShadeColor, 0.35),
    uShadeColor: lighting.cloudShadeColor.clone().lerp(lighting.cloudLitColor, 0.3),
    uEdgeWidth: EDGE_WIDTHS.soft,
    uSoftness: 0.25,
  };
}

export function renderCloud(stage: Stage, cloud: Cloud): CloudLayer {
  const {passes} = stage;
  const area = {x: cloud.x, y: cloud.y + cloud.width * 0.28, width: cloud.width * 1.24, height: cloud.width * 0.74};
  const layer = passes.createLayer({area, resolution: passes.limitResolution(CLOUD_PIXELS_PER_UNIT.crisp)});
  const isThunderhead = stage.layout.light.mood === 'storm';
  passes.drawSprites(layer, cloudPuffShader, listCloudPuffs(cloud), {...getCloudUniforms(stage), ...(isThunderhead && getThunderheadUniforms(stage))});
  return {cloud, layer};
}

export function drawCloud(stage: Stage, {cloud, layer}: CloudLayer, phase: number, flash: number): void {
  const {passes, frame, weather} = stage;
  const drift = getCloudDrift(stage, cloud, phase);
  const {x, y, width, height} = layer.area;
  const stretch = 1 + 0.2 * weather.wind ** 2;
  const sprite = {x: x + drift.x, y: y + drift.y, width: width * stretch, height: height / stretch, opacity: 1 - 0.5 * Math.max(weather.fog, weather.haze)};
  passes.drawSprites(frame, animateCloudShader, [sprite], {uSource: layer, uFlash: flash});
}

/** Returns all the clouds of an open sky as one premultiplied layer, which is wider than the frame so that it can drift. */
export function renderCloudscape(stage: Stage, {clouds, highClouds}: Cloudscape): Layer {
  const {passes, layout, weather} = stage;
  const bottom = getSkySpan(stage).horizon;
  const puffs = clouds.flatMap(listCloudPuffs);
  const top = Math.max(highClouds ? HIGH_CLOUD_TOP : bottom + 1, ...puffs.map(({y, height}) => y + height / 2));
  const area = {x: 0, y: (bottom + top) / 2, width: FRAME_AREA.width + 4 * DRIFT_DISTANCES.gale, height: top - bottom};
  // A lens that blurs the far town also softens the clouds behind it.
  const softness = Math.max(weather.overcast * 0.5, Math.min(0.4 * (layout.world?.optics.blur ?? TABLETOP_BLUR), 1));
  const layer = passes.createLayer({area, resolution: passes.limitResolution(interpolate(CLOUD_PIXELS_PER_UNIT.crisp, CLOUD_PIXELS_PER_UNIT.soft, softness))});
  const uniforms = {...getCloudUniforms(stage), uSoftness: weather.overcast * 0.45, uEdgeWidth: interpolate(EDGE_WIDTHS.crisp, EDGE_WIDTHS.soft, softness), uCloudHaze: 0.9};
  if (highClouds) passes.fillLayer(layer, highCloudsShader, {uniforms});
  passes.drawSprites(layer, cloudPuffShader, puffs, uniforms);
  return layer;
}

export function drawCloudscape({passes, frame, weather, windSign}: Stage, layer: Layer, region: Region, phase: number, flash: number): void {
  const uDrift = windSign * interpolate(DRIFT_DISTANCES.calm, DRIFT_DISTANCES.gale, weather.wind) * getSine(FULL_TURN_DEGREES * phase);
  passes.drawSprites(frame, driftCloudsShader, region, {uClouds: layer, uCloudArea: toAreaUniform(layer.area), uDrift, uFlash: flash});
}

import {Vector3} from 'three';

import {MATERIAL_IDS} from '@veduta/painter/models/kit';
import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import {renderDepthMap} from '@veduta/painter/page/stage/depthMap';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {shadePedestal} from '@veduta/painter/page/styles/miniature/enclosure/enclosure';
import {chooseExposure, measureBrightness} from '@veduta/painter/page/styles/miniature/lens/exposure';
import {applyLens, type LensImage} from '@veduta/painter/page/styles/miniature/lens/lens';
import {getSetting} from '@veduta/painter/page/styles/miniature/setting';
import denoiseShader from '@veduta/painter/page/styles/miniature/town/denoise.glsl';
import {getFinishUniforms} from '@veduta/painter/page/styles/miniature/town/finishes';
import occlusionShader from '@veduta/painter/page/styles/miniature/town/occlusion.glsl';
import plinthLightShader from '@veduta/painter/page/styles/miniature/town/plinthLight.glsl';
import shadeTownShader from '@veduta/painter/page/styles/miniature/town/shadeTown.glsl';

const HEIGHT_MAP_SIZES = {studio: 192, tabletop: 192, enclosure: 192, outdoors: 640};
/** Lamplight varies more slowly than shadows do. */
const LAMP_RESOLUTION_FACTOR = 0.75;
const METERING_SIZE = {width: 60, height: 75};

export interface TownLayers extends LensImage {
  /** Supersampled light, encoded by include/hdr.glsl. */
  radiance: Layer;
}

/** Returns the flags of include/shadeSurface.glsl and include/finish.glsl. */
export function getShadingFlags({lighting, weather}: Stage): Record<string, boolean> {
  return {HAS_LAMPS: lighting.lampLevel > 0, IS_COLD: weather.frost + weather.snowCover > 0};
}

/** Draws everything of the town that is the same in every frame, and shares its light with the movers' passes. */
export function renderTownLayers(stage: Stage): TownLayers {
  const {passes, layout, townArea: area, findRegion} = stage;
  const shader = defineFlags(shadeTownShader, getShadingFlags(stage));
  passes.shareUniforms({...getFinishUniforms(layout), uOcclusion: renderOcclusion(stage), uLampLight: renderLampLight(stage)});
  passes.shareUniforms({uExposure: measureExposure(stage, shader)});

  const radiance = passes.renderLayer(shader, {area, region: findRegion(), resolution: stage.supersampling, uniforms: {uSkippedMaterial: 0}});
  if (layout.base === 'plinth') passes.drawSprites(radiance, plinthLightShader, findRegion({materials: ['plinth'], margin: 3}));
  if (layout.world?.enclosure) shadePedestal(stage, layout.world.enclosure, radiance);
  return {radiance, ...applyLens(stage, radiance)};
}

function measureExposure({passes, layout, townArea: area, lighting, weather}: Stage, shader: string): number {
  const sample = passes.renderLayer(shader, {area, resolution: METERING_SIZE, uniforms: {uExposure: 1, uSkippedMaterial: MATERIAL_IDS.plinth}});
  // Behind a plinth the backdrop shows the rain, and the town must stand out from it.
  const rainfall = layout.base === 'plinth' ? 0 : weather.rainfall;
  return chooseExposure(measureBrightness(passes.gpu.readLayer(sample).data), {darkness: lighting.darkness, snowCover: weather.snowCover, rainfall});
}

function getLightResolution({passes, layout}: Stage): number {
  // Shadows grow with the zoom, and need no more pixels than without it.
  return Math.min(2, layout.profile.lightPixelsPerUnit / (layout.camera.viewport?.zoom ?? 1) / passes.pixelsPerUnit);
}

function renderOcclusion(stage: Stage): Layer {
  const {passes, layout, geometries, townArea: area} = stage;
  const heightMap = renderDepthMap(stage, geometries.slice(0, 1), {direction: new Vector3(0, 1, 0), size: HEIGHT_MAP_SIZES[getSetting(layout)], isDoubleSided: false});
  const options = {area, region: stage.findRegion(), resolution: getLightResolution(stage)};
  const samples = passes.renderLayer(occlusionShader, {...options, filter: 'nearest', uniforms: {uHeightMap: heightMap.texture, uHeightMapArea: heightMap.area}});
  const rowMeans = passes.renderLayer(denoiseShader, {...options, filter: 'nearest', uniforms: {uSource: samples, uDirection: [1, 0]}});
  return passes.renderLayer(denoiseShader, {...options, uniforms: {uSource: rowMeans, uDirection: [0, 1]}});
}

function renderLampLight(stage: Stage): Layer {
  const {passes, meshes, townArea: area} = stage;
  const lights = meshes.flatMap(mesh => mesh.lights);
  const lamps = listLampSprites(stage, lights);
  if (lamps.length === 0) return passes.createEmptyLayer({format: 'rgba16f'});
  const layer = passes.createLayer({area, resolution: getLightResolution(stage) * LAMP_RESOLUTION_FACTOR, format: 'rgba16f'});
  passes.drawSprites(layer, lampLightShader, lamps, {uAlbedoWeight: 0});
  return layer;
}

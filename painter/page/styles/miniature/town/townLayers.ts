import {Vector3} from 'three';

import type {Layer, Region} from '@veduta/painter/page/gpu/layer';
import {renderDepthMap} from '@veduta/painter/page/stage/depthMap';
import type {Stage} from '@veduta/painter/page/stage/stage';
import addGlowShader from '@veduta/painter/page/styles/miniature/town/addGlow.glsl';
import bounceShader from '@veduta/painter/page/styles/miniature/town/bounce.glsl';
import denoiseShader from '@veduta/painter/page/styles/miniature/town/denoise.glsl';
import {FINISH_UNIFORMS} from '@veduta/painter/page/styles/miniature/town/finishes';
import focusShader from '@veduta/painter/page/styles/miniature/town/focus.glsl';
import glowShader from '@veduta/painter/page/styles/miniature/town/glow.glsl';
import highlightsShader from '@veduta/painter/page/styles/miniature/town/highlights.glsl';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import lensShader from '@veduta/painter/page/styles/miniature/town/lens.glsl';
import occlusionShader from '@veduta/painter/page/styles/miniature/town/occlusion.glsl';
import reflectionShader from '@veduta/painter/page/shaders/passes/reflection.glsl';
import shadeTownShader from '@veduta/painter/page/styles/miniature/town/shadeTown.glsl';
import surfaceMaskShader from '@veduta/painter/page/shaders/passes/surfaceMask.glsl';
import wetStreetsShader from '@veduta/painter/page/styles/miniature/town/wetStreets.glsl';

const WATER = ['water', 'pool'] as const;
const STREETS = ['road', 'paving'] as const;
const HEIGHT_MAP_SIZE = 192;
/** In view units. */
const BLUR_RADII = {bounce: 5, focus: 4, nearGlow: 2, farGlow: 11};
const GLOW_PIXELS_PER_UNIT = 3;

export interface TownLayers {
  /** Premultiplied display colours. */
  color: Layer;
  region: Region;
  /** The glow of the town's lights. `color` includes it, and the sky adds it around the town. */
  glow: Layer | null;
  waterRegion: Region;
  surfaceMask: Layer;
  reflection: Layer;
  occlusion: Layer;
  lampLight: Layer;
}

/** Draws everything of the town that is the same in every frame. */
export function renderTownLayers(stage: Stage): TownLayers {
  const {passes, townArea: area, weather, lighting, findRegion} = stage;
  const region = findRegion();
  const lightResolution = Math.min(2, stage.layout.profile.lightPixelsPerUnit / passes.pixelsPerUnit);
  const occlusion = renderOcclusion(stage, region, lightResolution);
  const lampLight = renderLampLight(stage, lightResolution);
  const bounce = passes.blurLayer(passes.renderLayer(bounceShader, {area, region, resolution: 0.15, format: 'rgba16f'}), BLUR_RADII.bounce);
  const shaded = passes.renderLayer(shadeTownShader, {area, region, resolution: 2, uniforms: {...FINISH_UNIFORMS, uOcclusion: occlusion, uBounce: bounce, uLampLight: lampLight}});
  const focus = passes.blurLayer(passes.renderLayer(focusShader, {area, region, resolution: 0.15}), BLUR_RADII.focus);
  const color = passes.renderLayer(lensShader, {area, region, uniforms: {uSource: shaded, uFocus: focus}});
  passes.disposeLayer(shaded);

  const mirrorRegion = findRegion({materials: weather.wetness > 0 ? [...WATER, ...STREETS] : WATER});
  const reflection = passes.renderLayer(reflectionShader, {area, region: mirrorRegion, resolution: lightResolution * 0.6, uniforms: {uTown: color}});
  if (weather.wetness > 0) passes.drawSprites(color, wetStreetsShader, findRegion({materials: STREETS}), {uReflection: reflection});
  const glow = lighting.lampLevel > 0 ? renderGlow(stage, color) : null;

  return {
    color: glow ? passes.renderLayer(addGlowShader, {area, region, uniforms: {uTown: color, uGlow: glow}}) : color,
    region,
    glow,
    waterRegion: findRegion({materials: WATER}),
    surfaceMask: passes.renderLayer(surfaceMaskShader, {area, region: findRegion({materials: stage.renderMovers ? undefined : WATER}), filter: 'nearest'}),
    reflection,
    occlusion,
    lampLight,
  };
}

function renderOcclusion(stage: Stage, region: Region, resolution: number): Layer {
  const {passes, geometries, townArea: area} = stage;
  const heightMap = renderDepthMap(stage, geometries.slice(0, 1), {direction: new Vector3(0, 1, 0), size: HEIGHT_MAP_SIZE, isDoubleSided: false});
  const samples = passes.renderLayer(occlusionShader, {area, region, resolution, filter: 'nearest', uniforms: {uHeightMap: heightMap.texture, uHeightMapArea: heightMap.area}});
  return passes.renderLayer(denoiseShader, {area, region, resolution, uniforms: {uSource: samples}});
}

function renderLampLight(stage: Stage, resolution: number): Layer {
  const lamps = listLampSprites(
    stage,
    stage.meshes.flatMap(mesh => mesh.lights),
  );
  const layer = stage.passes.createLayer({area: stage.townArea, resolution: lamps.length > 0 ? resolution * 0.8 : {width: 3, height: 3}, format: 'rgba16f'});
  stage.passes.drawSprites(layer, lampLightShader, lamps, {uAlbedoWeight: 0});
  return layer;
}

function renderGlow({passes, townArea: area, findRegion}: Stage, town: Layer): Layer {
  const resolution = Math.min(1, GLOW_PIXELS_PER_UNIT / passes.pixelsPerUnit);
  const highlights = passes.renderLayer(highlightsShader, {
    area,
    region: findRegion(),
    resolution,
    format: 'rgba16f',
    uniforms: {uTown: town},
  });
  const nearGlow = passes.blurLayer(highlights, BLUR_RADII.nearGlow);
  const farGlow = passes.blurLayer(nearGlow, BLUR_RADII.farGlow);
  return passes.renderLayer(glowShader, {area, resolution, uniforms: {uNearGlow: nearGlow, uFarGlow: farGlow}});
}

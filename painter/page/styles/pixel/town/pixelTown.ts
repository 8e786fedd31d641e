import {Box3, Vector3} from 'three';

import type {Material, Mesh} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import type {Layer, Region, Uniforms} from '@veduta/painter/page/gpu/layer';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {coverRects} from '@veduta/painter/page/stage/tileGrid';
import type {PixelStage} from '@veduta/painter/page/styles/pixel/pixelStage';
import addHalosShader from '@veduta/painter/page/styles/pixel/town/addHalos.glsl';
import animateTownShader from '@veduta/painter/page/styles/pixel/town/animateTown.glsl';
import chooseTexelsShader from '@veduta/painter/page/styles/pixel/town/chooseTexels.glsl';
import colorMoversShader from '@veduta/painter/page/styles/pixel/town/colorMovers.glsl';
import colorTownShader from '@veduta/painter/page/styles/pixel/town/colorTown.glsl';
import findLightsShader from '@veduta/painter/page/styles/pixel/town/findLights.glsl';
import {drawDistantLand, drawRidges} from '@veduta/painter/page/styles/pixel/town/horizon';
import outlineTownShader from '@veduta/painter/page/styles/pixel/town/outlineTown.glsl';
import shadeWaterShader from '@veduta/painter/page/styles/pixel/town/shadeWater.glsl';
import smearMirrorsShader from '@veduta/painter/page/styles/pixel/town/smearMirrors.glsl';
import swatchMoverShader from '@veduta/painter/page/styles/pixel/town/swatchMover.glsl';
import swatchTownShader from '@veduta/painter/page/styles/pixel/town/swatchTown.glsl';
import traceMirrorsShader from '@veduta/painter/page/styles/pixel/town/traceMirrors.glsl';
import wetStreetsShader from '@veduta/painter/page/styles/pixel/town/wetStreets.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** The uniforms of include/distance.glsl and include/finishSwatch.glsl. An island has no foreground. */
const ISLAND_DEPTH_CUES: Uniforms = {uFadeRange: [-30, 90], uMaxFade: 0.15, uForegroundRange: [2 * VIEW.bottom, 3 * VIEW.bottom]};
const ISOMETRIC_DEPTH_CUES: Uniforms = {uMaxFade: 0.38, uForegroundRange: [-20, -76]};
const PERSPECTIVE_DEPTH_CUES: Uniforms = {uMaxFade: 0.85, uForegroundRange: [-30, -74]};
/** In scene units behind the origin. */
const ISOMETRIC_FADE_START = 228;
/** A fraction of the subject's distance. */
const PERSPECTIVE_FADE_START = 0.62;
const WATER_MATERIALS: readonly Material[] = ['water', 'pool', 'ice'];
const STREET_MATERIALS: readonly Material[] = ['road', 'paving'];
/** In scene units. A view whose subject is a mountain takes these for its landmark, at the lens's focus. */
const MISSING_LANDMARK = {top: 30, radius: 0.001};
const MIN_LAMPLIT_DARKNESS = 0.16;
/** In view units. */
const HALO_RADIUS = 7;

function getDepthCues({world, camera: {lens}}: Layout): Uniforms {
  if (!world) return ISLAND_DEPTH_CUES;
  if (!lens) return {...ISOMETRIC_DEPTH_CUES, uFadeRange: [ISOMETRIC_FADE_START, world.extent]};
  return {...PERSPECTIVE_DEPTH_CUES, uFadeRange: [lens.focusDistance * PERSPECTIVE_FADE_START, world.extent]};
}

/** Returns `uLandmarkBounds` of include/landmarkBounds.glsl. */
function measureLeadingLandmark({objects, indices, positions}: Mesh, {camera}: Layout): number[] {
  const {firstIndex, indexCount} = objects.find(({kind}) => kind === 'landmark') ?? {firstIndex: 0, indexCount: 0};
  if (indexCount === 0) return [0, MISSING_LANDMARK.top, -(camera.lens?.focusDistance ?? 0), MISSING_LANDMARK.radius];
  const bounds = new Box3();
  const point = new Vector3();
  for (const vertex of indices.subarray(firstIndex, firstIndex + indexCount)) bounds.expandByPoint(point.fromArray(positions, vertex * 3));
  const [center, size] = [bounds.getCenter(new Vector3()), bounds.getSize(new Vector3())];
  return [center.x, Math.max(1, bounds.max.y), center.z, Math.max(Math.min(size.x, size.z), 0.5 * size.y) / 2];
}

function isLamplit({lighting, weather}: Stage): boolean {
  return lighting.darkness > MIN_LAMPLIT_DARKNESS || weather.fog > 0;
}

function renderLampLight(stage: Stage): Layer {
  const {passes, townArea, scene} = stage;
  const layer = passes.createLayer({area: townArea, format: 'rgba16f'});
  const lights = isLamplit(stage) ? scene.staticMesh.lights : [];
  passes.drawSprites(layer, lampLightShader, listLampSprites(stage, lights), {uAlbedoWeight: 0});
  return layer;
}

function renderSwatches({passes, townArea: area}: Stage, region: Region): Layer {
  const options = {area, region, filter: 'nearest'} as const;
  passes.shareUniforms({uTexelChoices: passes.renderLayer(chooseTexelsShader, options)});
  return passes.renderLayer(outlineTownShader, {...options, uniforms: {uSwatches: passes.renderLayer(swatchTownShader, options)}});
}

function drawHalos(stage: Stage, target: Layer, region: Region): void {
  const {passes, townArea: area, weather} = stage;
  if (!isLamplit(stage)) return;
  const lights = passes.renderLayer(findLightsShader, {area, region, format: 'rgba16f'});
  passes.drawSprites(target, addHalosShader, [area], {uLights: passes.blurLayer(lights, HALO_RADIUS * (1 + 0.6 * weather.fog))});
}

/** Colors the town once. Returns what draws it, its water and its movers over the sky of a frame. */
export function preparePixelTown(stage: PixelStage): FrameDrawer {
  const {passes, frame, layout, weather, townArea: area, findRegion, renderMovers} = stage;
  passes.shareUniforms({...getDepthCues(layout), uLandmarkBounds: measureLeadingLandmark(stage.scene.staticMesh, layout), uLampLight: renderLampLight(stage)});
  const region = findRegion({margin: 1});
  passes.shareUniforms({uSwatches: renderSwatches(stage, region)});

  const uTown = passes.createLayer({area, filter: 'nearest'});
  drawRidges(stage, uTown);
  if (layout.camera.lens) passes.drawLayer(frame, uTown);
  const map = passes.renderLayer(colorTownShader, {area, region, filter: 'nearest'});
  passes.drawLayer(uTown, map, region);
  drawDistantLand(stage, uTown, map);
  drawHalos(stage, uTown, region);

  const waterRegion = findRegion({materials: WATER_MATERIALS});
  const wetRegion = weather.wetness > 0 ? findRegion({materials: STREET_MATERIALS}) : [];
  const mirrorRegion = findRegion({materials: weather.wetness > 0 ? [...WATER_MATERIALS, ...STREET_MATERIALS] : WATER_MATERIALS});
  const mirrorOptions = {area, region: mirrorRegion, filter: 'nearest'} as const;
  const sharpMirrors = passes.renderLayer(traceMirrorsShader, {...mirrorOptions, uniforms: {uTown, uSky: frame}});
  const uMirrors = passes.renderLayer(smearMirrorsShader, {...mirrorOptions, uniforms: {uMirrors: sharpMirrors}});
  const outlineWidth = 1 / passes.pixelsPerUnit;

  return phase => {
    passes.drawSprites(frame, animateTownShader, [area], {uTown, uFlash: getFlash(stage, phase)});
    passes.drawSprites(frame, shadeWaterShader, waterRegion, {uMirrors});
    passes.drawSprites(frame, wetStreetsShader, wetRegion, {uTown, uMirrors});
    if (!renderMovers) return;
    const movers = renderMovers(swatchMoverShader, phase);
    passes.drawSprites(frame, colorMoversShader, coverRects(movers.region, area, outlineWidth), {uMovers: movers.layer, uMoverDepths: movers.layer.target.depthTexture!});
  };
}

import type {Layer, Region} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import {renderLampLight} from '@veduta/painter/page/landscape/lampLight';
import moverShader from '@veduta/painter/page/shaders/passes/mover.glsl';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {prepareSwayingTown} from '@veduta/painter/page/stage/swayingTown';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';
import blendMoversShader from '@veduta/painter/page/styles/watercolor/town/blendMovers.glsl';
import blendTownShader from '@veduta/painter/page/styles/watercolor/town/blendTown.glsl';
import dragReflectionShader from '@veduta/painter/page/styles/watercolor/town/dragReflection.glsl';
import findMarksShader from '@veduta/painter/page/styles/watercolor/town/findMarks.glsl';
import findMotionShader from '@veduta/painter/page/styles/watercolor/town/findMotion.glsl';
import findSubjectShader from '@veduta/painter/page/styles/watercolor/town/findSubject.glsl';
import haloShader from '@veduta/painter/page/styles/watercolor/town/halo.glsl';
import {listLampHalos, listLampStreaks, listPulsingHalos} from '@veduta/painter/page/styles/watercolor/town/lampHalos';
import lampStreakShader from '@veduta/painter/page/styles/watercolor/town/lampStreak.glsl';
import mixReflectionShader from '@veduta/painter/page/styles/watercolor/town/mixReflection.glsl';
import paintMoverShader from '@veduta/painter/page/styles/watercolor/town/paintMover.vertex.glsl';
import resolveWashesShader from '@veduta/painter/page/styles/watercolor/town/resolveWashes.glsl';
import shadeWashesShader from '@veduta/painter/page/styles/watercolor/town/shadeWashes.glsl';
import waterShader from '@veduta/painter/page/styles/watercolor/town/water.glsl';

/** In view units. */
const BLUR_RADII = {edge: 1.3, marks: 1.8, bleed: 4.5, subject: 24};
const BLEED_MARGIN = 5;
const SUBJECT_PIXELS_PER_UNIT = 1.3;
const REFLECTION_RESOLUTION = 0.4;

/** Returns the variant of a surface shader that paints either daylight or lamplight. */
function defineNightFlag(shader: string, {layout}: Stage): string {
  return defineFlags(shader, {IS_NIGHT: layout.light.time === 'night'});
}

function renderWashes(stage: Stage, region: Region): Layer {
  const {passes, townArea: area, findRegion} = stage;
  const washes = passes.renderLayer(defineNightFlag(shadeWashesShader, stage), {area, region: findRegion()});
  const marks = passes.renderLayer(findMarksShader, {area, region: findRegion({margin: 0.5})});
  const nearBlur = passes.blurLayer(washes, BLUR_RADII.edge);
  const uniforms = {
    uWashes: washes,
    uMarks: marks,
    uNearBlur: nearBlur,
    uFarBlur: passes.blurLayer(nearBlur, BLUR_RADII.bleed),
    uBlurredMarks: passes.blurLayer(marks, BLUR_RADII.marks),
  };
  return passes.renderLayer(resolveWashesShader, {area, region, uniforms});
}

function renderReflections(stage: Stage, region: Region, sources: {uTown: Layer; uSky: Layer}): Layer {
  const {passes, townArea: area} = stage;
  const options = {area, region, resolution: REFLECTION_RESOLUTION};
  const uReflection = passes.renderLayer(mixReflectionShader, {...options, uniforms: sources});
  const reflections = passes.renderLayer(dragReflectionShader, {...options, uniforms: {uReflection}});
  if (region.length > 0) passes.drawSprites(reflections, lampStreakShader, listLampStreaks(stage));
  return reflections;
}

/** Shares the blurred map of the landmarks and lights with every pass, through `readSubject`. */
export function shareSubject({passes, townArea: area}: Stage): void {
  const subject = passes.renderLayer(findSubjectShader, {area, resolution: passes.limitResolution(SUBJECT_PIXELS_PER_UNIT), format: 'rgba16f'});
  passes.shareUniforms({uSubject: passes.blurLayer(passes.blurLayer(subject, BLUR_RADII.bleed), BLUR_RADII.subject)});
}

/** Paints the town once. Returns what lays it and its water on `painting`. */
export function prepareTown(stage: Stage, painting: Layer, sky: Layer): FrameDrawer {
  const {passes, townArea: area, findRegion, renderMovers, weather, layout} = stage;
  const isNight = layout.light.time === 'night';
  passes.shareUniforms({uLampLight: isNight ? renderLampLight(stage) : passes.createEmptyLayer()});
  const region = findRegion({margin: BLEED_MARGIN});
  const town = renderWashes(stage, region);
  const halos = listLampHalos(stage);
  passes.drawSprites(town, haloShader, halos);
  const mirrorRegion = findRegion({materials: weather.wetness > 0 ? ['water', 'pool', 'road', 'paving'] : ['water', 'pool']});
  const uSurfaceMask = passes.renderLayer(findMotionShader, {area, region: renderMovers ? region : mirrorRegion, filter: 'nearest'});
  const uReflection = renderReflections(stage, mirrorRegion, {uTown: town, uSky: sky});
  const shader = defineFlags(blendTownShader, {HAS_PASSING_SHADOWS: stage.isAnimated && weather.sunVisibility > 0});
  const drawTown = prepareSwayingTown(stage, painting, shader, {margin: BLEED_MARGIN});

  return phase => {
    drawTown({uTown: town, uSurfaceMask});
    passes.drawSprites(painting, waterShader, mirrorRegion, {uSurfaceMask, uReflection});
    if (isNight) passes.drawSprites(painting, haloShader, listPulsingHalos(halos, phase));
  };
}

export function drawMovers(stage: Stage, painting: Layer, phase: number): void {
  const movers = stage.renderMovers?.({vertex: defineNightFlag(paintMoverShader, stage), fragment: moverShader}, phase);
  if (movers) stage.passes.drawSprites(painting, blendMoversShader, movers.region, {uMovers: movers.layer});
}

import {VIEW} from '@veduta/painter/models/scene/camera';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import type {Uniforms} from '@veduta/painter/page/gpu/layer';
import {defineLampFlag, renderLampLight} from '@veduta/painter/page/landscape/lampLight';
import {getRidgeArea} from '@veduta/painter/page/landscape/landscape';
import {getFlatSupersampling} from '@veduta/painter/page/landscape/supersampling';
import animateTownShader from '@veduta/painter/page/shaders/passes/animateTown.glsl';
import moverShader from '@veduta/painter/page/shaders/passes/mover.glsl';
import reflectionShader from '@veduta/painter/page/shaders/passes/reflection.glsl';
import surfaceMaskShader from '@veduta/painter/page/shaders/passes/surfaceMask.glsl';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {prepareSwayingTown} from '@veduta/painter/page/stage/swayingTown';
import printMoverShader from '@veduta/painter/page/styles/illustration/town/printMover.vertex.glsl';
import printPassingShadowShader from '@veduta/painter/page/styles/illustration/town/printPassingShadow.glsl';
import printTownShader from '@veduta/painter/page/styles/illustration/town/printTown.glsl';
import ridgesShader from '@veduta/painter/page/styles/illustration/town/ridges.glsl';
import {createInkLookup} from '@veduta/painter/page/styles/illustration/town/townInks';
import waterShader from '@veduta/painter/page/styles/illustration/town/water.glsl';
import wetStreetsShader from '@veduta/painter/page/styles/illustration/town/wetStreets.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const TOWN_TILES = {margin: 0.5};

/** Prints the town and its horizon once. Returns what draws them and their water over the sky of a frame. */
export function prepareTown(stage: Stage): FrameDrawer {
  const {passes, frame, townArea: area, findRegion, renderMovers, weather} = stage;
  passes.shareUniforms({uInkLookup: passes.trackResource(createInkLookup()), uLampLight: renderLampLight(stage)});
  const ridgeRegion = [getRidgeArea(stage.layout)];
  const ridges = passes.renderLayer(ridgesShader, {area: frame.area, region: ridgeRegion, filter: 'nearest'});

  const region = findRegion(TOWN_TILES);
  const town = passes.createLayer({area});
  const supersampledTown = passes.renderLayer(defineLampFlag(printTownShader, stage), {area, region, resolution: getFlatSupersampling(frame.target.width)});
  passes.drawLayer(town, supersampledTown, region);
  passes.disposeLayer(supersampledTown);

  const waterRegion = findRegion({materials: ['water', 'pool']});
  const wetRegion = weather.wetness > 0 ? findRegion({materials: ['road', 'paving']}) : [];
  const uReflection = passes.renderLayer(reflectionShader, {area, region: [...waterRegion, ...wetRegion], resolution: 0.5, uniforms: {uTown: town}});
  passes.drawSprites(town, wetStreetsShader, wetRegion, {uReflection});
  const uSurfaceMask = passes.renderLayer(surfaceMaskShader, {area, region: renderMovers ? region : waterRegion, filter: 'nearest'});

  const drawTown = prepareSwayingTown(stage, frame, animateTownShader, TOWN_TILES);
  const hasPassingShadows = stage.isAnimated && weather.sunVisibility === 1;
  return phase => {
    passes.drawLayer(frame, ridges, ridgeRegion);
    drawTown({uTown: town, uSurfaceMask, uFlash: getFlash(stage, phase)});
    passes.drawSprites(frame, waterShader, waterRegion, {uSurfaceMask, uReflection});
    if (hasPassingShadows) passes.drawSprites(frame, printPassingShadowShader, region, {uTown: town});
  };
}

export function drawMovers(stage: Stage, phase: number, fogUniforms: Uniforms): void {
  const shader = {vertex: defineLampFlag(printMoverShader, stage), fragment: moverShader};
  // A pixel this wide turns every dot screen into an even tone, which does not flicker as a vertex crosses it.
  const movers = stage.renderMovers?.(shader, phase, {...fogUniforms, uPixelSize: VIEW.width});
  if (movers) stage.passes.drawLayer(stage.frame, movers.layer, movers.region);
}

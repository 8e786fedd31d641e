import type {Range} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import type {Layer, Region} from '@veduta/painter/page/gpu/layer';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import reflectionShader from '@veduta/painter/page/shaders/passes/reflection.glsl';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {coverRects} from '@veduta/painter/page/stage/tileGrid';
import chooseTexelsShader from '@veduta/painter/page/styles/pixel/town/chooseTexels.glsl';
import colorMoversShader from '@veduta/painter/page/styles/pixel/town/colorMovers.glsl';
import colorTownShader from '@veduta/painter/page/styles/pixel/town/colorTown.glsl';
import outlineTownShader from '@veduta/painter/page/styles/pixel/town/outlineTown.glsl';
import {prepareSideViewMirrors} from '@veduta/painter/page/styles/pixel/town/sideViewMirrors';
import swatchMoverShader from '@veduta/painter/page/styles/pixel/town/swatchMover.glsl';
import swatchTownShader from '@veduta/painter/page/styles/pixel/town/swatchTown.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** In a side view, rows within this depth of the promenade keep their colour. */
const PROMENADE_THICKNESS = 45;
const AERIAL_HORIZON_LEVEL = 82;
const AERIAL_FADE_RANGE: Range = [14, AERIAL_HORIZON_LEVEL];

/** Returns the town as a layer of swatches. */
function renderSwatches(stage: Stage, region: Region): Layer {
  const {passes, townArea: area} = stage;
  const options = {area, region, filter: 'nearest'} as const;
  passes.shareUniforms({uTexelChoices: passes.renderLayer(chooseTexelsShader, options)});
  const lampLight = passes.createLayer({area, format: 'rgba16f'});
  passes.drawSprites(lampLight, lampLightShader, listLampSprites(stage, stage.scene.staticMesh.lights), {uAlbedoWeight: 0});
  const swatches = passes.renderLayer(swatchTownShader, {...options, uniforms: {uLampLight: lampLight}});
  return passes.renderLayer(outlineTownShader, {...options, uniforms: {uSwatches: swatches}});
}

/** Returns `uFadeRange` of distance.glsl. */
function getFadeRange({rows, view}: Layout): Range {
  if (rows) return [rows.promenadeDepth - PROMENADE_THICKNESS, ROW_DEPTHS.town];
  return view === 'aerial' ? AERIAL_FADE_RANGE : [VIEW.height, 2 * VIEW.height];
}

export function preparePixelTown(stage: Stage): FrameDrawer {
  const {passes, frame, layout, townArea: area, findRegion, renderMovers} = stage;
  passes.shareUniforms({
    uIsSideView: Number(layout.rows !== undefined),
    uFadeRange: getFadeRange(layout),
    uHorizonLevel: layout.view === 'aerial' ? AERIAL_HORIZON_LEVEL : VIEW.height,
  });
  const region = findRegion({margin: 1});
  const swatches = renderSwatches(stage, region);
  const mirrors = layout.rows ? [] : findRegion({materials: ['water', 'pool', 'road', 'paving']});
  const reflections = passes.renderLayer(reflectionShader, {area, region: mirrors, filter: 'nearest', uniforms: {uTown: swatches}});

  function drawTown(target: Layer, phase: number): void {
    passes.drawSprites(target, colorTownShader, region, {uSwatches: swatches, uReflections: reflections, uFlash: getFlash(stage, phase)});
  }
  const drawStaticTown = layout.rows ? prepareSideViewMirrors(stage, swatches, drawTown) : (phase: number): void => drawTown(frame, phase);
  const outlineWidth = 1 / passes.pixelsPerUnit;

  return phase => {
    drawStaticTown(phase);
    if (!renderMovers) return;
    const movers = renderMovers(swatchMoverShader, phase);
    passes.drawSprites(frame, colorMoversShader, coverRects(movers.region, area, outlineWidth), {uMovers: movers.layer});
  };
}

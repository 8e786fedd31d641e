import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import type {Layer, Region} from '@veduta/painter/page/gpu/layer';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import reflectionShader from '@veduta/painter/page/shaders/passes/reflection.glsl';
import type {Stage} from '@veduta/painter/page/stage/stage';
import chooseTexelsShader from '@veduta/painter/page/styles/pixel/town/chooseTexels.glsl';
import colorMoversShader from '@veduta/painter/page/styles/pixel/town/colorMovers.glsl';
import colorTownShader from '@veduta/painter/page/styles/pixel/town/colorTown.glsl';
import outlineTownShader from '@veduta/painter/page/styles/pixel/town/outlineTown.glsl';
import swatchMoverShader from '@veduta/painter/page/styles/pixel/town/swatchMover.glsl';
import swatchTownShader from '@veduta/painter/page/styles/pixel/town/swatchTown.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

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

export function preparePixelTown(stage: Stage): FrameDrawer {
  const {passes, frame, townArea: area, findRegion, renderMovers} = stage;
  const region = findRegion({margin: 1});
  const swatches = renderSwatches(stage, region);
  const mirrors = findRegion({materials: ['water', 'pool', 'road', 'paving']});
  const reflections = passes.renderLayer(reflectionShader, {area, region: mirrors, filter: 'nearest', uniforms: {uTown: swatches}});
  return phase => {
    passes.drawSprites(frame, colorTownShader, region, {uSwatches: swatches, uReflections: reflections, uFlash: getFlash(stage, phase)});
    if (!renderMovers) return;
    const movers = renderMovers(swatchMoverShader, phase);
    passes.drawSprites(frame, colorMoversShader, [area], {uMovers: movers.layer});
  };
}

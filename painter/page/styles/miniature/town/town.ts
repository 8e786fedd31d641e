import {getFlash} from '@veduta/painter/page/effects/lightning';
import type {MoverLayer} from '@veduta/painter/page/stage/movers';
import type {Stage} from '@veduta/painter/page/stage/stage';
import animateTownShader from '@veduta/painter/page/shaders/passes/animateTown.glsl';
import cloudShadowShader from '@veduta/painter/page/styles/miniature/town/cloudShadow.glsl';
import {FINISH_UNIFORMS} from '@veduta/painter/page/styles/miniature/town/finishes';
import glintShader from '@veduta/painter/page/styles/miniature/town/glint.glsl';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import moverShadowShader from '@veduta/painter/page/styles/miniature/town/moverShadow.glsl';
import {listMoverShadows} from '@veduta/painter/page/styles/miniature/town/moverShadows';
import shadeMoverShader from '@veduta/painter/page/styles/miniature/town/shadeMover.glsl';
import type {TownLayers} from '@veduta/painter/page/styles/miniature/town/townLayers';
import {listCloudShadows, listGlints} from '@veduta/painter/page/styles/miniature/town/townSprites';
import waterShader from '@veduta/painter/page/styles/miniature/town/water.glsl';

/** Draws the town, its water and its movers over the sky of a frame. */
export function drawTown(stage: Stage, town: TownLayers, phase: number): void {
  const {passes, frame, renderMovers} = stage;
  const uniforms = {uTown: town.color, uSurfaceMask: town.surfaceMask};
  passes.drawSprites(frame, animateTownShader, town.region, {...uniforms, uFlash: getFlash(stage, phase)});
  passes.drawSprites(frame, waterShader, town.waterRegion, {...uniforms, uReflection: town.reflection});
  passes.drawSprites(frame, glintShader, listGlints(stage, phase), uniforms);
  if (renderMovers) drawMovers(stage, renderMovers(shadeMoverShader, phase, {...FINISH_UNIFORMS, uOcclusion: town.occlusion, uLampLight: town.lampLight}));
  passes.drawSprites(frame, cloudShadowShader, listCloudShadows(stage, phase), uniforms);
}

function drawMovers(stage: Stage, movers: MoverLayer): void {
  const {passes, frame} = stage;
  passes.drawSprites(frame, moverShadowShader, listMoverShadows(stage, movers.mesh));
  passes.drawSprites(frame, lampLightShader, listLampSprites(stage, movers.mesh.lights), {uAlbedoWeight: 1});
  passes.drawLayer(frame, movers.layer, movers.region);
}

import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {encodeImage} from '@veduta/painter/page/canvas';
import {recolorAsClay} from '@veduta/painter/page/clay/clayColors';
import finishClayShader from '@veduta/painter/page/clay/finishClay.glsl';
import plinthShadowShader from '@veduta/painter/page/clay/plinthShadow.glsl';
import type {Gpu} from '@veduta/painter/page/gpu/gpu';
import {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {createStage} from '@veduta/painter/page/stage/stage';
import {shareAtmosphere} from '@veduta/painter/page/styles/miniature/atmosphere';
import {MINIATURE} from '@veduta/painter/page/styles/miniature/miniature';
import {renderTownLayers} from '@veduta/painter/page/styles/miniature/town/townLayers';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';
import type {Base64, DrawRequest} from '@veduta/painter/protocol/pageApi';

const CLAY_MINIATURE: StyleDefinition = {
  ...MINIATURE,
  adjustScene({staticMesh, movers}) {
    recolorAsClay(staticMesh);
    for (const {mesh} of movers) recolorAsClay(mesh);
  },
};

/** Returns a PNG of an unpainted Miniature town with its shadow, on a transparent background. */
export function drawClayModel(gpu: Gpu, {layoutJson, size}: DrawRequest): Base64 {
  const passes = new PassRenderer(gpu, size.width / VIEW.width, 'keep');
  const stage = createStage(passes, CLAY_MINIATURE, {layout: JSON.parse(layoutJson) as Layout, isAnimated: false});
  const {frame} = stage;
  shareAtmosphere(stage);
  const town = renderTownLayers(stage);
  passes.fillLayer(frame, plinthShadowShader);
  passes.drawLayer(frame, town.color, town.region);
  const image = gpu.readLayer(passes.renderLayer(finishClayShader, {area: frame.area, uniforms: {uSource: frame}}));
  gpu.assertNoError();
  passes.dispose();
  return encodeImage(image, 'png');
}

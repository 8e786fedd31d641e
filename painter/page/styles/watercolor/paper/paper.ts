import {getDesign} from '@veduta/painter/models/scene/design';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import {toUniforms} from '@veduta/painter/page/stage/sceneUniforms';
import type {Stage} from '@veduta/painter/page/stage/stage';
import flowShader from '@veduta/painter/page/styles/watercolor/paper/flow.glsl';
import mottleShader from '@veduta/painter/page/styles/watercolor/paper/mottle.glsl';
import paperShader from '@veduta/painter/page/styles/watercolor/paper/paper.glsl';

const SMOOTH_FIELD_SIZE = {width: 288, height: 512};
const MOTTLE_PIXELS_PER_UNIT = 4;

/** Returns a small, signed layer of the whole frame, for noise that varies too slowly to need every pixel. */
export function renderSmoothField(passes: PassRenderer, shader: string): Layer {
  return passes.renderLayer(shader, {area: FRAME_AREA, resolution: SMOOTH_FIELD_SIZE, format: 'rgba16f'});
}

/** Computes the sheet's noises once, and shares them with every pass through include/pigment.glsl. */
export function sharePaper({passes, layout}: Stage): void {
  passes.shareUniforms(toUniforms(getDesign(layout, 'watercolor').vignette));
  const uMottle = passes.renderLayer(mottleShader, {area: FRAME_AREA, resolution: passes.limitResolution(MOTTLE_PIXELS_PER_UNIT)});
  passes.shareUniforms({uPaper: passes.renderLayer(paperShader, {area: FRAME_AREA, filter: 'nearest', uniforms: {uMottle}}), uFlow: renderSmoothField(passes, flowShader)});
}

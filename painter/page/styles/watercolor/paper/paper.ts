import type {Layer} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {pickInRotation} from '@veduta/painter/page/landscape/rotation';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import {toUniforms} from '@veduta/painter/page/stage/sceneUniforms';
import type {Stage} from '@veduta/painter/page/stage/stage';
import flowShader from '@veduta/painter/page/styles/watercolor/paper/flow.glsl';
import paperShader from '@veduta/painter/page/styles/watercolor/paper/paper.glsl';

/** How the painting ends on its sheet. */
interface Vignette {
  /** Of the brush strokes, in radians. */
  strokeSlant: number;
  /** How far strokes overshoot or fall short of the edge, in view units. */
  raggedness: number;
  /** 1 closes the sky into a dome, with blank paper above. */
  isOval: 0 | 1;
  /** 1 gives the top and sides the clean border that masking tape leaves. */
  isTaped: 0 | 1;
}

const VIGNETTES: readonly Vignette[] = [
  {strokeSlant: 0.08, raggedness: 21, isOval: 0, isTaped: 0},
  {strokeSlant: -0.2, raggedness: 16, isOval: 0, isTaped: 1},
  {strokeSlant: -0.55, raggedness: 34, isOval: 0, isTaped: 0},
  {strokeSlant: 0.3, raggedness: 12, isOval: 1, isTaped: 0},
];

const SMOOTH_FIELD_SIZE = {width: 288, height: 512};

/** Returns a small, signed layer of the whole frame, for noise that varies too slowly to need every pixel. */
export function renderSmoothField(passes: PassRenderer, shader: string): Layer {
  return passes.renderLayer(shader, {area: FRAME_AREA, resolution: SMOOTH_FIELD_SIZE, format: 'rgba16f'});
}

/** Computes the sheet's noises once, and shares them with every pass through include/pigment.glsl. */
export function sharePaper({passes, brief}: Stage): void {
  passes.shareUniforms(toUniforms({...pickInRotation(brief, VIGNETTES)}));
  passes.shareUniforms({uPaper: passes.renderLayer(paperShader, {area: FRAME_AREA, filter: 'nearest'}), uFlow: renderSmoothField(passes, flowShader)});
}

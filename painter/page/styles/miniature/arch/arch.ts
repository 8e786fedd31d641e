import {Color} from 'three';

import type {Layer} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import {findSkyRegion} from '@veduta/painter/page/stage/skyRegion';
import type {Stage} from '@veduta/painter/page/stage/stage';
import frameShader from '@veduta/painter/page/styles/miniature/arch/frame.glsl';
import surroundShader from '@veduta/painter/page/styles/miniature/arch/surround.glsl';
import {drawFloorReflection} from '@veduta/painter/page/styles/miniature/sky/floorReflection';

const SURROUND_PIXELS_PER_UNIT = 3.4;
const FLOOR_GLOSS = 0.45;

/** Returns the arch and the backdrop around it as one premultiplied layer, which lies between the sky and the town. Null without an arch. */
export function renderArch(stage: Stage, town: Layer): Layer | null {
  const {passes, layout} = stage;
  if (!layout.sky.arch) return null;
  const uBackdropColors = layout.sky.arch.backdropColors.map(color => new Color(color));
  const uSurround = passes.renderLayer(surroundShader, {area: FRAME_AREA, resolution: passes.limitResolution(SURROUND_PIXELS_PER_UNIT), uniforms: {uBackdropColors}});
  drawFloorReflection(stage, uSurround, town, FLOOR_GLOSS);
  return passes.renderLayer(frameShader, {area: FRAME_AREA, region: findSkyRegion(stage), filter: 'nearest', uniforms: {uSurround}});
}

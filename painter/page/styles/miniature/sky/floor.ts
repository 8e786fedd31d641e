import {Color} from 'three';

import type {Layer, ViewRect} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import floorShader from '@veduta/painter/page/styles/miniature/sky/floor.glsl';
import {drawFloorReflection} from '@veduta/painter/page/styles/miniature/sky/floorReflection';

/** The floor ends below the middle of the picture at any zoom. */
export const FLOOR_AREA: ViewRect = {...FRAME_AREA, y: FRAME_AREA.y - FRAME_AREA.height / 4, height: FRAME_AREA.height / 2};
const FLOOR_PIXELS_PER_UNIT = 3.4;
const FLOOR_GLOSS = 0.45;

/** Returns the tabletop's floor as a premultiplied layer, which lies between the sky and the town. Null in any other setting. */
export function renderFloor(stage: Stage, town: Layer): Layer | null {
  const {passes, layout} = stage;
  if (layout.sky.floorColor === undefined) return null;
  const uniforms = {uTabletopColor: new Color(layout.sky.floorColor)};
  const floor = passes.renderLayer(floorShader, {area: FRAME_AREA, resolution: passes.limitResolution(FLOOR_PIXELS_PER_UNIT), uniforms});
  drawFloorReflection(stage, floor, town, FLOOR_GLOSS);
  return floor;
}

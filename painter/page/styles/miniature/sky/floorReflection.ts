import type {Layer, ViewRect} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import floorReflectionShader from '@veduta/painter/page/styles/miniature/sky/floorReflection.glsl';

const FLOOR_AREA: ViewRect = {...FRAME_AREA, y: -29, height: 78};

/** Mirrors the plinth of `town` in the floor of `backdrop`, with an opacity of `gloss`. */
export function drawFloorReflection({passes}: Stage, backdrop: Layer, town: Layer, gloss: number): void {
  if (gloss > 0) passes.drawSprites(backdrop, floorReflectionShader, [{...FLOOR_AREA, opacity: gloss}], {uTown: town});
}

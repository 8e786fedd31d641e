import {Color} from 'three';

import type {Layer} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import frameShader from '@veduta/painter/page/styles/miniature/arch/frame.glsl';
import roomShader from '@veduta/painter/page/styles/miniature/arch/room.glsl';
import {drawBokeh, ROOM_PIXELS_PER_UNIT} from '@veduta/painter/page/styles/miniature/enclosure/enclosure';
import {drawFloorReflection} from '@veduta/painter/page/styles/miniature/sky/floorReflection';

const TABLE_GLOSS = 0.45;

/** Returns the room, the table and the arch as one premultiplied layer, which lies between the sky and the town. Null without an arch. */
export function renderArch(stage: Stage, town: Layer): Layer | null {
  const {passes, layout} = stage;
  const {arch} = layout.sky;
  if (!arch) return null;
  const uRoomColors = arch.roomColors.map(color => new Color(color));
  const room = passes.renderLayer(roomShader, {area: FRAME_AREA, resolution: passes.limitResolution(ROOM_PIXELS_PER_UNIT), uniforms: {uRoomColors}});
  if (arch.hasBokeh) drawBokeh(stage, room);
  drawFloorReflection(stage, room, town, TABLE_GLOSS);
  return passes.renderLayer(frameShader, {area: FRAME_AREA, filter: 'nearest', uniforms: {uRoom: room}});
}

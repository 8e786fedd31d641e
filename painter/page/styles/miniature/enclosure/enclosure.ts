import {Color} from 'three';

import {Random, sampleRange} from '@veduta/painter/models/kit';
import type {Enclosure} from '@veduta/painter/models/world/worldSchema';
import type {Layer, Sprite} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import {NAME_AREA, measureNameWidth} from '@veduta/painter/page/stage/plinthName';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import bokehShader from '@veduta/painter/page/styles/miniature/enclosure/bokeh.glsl';
import {getGlassOutline} from '@veduta/painter/page/styles/miniature/enclosure/glassOutline';
import overlayShader from '@veduta/painter/page/styles/miniature/enclosure/overlay.glsl';
import roomShader from '@veduta/painter/page/styles/miniature/enclosure/room.glsl';
import shadePedestalShader from '@veduta/painter/page/styles/miniature/enclosure/shadePedestal.glsl';

const ROOM_PIXELS_PER_UNIT = 4;
/** In radians. Beyond this arc, letters turn too far from the camera. */
const MAX_NAME_ARC = 1.55;
const MAX_NAME_ENLARGEMENT = 1.45;
const BOKEH_COUNT = 70;
const BOKEH_COLORS = [0xffb050, 0xff9038, 0xffd090];
/** In view units. The app shows text above it. */
const BOKEH_TOP = 112;

/** Lights the pedestal and letters the town's name on it, in the town's encoded `radiance`. */
export function shadePedestal(stage: Stage, {name}: Enclosure, radiance: Layer): void {
  const enlargement = Math.min(MAX_NAME_ENLARGEMENT, name.height / NAME_AREA.height, (MAX_NAME_ARC * name.radius) / measureNameWidth(stage));
  stage.passes.drawSprites(radiance, shadePedestalShader, stage.findRegion({materials: ['plinth', 'gold']}), {uNameBand: [name.y, name.radius, enlargement]});
}

function listBokeh(random: Random): Sprite[] {
  return sampleRange(BOKEH_COUNT, () => {
    const diameter = random.nextBetween(5, 11);
    const y = random.nextBetween(20, BOKEH_TOP);
    const opacity = random.nextBetween(0.2, 0.9) * (1.1 - y / BOKEH_TOP);
    return {x: random.nextBetween(-75, 75), y, width: diameter, height: diameter, color: toDisplayColor(random.pickItem(BOKEH_COLORS)), opacity};
  });
}

/** Returns the room, the pedestal and the glass as one premultiplied layer, which is drawn last in each frame. */
export function renderEnclosure({passes, layout, seed}: Stage, enclosure: Enclosure, town: Layer): Layer {
  const room = passes.renderLayer(roomShader, {
    area: FRAME_AREA,
    resolution: passes.limitResolution(ROOM_PIXELS_PER_UNIT),
    uniforms: {uRoomColors: enclosure.roomColors.map(color => new Color(color)), uPedestalRadius: enclosure.baseRadius, uFloorLevel: enclosure.floorY, uTown: town},
  });
  if (enclosure.hasBokeh) passes.drawSprites(room, bokehShader, listBokeh(new Random(seed)));
  const {bottomCenterY, topCenterY, radius} = getGlassOutline(layout.camera, enclosure);
  return passes.renderLayer(overlayShader, {area: FRAME_AREA, filter: 'nearest', uniforms: {uRoom: room, uTown: town, uGlass: [bottomCenterY, topCenterY, radius]}});
}

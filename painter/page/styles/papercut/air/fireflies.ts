import {createCircle} from '@veduta/painter/models/kit';
import {listSideFireflies} from '@veduta/painter/page/effects/drawnAir';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const HALO = {scale: 2.8, opacity: 0.25};

/** Each firefly is a punched dot on a larger, translucent one. */
export function prepareFireflies(stage: Stage): FrameDrawer {
  const drawDots = createCutout(stage, [{outlines: [createCircle(0.7 * HALO.scale, 24)], color: 0xecff90, lift: 0}]);
  return phase =>
    drawDots(
      listSideFireflies(stage, phase).flatMap(({x, y, opacity: brightness = 1}) => [
        {x, y, scale: brightness, opacity: HALO.opacity},
        {x, y, scale: brightness / HALO.scale},
      ]),
    );
}

import {listPoints, mirrorPolygon} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {listStrokeSegments} from '@veduta/painter/page/effects/strokes';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {TITLE_BAND_TOP} from '@veduta/painter/page/styles/illustration/foreground/titleBand';

/** In view units. Both rules stay outside the part of the frame where the app shows text. */
const RULES = [
  {inset: 2, thickness: 0.8, notch: 1.6},
  {inset: 3.6, thickness: 0.35, notch: 1.6},
];

/** Returns the line segments of a double rule with notched corners, which stands on the title band. */
export function listBorderSegments(): Sprite[] {
  return RULES.flatMap(({inset, thickness, notch}) => {
    const right = VIEW.width / 2 - inset;
    const top = VIEW.bottom + VIEW.height - inset;
    const rightHalf = listPoints([right, TITLE_BAND_TOP], [right, top - notch], [right - notch, top - notch], [right - notch, top]);
    return listStrokeSegments(mirrorPolygon(rightHalf), () => thickness);
  });
}

import {getCosine, getSine} from '@veduta/painter/models/kit';
import {type Camera, DEFAULT_VIEWPORT} from '@veduta/painter/models/scene/camera';
import type {ViewRect} from '@veduta/painter/page/gpu/layer';

/** The view y of the arch's inner top, just below the app's text. */
export const ARCH_TOP = 108;
const ARCH_BOTTOM = -24;
/** Holds the whole opening of the arch, for any camera. */
export const ARCH_AREA: ViewRect = {x: 0, y: (ARCH_TOP + ARCH_BOTTOM) / 2 + 1, width: 130, height: ARCH_TOP - ARCH_BOTTOM};
/** The scene x and z of its inner feet, on the land's diagonal. The plinth's corners hide its ends. */
const FOOT_OFFSET = 43.4;

/** Returns the value of `uArch`. */
export function getArchOutline({azimuth, viewport = DEFAULT_VIEWPORT}: Camera): [centerY: number, radius: number] {
  const radius = FOOT_OFFSET * (getSine(azimuth) + getCosine(azimuth)) * viewport.zoom;
  return [ARCH_TOP - radius, radius];
}

import {getDesign} from '@veduta/painter/models/scene/design';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {getHorizonHeight} from '@veduta/painter/page/landscape/landscape';

const MIN_GLOW_LEVEL = 36;

/** The sun or moon, in view units. */
export interface Disc {
  x: number;
  y: number;
  radius: number;
}

/** The sun rises on the right and sets on the left, as the light on the town does. */
export function placeDisc(layout: Layout): Disc {
  const {discRadius: radius, isDiscCentered} = getDesign(layout, 'illustration');
  const {x, y} = layout.sky.disc;
  const horizon = getHorizonHeight(layout);
  const {time} = layout.light;
  if (time === 'night') return {x, y, radius};
  if (isDiscCentered) return {x: 0, y: horizon + (time === 'day' ? 18 : 8), radius};
  if (time === 'dawn') return {x: Math.abs(x), y: horizon + 19, radius};
  return time === 'golden' ? {x: x * 0.8, y: y - 2, radius} : {x, y: y - 3, radius};
}

/** Returns the view y at which the sky's gradient starts. Above a low horizon it is raised, so that buildings do not hide its brightest inks. */
export function getGlowLevel(layout: Layout): number {
  return Math.max(getHorizonHeight(layout), layout.world ? MIN_GLOW_LEVEL : -Infinity);
}

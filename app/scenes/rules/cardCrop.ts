import type {Region} from '@veduta/domain/framing';

/** The fraction of a scene's height that a portrait card shows. */
export const CARD_CROP_HEIGHT = 0.815;
const DEFAULT_CARD_CROP_TOP = 0.12;
const NAME_MARGIN = 0.015;
/** A crop that ends at the name's top edge can pass it by a rounding error. */
const EDGE_TOLERANCE = 0.001;

/** Returns `top`, or where a crop of `height` would cut through `name`, the lower top edge that includes it. All are fractions of the scene's height. */
export function getTopIncludingName(top: number, height: number, name: Region | null): number {
  if (name === null || name.top >= top + height - EDGE_TOLERANCE) {
    return top;
  }
  const nameBottom = Math.min(name.top + name.height + NAME_MARGIN, 1);
  return Math.max(top, nameBottom - height);
}

export function getCardCropTop(name: Region | null): number {
  return getTopIncludingName(DEFAULT_CARD_CROP_TOP, CARD_CROP_HEIGHT, name);
}

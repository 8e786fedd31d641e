import type {Region} from '@veduta/domain/framing';

/** The fraction of a scene's height that a portrait card shows. */
export const CARD_CROP_HEIGHT = 0.815;
const DEFAULT_CARD_CROP_TOP = 0.12;
const NAME_MARGIN = 0.015;

/** Returns the crop's top edge, as a fraction of the scene's height. A crop that would cut through `name` moves down to include it. */
export function getCardCropTop(name: Region | null): number {
  const defaultBottom = DEFAULT_CARD_CROP_TOP + CARD_CROP_HEIGHT;
  if (name === null || name.top >= defaultBottom) {
    return DEFAULT_CARD_CROP_TOP;
  }
  const nameBottom = Math.min(name.top + name.height + NAME_MARGIN, 1);
  return Math.max(DEFAULT_CARD_CROP_TOP, nameBottom - CARD_CROP_HEIGHT);
}

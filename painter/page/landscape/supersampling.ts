import {clamp, type Range} from '@veduta/painter/models/kit';

/** More samples than this across the frame no longer smooth an edge visibly. */
const MAX_SAMPLE_COLUMN_COUNT = 2160;
const SUPERSAMPLINGS: Range = [4 / 3, 2];

/** Returns the samples per pixel, along each axis, for a style of flat colours. */
export function getFlatSupersampling(frameWidth: number): number {
  return clamp(MAX_SAMPLE_COLUMN_COUNT / frameWidth, ...SUPERSAMPLINGS);
}

import type {Size} from '@veduta/domain/framing';
import {getSine, interpolate} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {LoopZoom} from '@veduta/painter/models/scene/layout';

const FULL_WEIGHT = 256;
/** Two channels of a pixel, with room for a product above each. */
const CHANNEL_PAIR_MASK = 0x00ff00ff;
const CHANNEL_PAIR_ROUNDING = 0x00800080;

/** For each pixel along one axis: the source pixel before it, and the weight of the one after. */
interface Taps {
  indexes: Int32Array;
  weights: Int32Array;
}

function listTaps(length: number, focusFraction: number, scale: number): Taps {
  const taps = {indexes: new Int32Array(length), weights: new Int32Array(length)};
  for (let index = 0; index < length; index++) {
    const position = interpolate(focusFraction * (length - 1), index, 1 / scale);
    taps.indexes[index] = Math.min(position, length - 2);
    taps.weights[index] = Math.round((position - taps.indexes[index]) * FULL_WEIGHT);
  }
  return taps;
}

function mixPixels(first: number, second: number, weight: number): number {
  const firstWeight = FULL_WEIGHT - weight;
  const redBlue = Math.imul(first & CHANNEL_PAIR_MASK, firstWeight) + Math.imul(second & CHANNEL_PAIR_MASK, weight) + CHANNEL_PAIR_ROUNDING;
  const greenAlpha = Math.imul((first >> 8) & CHANNEL_PAIR_MASK, firstWeight) + Math.imul((second >> 8) & CHANNEL_PAIR_MASK, weight) + CHANNEL_PAIR_ROUNDING;
  return ((redBlue >> 8) & CHANNEL_PAIR_MASK) | (greenAlpha & ~CHANNEL_PAIR_MASK);
}

/** Writes the packed RGBA pixels of `source` to `target`, zoomed for `phase`. A pass on a software GPU would take longer. */
export function zoomFrame(target: Int32Array, source: Int32Array, {width, height}: Size, zoom: LoopZoom, phase: number): void {
  // The zoom is at rest at phase 0, so the loop has no seam.
  const scale = interpolate(1, zoom.maxScale, getSine(180 * phase) ** 2);
  const {indexes: columnIndexes, weights: columnWeights} = listTaps(width, (zoom.x - VIEW.left) / VIEW.width, scale);
  const rowTaps = listTaps(height, 1 - (zoom.y - VIEW.bottom) / VIEW.height, scale);
  const mixedRow = new Int32Array(width);
  for (let row = 0; row < height; row++) {
    const upperRow = source.subarray(rowTaps.indexes[row] * width);
    const lowerRow = upperRow.subarray(width);
    const targetRow = target.subarray(row * width);
    const rowWeight = rowTaps.weights[row];
    for (let column = 0; column < width; column++) mixedRow[column] = mixPixels(upperRow[column], lowerRow[column], rowWeight);
    for (let column = 0; column < width; column++) {
      const index = columnIndexes[column];
      targetRow[column] = mixPixels(mixedRow[index], mixedRow[index + 1], columnWeights[column]);
    }
  }
}

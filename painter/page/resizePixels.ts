import type {Size} from '@veduta/domain/framing';

/** Returns the index of the source pixel under the center of each target pixel along one axis. */
function listNearestIndexes(targetLength: number, sourceLength: number): Int32Array {
  return Int32Array.from({length: targetLength}, (_, index) => Math.floor(((index + 0.5) * sourceLength) / targetLength));
}

/** Resizes packed RGBA pixels without filtering, many times faster than a pass on a software GPU would. */
export function resizePixels(target: Int32Array, {width, height}: Size, source: Int32Array, sourceSize: Size): void {
  const sourceColumns = listNearestIndexes(width, sourceSize.width);
  const sourceRows = listNearestIndexes(height, sourceSize.height);
  for (let row = 0; row < height; row++) {
    const start = row * width;
    if (row > 0 && sourceRows[row] === sourceRows[row - 1]) {
      target.copyWithin(start, start - width, start);
      continue;
    }
    const sourceStart = sourceRows[row] * sourceSize.width;
    for (let column = 0; column < width; column++) target[start + column] = source[sourceStart + sourceColumns[column]];
  }
}

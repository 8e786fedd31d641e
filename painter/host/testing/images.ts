import sharp from 'sharp';

/** Returns the mean absolute difference of two images of equal size, in levels from 0 to 255. */
export async function measureDifference(first: Uint8Array, second: Uint8Array) {
  const [firstPixels, secondPixels] = await Promise.all([readPixels(first), readPixels(second)]);
  return firstPixels.reduce((sum, value, offset) => sum + Math.abs(value - secondPixels[offset]), 0) / firstPixels.length;
}

export function createPlainJpeg(background: string) {
  return sharp({create: {width: 144, height: 256, channels: 3, background}})
    .jpeg()
    .toBuffer();
}

/** A change of this many levels in one channel shows on a phone. */
const VISIBLE_LEVEL_CHANGE = 12;

function readPixels(image: Uint8Array) {
  return sharp(image).removeAlpha().raw().toBuffer();
}

/** Returns the fraction of pixels that differ visibly. */
export async function measureChangedFraction(first: Uint8Array, second: Uint8Array) {
  const [firstPixels, secondPixels] = await Promise.all([readPixels(first), readPixels(second)]);
  const isChanged = (offset: number) => Math.abs(firstPixels[offset] - secondPixels[offset]) > VISIBLE_LEVEL_CHANGE;
  let changedCount = 0;
  for (let offset = 0; offset < firstPixels.length; offset += 3) {
    if (isChanged(offset) || isChanged(offset + 1) || isChanged(offset + 2)) changedCount += 1;
  }
  return changedCount / (firstPixels.length / 3);
}

/** Returns the largest fraction of the picture by which any one of `laterFrames` differs visibly from the first frame. */
export async function measureMovingFraction([firstFrame, ...laterFrames]: Uint8Array[]) {
  return Math.max(...(await Promise.all(laterFrames.map(frame => measureChangedFraction(firstFrame, frame)))));
}

/** Keeps the luminance of shapes about the size of a building, without texture or the sky's gradient. */
async function readShapes(image: Uint8Array) {
  const small = await sharp(image).resize(135).greyscale().png().toBuffer();
  const [fine, coarse] = await Promise.all([1.5, 6].map(sigma => sharp(small).blur(sigma).raw().toBuffer()));
  return Array.from(fine, (value, offset) => value - coarse[offset]);
}

/** Returns 1 for pictures whose shapes coincide, whatever their color and contrast, and about 0 for unrelated ones. */
export async function measureShapeCorrelation(first: Uint8Array, second: Uint8Array) {
  const [firstShapes, secondShapes] = await Promise.all([readShapes(first), readShapes(second)]);
  const getDotProduct = (left: number[], right: number[]) => left.reduce((sum, value, index) => sum + value * right[index], 0);
  return getDotProduct(firstShapes, secondShapes) / Math.sqrt(getDotProduct(firstShapes, firstShapes) * getDotProduct(secondShapes, secondShapes));
}

/** Returns the mean difference of the colors of 9 x 16 cells, in levels from 0 to 255. */
export async function measurePaletteDifference(first: Uint8Array, second: Uint8Array) {
  const [firstCells, secondCells] = await Promise.all([first, second].map(image => sharp(image).resize(9).png().toBuffer()));
  return measureDifference(firstCells, secondCells);
}

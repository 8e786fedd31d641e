import sharp from 'sharp';

/** Returns the mean absolute difference of two images of equal size, in levels from 0 to 255. */
export async function measureDifference(first: Uint8Array, second: Uint8Array) {
  const [firstPixels, secondPixels] = await Promise.all([first, second].map(image => sharp(image).raw().toBuffer()));
  return firstPixels.reduce((sum, value, offset) => sum + Math.abs(value - secondPixels[offset]), 0) / firstPixels.length;
}

export function createPlainJpeg(background: string) {
  return sharp({create: {width: 144, height: 256, channels: 3, background}})
    .jpeg()
    .toBuffer();
}

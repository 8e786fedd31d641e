import sharp from 'sharp';

import {drawPreview, PREVIEW_VIEWS} from '@veduta/painter/host/modelSheet/preview';
import {createLandmarkModel} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';

const SIZE = 360;
const SUPERSAMPLED_SIZE = 2 * SIZE;

/** Returns a square WebP of one landmark on a transparent background. It needs no browser. */
export async function paintLandmarkPreview(landmarkId: string): Promise<Buffer> {
  const model = createLandmarkModel(getLandmark(landmarkId), {hasRamps: false});
  const {pixels, alpha} = drawPreview(model, 0, PREVIEW_VIEWS.day, SUPERSAMPLED_SIZE);
  const size = {width: SUPERSAMPLED_SIZE, height: SUPERSAMPLED_SIZE};
  // sharp would resize before it joins channels, so the two take a pipeline each.
  const rgba = await sharp(pixels, {raw: {...size, channels: 3}})
    .joinChannel(Buffer.from(alpha.buffer), {raw: {...size, channels: 1}})
    .raw()
    .toBuffer();
  return sharp(rgba, {raw: {...size, channels: 4}})
    .resize(SIZE)
    .webp({effort: 2})
    .toBuffer();
}

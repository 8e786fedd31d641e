import sharp, {type Sharp} from 'sharp';

import type {Region, SceneCrops, Size} from '@veduta/domain/framing';
import {PREVIEW_SIZE} from '@veduta/domain/preview';
import type {PaintedScene} from '@veduta/painter/host/painter';
import {measureTextOverlays, type RgbImage} from '@veduta/painter/host/textOverlays';
import type {EncodedImage} from '@veduta/painter/protocol/pageApi';

const THUMBNAIL_WIDTH = 384;
const JPEG_QUALITY = 84;
const PIXEL_ART_JPEG_QUALITY = 92;
/** An image whose channels all stay within this many levels of its first pixel is blank. */
const BLANK_TOLERANCE = 4;

// No image is processed twice, so the cache of libvips would only hold memory.
sharp.cache(false);

/** Derives the preview, thumbnail and text overlays from `poster`, which for an image is the original. Rejects a blank picture. */
export async function createSceneFiles(original: Buffer, crops: SceneCrops, poster = original): Promise<PaintedScene> {
  const image = await decodePreview(poster);
  assertNotBlank(image.pixels, 3);
  const source = sharp(image.pixels, {raw: {...PREVIEW_SIZE, channels: 3}}).jpeg({quality: JPEG_QUALITY});
  const encoding = Promise.all([source.clone().toBuffer(), cropImage(source.clone(), PREVIEW_SIZE, crops.thumbnail).resize(THUMBNAIL_WIDTH).toBuffer()]);
  // This runs while sharp encodes in its own threads.
  const inks = measureTextOverlays(image, crops);
  const [preview, thumbnail] = await encoding;
  return {files: {original, preview, thumbnail}, inks, crops};
}

/** Returns the JPEG that is stored as a picture's original. Pixel art keeps the full resolution of its color. */
export async function toOriginalJpeg({format, data}: EncodedImage): Promise<Buffer> {
  const bytes = Buffer.from(data, 'base64');
  return format === 'jpeg' ? bytes : sharp(bytes, {ignoreIcc: true}).jpeg({quality: PIXEL_ART_JPEG_QUALITY, chromaSubsampling: '4:4:4'}).toBuffer();
}

/** Encodes a free preview of a town. Rejects a blank picture, which would stay in the cache. */
export async function toPreviewWebp(image: Buffer): Promise<Buffer> {
  const {data, info} = await sharp(image, {ignoreIcc: true}).raw().toBuffer({resolveWithObject: true});
  assertNotBlank(data, info.channels);
  return sharp(data, {raw: info}).webp({effort: 2}).toBuffer();
}

async function decodePreview(jpeg: Buffer): Promise<RgbImage> {
  // Chromium embeds an sRGB profile, and converting from it would take longer than decoding.
  return {...PREVIEW_SIZE, pixels: await sharp(jpeg, {ignoreIcc: true}).resize(PREVIEW_SIZE).removeAlpha().raw().toBuffer()};
}

export function cropImage(image: Sharp, {width, height}: Size, region: Region): Sharp {
  return image.extract({
    left: Math.round(region.left * width),
    top: Math.round(region.top * height),
    width: Math.round(region.width * width),
    height: Math.round(region.height * height),
  });
}

function assertNotBlank(pixels: Uint8Array, channelCount: number): void {
  const isBlank = pixels.every((value, offset) => Math.abs(value - pixels[offset % channelCount]) <= BLANK_TOLERANCE);
  if (isBlank) throw new Error('The painter drew a blank picture.');
}

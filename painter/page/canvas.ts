import type {Size} from '@veduta/domain/framing';
import type {Base64, EncodedImage} from '@veduta/painter/protocol/pageApi';

const JPEG_QUALITY = 0.94;

/** `willReadFrequently` keeps the canvas in main memory, which is much faster than an emulated GPU. */
export function createCanvasContext({width, height}: Size, {isOpaque = false} = {}): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const context = canvas.getContext('2d', {willReadFrequently: true, alpha: !isOpaque});
  if (!context) throw new Error(`Chromium created no 2D context of ${width} x ${height} pixels.`);
  return context;
}

export function encodeImage(image: ImageData, format: EncodedImage['format'] = 'jpeg'): Base64 {
  const context = createCanvasContext(image);
  context.putImageData(image, 0, 0);
  // `toBlob` waits for idle time, which can take a second on a busy machine.
  const [, base64] = context.canvas.toDataURL(`image/${format}`, JPEG_QUALITY).split(',');
  // Frees the pixels now. The garbage collector would keep them through several more jobs.
  context.canvas.width = 0;
  return base64;
}

import type {Size} from '@veduta/domain/framing';
import {getSine, interpolate} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {LoopZoom} from '@veduta/painter/models/scene/layout';
import {createCanvasContext} from '@veduta/painter/page/canvas';

/** Returns the rectangle that a frame of `size` fills at `phase`, in pixels from its top left. */
export function getZoomedRect({width, height}: Size, zoom: LoopZoom, phase: number): Size & {left: number; top: number} {
  // The zoom is at rest at phase 0, so the loop has no seam.
  const scale = interpolate(1, zoom.maxScale, getSine(180 * phase) ** 2);
  const focusX = (width * (zoom.x - VIEW.left)) / VIEW.width;
  const focusY = height * (1 - (zoom.y - VIEW.bottom) / VIEW.height);
  return {left: focusX - focusX * scale, top: focusY - focusY * scale, width: width * scale, height: height * scale};
}

/** Returns what zooms an image for `phase`, overwriting its last result. A 2D canvas is faster at this than a script or a software GPU. */
export function createFrameZoom(size: Size, zoom: LoopZoom): (image: ImageData, phase: number) => CanvasRenderingContext2D {
  const source = createCanvasContext(size, {isOpaque: true});
  const target = createCanvasContext(size, {isOpaque: true});
  return (image, phase) => {
    const {left, top, width, height} = getZoomedRect(size, zoom, phase);
    source.putImageData(image, 0, 0);
    target.drawImage(source.canvas, left, top, width, height);
    return target;
  };
}

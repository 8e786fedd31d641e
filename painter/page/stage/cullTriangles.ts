import type {Size} from '@veduta/domain/framing';
import type {ViewRect} from '@veduta/painter/page/gpu/layer';

/** In texels. The rasterizer snaps vertices to a finer grid than this. */
const SNAP_TOLERANCE = 1 / 16;

/** Returns whether three coordinates in texels span no texel center from 0 to `length`. It is false if one is NaN. */
function missesTexels(first: number, second: number, third: number, length: number): boolean {
  const start = Math.max(Math.min(first, second, third) - SNAP_TOLERANCE, 0);
  const end = Math.min(Math.max(first, second, third) + SNAP_TOLERANCE, length);
  return Math.floor(start + 0.5) >= Math.floor(end + 0.5);
}

/**
 * Returns `indices` without the triangles that cover no texel of a layer of `size` over `area`, or that face away unless `isDoubleSided`.
 * A software renderer would shade their vertices before it drops them.
 */
export function cullTriangles(
  indices: Uint32Array,
  {viewX, viewY}: {viewX: Float32Array; viewY: Float32Array},
  area: ViewRect,
  {width, height}: Size,
  isDoubleSided = false,
): Uint32Array {
  const [left, bottom] = [area.x - area.width / 2, area.y - area.height / 2];
  const [scaleX, scaleY] = [width / area.width, height / area.height];
  const visibleIndices = new Uint32Array(indices.length);
  let indexCount = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const first = indices[offset];
    const second = indices[offset + 1];
    const third = indices[offset + 2];
    const isBackFace = (viewX[second] - viewX[first]) * (viewY[third] - viewY[first]) < (viewX[third] - viewX[first]) * (viewY[second] - viewY[first]);
    if (isBackFace && !isDoubleSided) continue;
    if (missesTexels((viewX[first] - left) * scaleX, (viewX[second] - left) * scaleX, (viewX[third] - left) * scaleX, width)) continue;
    if (missesTexels((viewY[first] - bottom) * scaleY, (viewY[second] - bottom) * scaleY, (viewY[third] - bottom) * scaleY, height)) continue;
    visibleIndices[indexCount++] = first;
    visibleIndices[indexCount++] = second;
    visibleIndices[indexCount++] = third;
  }
  return visibleIndices.subarray(0, indexCount);
}

import {smoothStep} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layer, Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** The view y above which nothing moves. The app shows text there. */
export const ANIMATED_TOP = 114;

/** In view units. */
const EDGE_FADE_DISTANCE = 12;

/** Fades a particle out before it reaches either edge of the strip from `bottom` to ANIMATED_TOP. */
export function fadeAtStripEdges(sprite: Sprite, bottom: number): Sprite {
  const clearance = Math.min(ANIMATED_TOP - sprite.y, sprite.y - bottom) - sprite.height / 2;
  return {...sprite, opacity: (sprite.opacity ?? 1) * smoothStep(0, EDGE_FADE_DISTANCE, clearance)};
}

/** For a video, draws one whole frame now. The returned drawer then changes the frame-sized `layers` only from `bottom` to ANIMATED_TOP. */
export function limitToAnimatedStrip({passes, renderMovers}: Stage, {layers, bottom}: {layers: readonly Layer[]; bottom: number}, drawFrame: FrameDrawer): FrameDrawer {
  if (!renderMovers) return drawFrame;
  drawFrame(0);
  const [firstRow, endRow] = [ANIMATED_TOP, bottom].map(y => Math.round((VIEW.bottom + VIEW.height - y) * passes.pixelsPerUnit));
  return phase => {
    for (const {target} of layers) {
      target.scissor.set(0, firstRow, target.width, endRow - firstRow);
      target.scissorTest = true;
    }
    drawFrame(phase);
    // The next job reuses these targets.
    for (const {target} of layers) target.scissorTest = false;
  };
}

import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** Half of a loop's frames. Clouds and leaves move by less than a pixel in each step. */
const STEP_COUNT = 90;
/** Keeps a phase that is exactly on a step from rounding down to the step before it. */
const STEP_TOLERANCE = 1e-6;

/** In a video, runs `drawLayers` only for every second frame, and copies its result into the frame after it. */
export function cacheSlowLayers({passes, frame, weather, isAnimated}: Stage, drawLayers: FrameDrawer): FrameDrawer {
  // A gale moves leaves too fast to hold them.
  if (!isAnimated || weather.gale) return drawLayers;
  const cache = passes.createLayer({area: FRAME_AREA, filter: 'nearest'});
  let cachedStep: number | null = null;
  return phase => {
    const step = Math.floor(phase * STEP_COUNT + STEP_TOLERANCE);
    if (step === cachedStep) {
      passes.gpu.copyLayer(frame, cache);
      return;
    }
    passes.shareUniforms({uPhase: step / STEP_COUNT});
    drawLayers(step / STEP_COUNT);
    passes.shareUniforms({uPhase: phase});
    passes.gpu.copyLayer(cache, frame);
    cachedStep = step;
  };
}

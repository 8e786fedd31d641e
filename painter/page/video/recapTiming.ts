import {clamp} from '@veduta/painter/models/kit';

/** A slide dissolves in while it settles from a slight zoom, and then holds still. Lengths are in frames. */
export interface SlideTiming {
  dissolveFrameCount: number;
  /** At least `dissolveFrameCount`. */
  motionFrameCount: number;
  holdFrameCount: number;
}

export interface RecapTiming {
  title: SlideTiming;
  scene: SlideTiming;
  ending: SlideTiming;
  /** A held slide is encoded again after this many frames. */
  holdInterval: number;
}

const TITLE_TIMING: SlideTiming = {dissolveFrameCount: 1, motionFrameCount: 1, holdFrameCount: 48};
const ENDING_TIMING: SlideTiming = {dissolveFrameCount: 15, motionFrameCount: 15, holdFrameCount: 90};

/** All scenes share these frames, so a long recap turns into a time lapse. Frames in motion are the slow ones to encode. */
const FRAME_BUDGET = {total: 900, motion: 270};
const SCENE_FRAME_COUNT = {min: 21, max: 75};
const MIN_DISSOLVE_FRAME_COUNT = 5;
/** Some services refuse a video that averages under 23 frames a second. A longer recap would take too long with every held frame encoded. */
const MAX_CONSTANT_RATE_SCENE_COUNT = 31;
const SPARSE_HOLD_INTERVAL = 8;

function getSceneTiming(sceneCount: number): SlideTiming {
  const frameCount = clamp(Math.round(FRAME_BUDGET.total / sceneCount), SCENE_FRAME_COUNT.min, SCENE_FRAME_COUNT.max);
  const motionFrameCount = clamp(Math.round(FRAME_BUDGET.motion / sceneCount), MIN_DISSOLVE_FRAME_COUNT, frameCount);
  const holdFrameCount = frameCount - motionFrameCount;
  return {
    dissolveFrameCount: clamp(Math.round(frameCount / 4), MIN_DISSOLVE_FRAME_COUNT, motionFrameCount),
    motionFrameCount,
    holdFrameCount,
  };
}

export function getRecapTiming(sceneCount: number): RecapTiming {
  const holdInterval = sceneCount <= MAX_CONSTANT_RATE_SCENE_COUNT ? 1 : SPARSE_HOLD_INTERVAL;
  return {title: TITLE_TIMING, scene: getSceneTiming(sceneCount), ending: ENDING_TIMING, holdInterval};
}

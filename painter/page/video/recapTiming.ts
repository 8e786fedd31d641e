import {clamp} from '@veduta/painter/models/kit';

/** The length of each part of a recap, in frames. */
export interface RecapTiming {
  titleFrameCount: number;
  transitionFrameCount: number;
  holdFrameCount: number;
  endingFrameCount: number;
}

/** Scenes share this many frames, so a long recap turns into a time lapse. */
const SCENES_FRAME_BUDGET = 720;
const MIN_SCENE_FRAME_COUNT = 19;
const MAX_SCENE_FRAME_COUNT = 72;

export function getRecapTiming(sceneCount: number): RecapTiming {
  const sceneFrameCount = clamp(Math.round(SCENES_FRAME_BUDGET / sceneCount), MIN_SCENE_FRAME_COUNT, MAX_SCENE_FRAME_COUNT);
  const transitionFrameCount = Math.round(sceneFrameCount * 0.3);
  return {titleFrameCount: 54, transitionFrameCount, holdFrameCount: sceneFrameCount - transitionFrameCount, endingFrameCount: 90};
}

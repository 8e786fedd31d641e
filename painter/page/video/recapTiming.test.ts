import {expect, it} from 'vitest';

import {getSceneTiming} from '@veduta/painter/page/video/recapTiming';

const SCENE_COUNTS = Array.from({length: 59}, (_, index) => index + 2);

it('completes each dissolve before the slide holds still', () => {
  expect(SCENE_COUNTS.map(getSceneTiming).filter(timing => timing.dissolveFrameCount > timing.motionFrameCount)).toEqual([]);
});

it.each([
  [2, 75],
  [60, 21],
])('shows each of %i scenes for %i frames', (sceneCount, expected) => {
  const {motionFrameCount, holdFrameCount} = getSceneTiming(sceneCount);

  expect(motionFrameCount + holdFrameCount).toBe(expected);
});

import {expect, it} from 'vitest';

import {getRecapTiming} from '@veduta/painter/page/video/recapTiming';

const SCENE_COUNTS = Array.from({length: 59}, (_, index) => index + 2);

it('completes each dissolve before the slide holds still', () => {
  expect(SCENE_COUNTS.map(count => getRecapTiming(count).scene).filter(timing => timing.dissolveFrameCount > timing.motionFrameCount)).toEqual([]);
});

it.each([
  [2, 75],
  [60, 21],
])('shows each of %i scenes for %i frames', (sceneCount, expected) => {
  const {motionFrameCount, holdFrameCount} = getRecapTiming(sceneCount).scene;

  expect(motionFrameCount + holdFrameCount).toBe(expected);
});

it('encodes every frame of a month of daily scenes', () => {
  expect(getRecapTiming(31).holdInterval).toBe(1);
});

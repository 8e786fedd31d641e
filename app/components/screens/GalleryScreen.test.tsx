import {screen} from '@testing-library/react-native';

import {pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {buildScene, TOKYO} from '@veduta/domain/testing/buildScene';

const scenes = [buildScene(), buildScene({place: TOKYO}), buildScene({place: TOKYO})];

test('filters the grid by city', async () => {
  await renderSceneApp({scenes});

  await pressControl('Paris', 'radio');

  expect(await screen.findAllByRole('button', {name: /^Miniature scene of/})).toHaveLength(1);
});

test('keeps the city filter in Recap', async () => {
  await renderSceneApp({scenes});
  await pressControl('Tokyo', 'radio');

  await pressControl('Make recap');

  expect(await screen.findByText('2 scenes in this range')).toBeVisible();
});

test('opens the progress of a job from its tile', async () => {
  await renderSceneApp({scenes: [buildScene({status: 'running'})]});

  await pressControl('Drawing Paris');

  expect(await screen.findByRole('progressbar', {name: 'Drawing'})).toBeVisible();
});

import {act, screen, waitFor} from '@testing-library/react-native';

import {pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {buildScene, PARIS, TOKYO} from '@veduta/domain/testing/buildScene';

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

test('lists a recap of several cities under the first of them too', async () => {
  const recap = {title: 'My weather, 14 Apr 2027', from: '2027-04-14', to: '2027-04-14', placeIds: [PARIS.id, TOKYO.id]};
  await renderSceneApp({scenes: [...scenes, buildScene({kind: 'recap', place: TOKYO, frameCount: 3, recap})]});

  await pressControl('Paris', 'radio');

  expect(await screen.findByRole('button', {name: /^Recap of 3 scenes/})).toBeVisible();
});

test('downloads a failed thumbnail again by itself', async () => {
  const {files, library, sceneApi} = await renderSceneApp();
  const downloadFile = jest.spyOn(files, 'downloadFile').mockRejectedValue(new Error('Status 500'));
  const scene = sceneApi.putScene(buildScene());
  await act(() => library.syncScenes());
  await screen.findByRole('button', {name: /^Miniature scene of/});
  expect(library.findFileUri(scene, 'thumbnail')).toBeNull();

  downloadFile.mockRestore();

  await waitFor(() => expect(library.findFileUri(scene, 'thumbnail')).not.toBeNull());
});

import {fireEventAsync, screen, waitFor, within} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {StoryCard} from '@veduta/app/components/scenes/detail/StoryCard';
import {pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {listSceneIds} from '@veduta/app/scenes/testing/sceneRuntime';
import {buildScene} from '@veduta/domain/testing/buildScene';

const image = buildScene();
const video = buildScene({kind: 'video', parentSceneId: image.id, durationSeconds: 6});

const openScene = ({id}, scenes) => renderSceneApp({scenes, route: {name: 'Scene', params: {sceneId: id}}});

test('links to an existing video instead of selling it again', async () => {
  await openScene(image, [image, video]);
  expect(screen.queryByRole('button', {name: /^Animate/})).toBeNull();

  await pressControl('Watch the video');

  expect(await screen.findByRole('button', {name: /^Pause\. Miniature video of Paris/})).toBeVisible();
});

test('saves a video to Photos', async () => {
  const {mediaExporter} = await openScene(video, [video]);

  await pressControl('Save video');

  await screen.findByText('Video saved to Photos');
  expect(mediaExporter.saveToPhotos).toHaveBeenCalledWith(`file:///documents/scenes/original/${video.id}.mp4`, 'video/mp4');
});

test('leads to Settings when access to Photos is denied', async () => {
  const {mediaExporter, system} = await openScene(image, [image]);
  mediaExporter.saveToPhotos.mockResolvedValue('denied');

  await pressControl('Save full-size picture');
  await pressControl('Open Settings');

  expect(system.openSettings).toHaveBeenCalled();
});

test('captures the Story card only after both of its images are drawn', async () => {
  const {mediaExporter} = await openScene(image, [image]);
  mediaExporter.captureView.mockReturnValue(new Promise(() => undefined));
  await pressControl('Share Story card');
  const [sceneImage, iconImage] = within(await waitFor(() => screen.UNSAFE_getByType(StoryCard))).UNSAFE_getAllByType(Image);

  await fireEventAsync(sceneImage, 'display');
  expect(mediaExporter.captureView).not.toHaveBeenCalled();

  await fireEventAsync(iconImage, 'display');
  expect(mediaExporter.captureView).toHaveBeenCalledTimes(1);
});

test('keeps the scene when the deletion is declined', async () => {
  const {library} = await openScene(image, [image]);

  await pressControl('Delete');
  await pressControl('Keep it');

  expect(listSceneIds(library)).toEqual([image.id]);
});

test('explains a link to a scene that does not exist', async () => {
  await openScene(image, []);
  expect(await screen.findByText('This scene isn’t here')).toBeVisible();
});

import {act, fireEventAsync, screen, waitFor, within} from '@testing-library/react-native';
import {Image} from 'react-native';

import {StoryCard} from '@veduta/app/components/scenes/detail/StoryCard';
import {pressAlertButton, pressControl, renderSceneApp, selectMenuItem} from '@veduta/app/scenes/testing/renderSceneApp';
import {listSceneIds} from '@veduta/app/scenes/testing/sceneRuntime';
import {ApiError} from '@veduta/domain/apiError';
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

test('sends a pressed heart to the server', async () => {
  const {sceneApi} = await openScene(image, [image]);

  await pressControl('Favorite', 'checkbox');

  await waitFor(() => expect(sceneApi.scenes.get(image.id).isFavorite).toBe(true));
});

test('stays on a scene that loses its heart among the favorites', async () => {
  await renderSceneApp({scenes: [{...image, isFavorite: true}], route: {name: 'Scene', params: {sceneId: image.id, isFavorite: true}}});

  await pressControl('Favorite', 'checkbox');

  expect(await screen.findByRole('checkbox', {name: 'Favorite', checked: false})).toBeVisible();
});

test('saves a video to Photos', async () => {
  const {mediaExporter} = await openScene(video, [video]);

  await pressControl('Save video');

  await screen.findByText('Video saved to Photos');
  expect(mediaExporter.saveToPhotos).toHaveBeenCalledWith(`file:///cache/scenes/original/${video.id}.mp4`, 'video/mp4');
});

test('leads to Settings when access to Photos is denied', async () => {
  const {mediaExporter, system} = await openScene(image, [image]);
  mediaExporter.saveToPhotos.mockResolvedValue('denied');

  await selectMenuItem('Save full-size picture');
  await pressControl('Open Settings');

  expect(system.openSettings).toHaveBeenCalled();
});

test('captures the Story card only after both of its images have loaded', async () => {
  const {mediaExporter} = await openScene(image, [image]);
  mediaExporter.captureView.mockReturnValue(new Promise(() => undefined));
  await pressControl('Share Story card');
  const [sceneImage, iconImage] = within(await waitFor(() => screen.UNSAFE_getByType(StoryCard))).UNSAFE_getAllByType(Image);

  await fireEventAsync(sceneImage, 'load');
  expect(mediaExporter.captureView).not.toHaveBeenCalled();

  await fireEventAsync(iconImage, 'load');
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

test('closes a toast that is tapped', async () => {
  await openScene(image, [image]);
  await selectMenuItem('Save full-size picture');

  await pressControl('Full-size picture saved to Photos');

  expect(screen.queryByText('Full-size picture saved to Photos')).toBeNull();
});

test('says why a scene that the server lacks cannot be animated', async () => {
  const {library, sceneApi} = await openScene(image, [image]);

  sceneApi.replaceScenes([]);
  await act(() => library.syncScenes());

  expect(screen.getByText(/^Our server can’t find this scene/)).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Animate/})).toBeNull();
});

test("dates a video by its parent's weather", async () => {
  await openScene(video, [{...video, parentCreatedAt: '2026-01-05T09:30:00+01:00'}]);
  expect(screen.getByText('Paris, 5 January 2026, 09:30')).toBeVisible();
});

test.each(['My weather', '2 Apr 2027 – 6 Apr 2027'])('shows "%s" for a recap', async expectedText => {
  const recap = buildScene({kind: 'recap', frameCount: 2, recap: {title: 'My weather, 2 Apr 2027 – 6 Apr 2027', from: '2027-04-02', to: '2027-04-06', placeIds: []}});
  await openScene(recap, [recap]);
  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('without its full-size file', () => {
  async function openFailingScene() {
    const fixture = await openScene(image, []);
    jest.spyOn(fixture.files, 'downloadFile').mockRejectedValue(new Error('Status 500'));
    fixture.network.setHandler('GET /scenes/:id', () => Promise.reject(new ApiError('internal_error', 'Failed')));
    fixture.sceneApi.putScene(image);
    await act(() => fixture.library.syncScenes());
    return fixture;
  }

  test('offers a retry after a server error', async () => {
    await openFailingScene();
    expect(await screen.findByRole('button', {name: 'Couldn’t download. Tap to retry.'})).toBeVisible();
  });

  test('asks an offline user to connect', async () => {
    const {network} = await openFailingScene();
    await act(() => network.setOnline(false));
    expect(screen.getByText('Preview only. Connect to download.')).toBeVisible();
  });
});

describe('after visiting the video of a scene', () => {
  async function returnFromNewVideo() {
    const {sceneApi, listPostedJobs} = await openScene(image, [image]);
    await pressControl('Animate, 5 credits');
    await screen.findByRole('progressbar');
    sceneApi.updateScene(listPostedJobs()[0].id, {status: 'done'});
    await pressControl('View the still scene');
  }

  test('Back does not repeat the scene', async () => {
    await returnFromNewVideo();
    await pressControl('Back');
    expect(await screen.findByRole('heading', {name: 'Gallery'})).toBeVisible();
  });

  test('Back does not skip the scene', async () => {
    await openScene(image, [image, video]);
    await pressControl('Watch the video');
    await pressControl('Back');
    expect(await screen.findByRole('button', {name: 'Watch the video'})).toBeVisible();
  });

  test('Delete leaves no screen of the deleted scene', async () => {
    await returnFromNewVideo();
    await pressControl('Delete');
    await pressAlertButton('Delete scene');
    expect(await screen.findByRole('heading', {name: 'Gallery'})).toBeVisible();
  });
});

import {focusManager} from '@tanstack/react-query';

import {listSceneIds, loadSceneRuntime} from '@veduta/app/scenes/testing/sceneRuntime';
import {buildScene} from '@veduta/domain/testing/buildScene';

let stopWatching;

async function watchScenes(scenes = []) {
  const fixture = await loadSceneRuntime(scenes);
  jest.useFakeTimers();
  stopWatching = fixture.library.watchScenes();
  await jest.advanceTimersByTimeAsync(0);

  async function countSyncs(durationMs: number) {
    const initialCount = fixture.network.getRequests('GET /scenes/changes').length;
    await jest.advanceTimersByTimeAsync(durationMs);
    return fixture.network.getRequests('GET /scenes/changes').length - initialCount;
  }
  return {...fixture, countSyncs};
}

afterEach(() => {
  stopWatching();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test.each([
  ['image', 5],
  ['video', 2],
])('polls an open %s job %i times in two seconds', async (kind, expectedCount) => {
  const {countSyncs} = await watchScenes([buildScene({kind, status: 'running'})]);
  expect(await countSyncs(2000)).toBe(expectedCount);
});

test('does not poll without an open job', async () => {
  const {countSyncs} = await watchScenes([buildScene()]);
  expect(await countSyncs(60_000)).toBe(0);
});

test('does not poll in the background', async () => {
  const {countSyncs} = await watchScenes([buildScene({status: 'running'})]);
  focusManager.setFocused(false);
  expect(await countSyncs(2000)).toBe(0);
});

test('syncs on returning to the app', async () => {
  const {library, sceneApi} = await watchScenes();
  focusManager.setFocused(false);
  const scene = sceneApi.putScene(buildScene());

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSceneIds(library)).toEqual([scene.id]);
});

test('repeats a purge that failed', async () => {
  const {library, network} = await watchScenes();
  network.setHandler('POST /purge', jest.fn().mockRejectedValueOnce(new Error('Connection reset')));

  await library.deleteAllScenes('everywhere');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(network.getRequests('POST /purge')).toHaveLength(2);
});

import {loadRuntime} from '@veduta/app/runtime/runtime';
import {FakeSceneApi} from '@veduta/app/scenes/testing/FakeSceneApi';
import type {FakeServer} from '@veduta/app/testing/FakeServer';
import {createTestServices} from '@veduta/app/testing/testServices';
import type {Scene} from '@veduta/domain/scene';
import {buildScene} from '@veduta/domain/testing/buildScene';

/** The fakes use no timers, so all background work ends before the next macrotask. */
export function waitForBackgroundWork() {
  return new Promise(resolve => setTimeout(resolve));
}

/** Loads a runtime that has synced `scenes` and downloaded their files. */
export async function loadSceneRuntime(scenes: Scene[] = []) {
  const services = createTestServices();
  const sceneApi = new FakeSceneApi(services.network);
  sceneApi.replaceScenes(scenes);
  const runtime = await loadRuntime(services);
  await runtime.scenes.syncScenes();
  await waitForBackgroundWork();

  async function restartLibrary() {
    const restartedRuntime = await loadRuntime(services);
    await waitForBackgroundWork();
    return restartedRuntime.scenes;
  }
  return {...services, runtime, library: runtime.scenes, sceneApi, restartLibrary};
}

export function buildSubmission() {
  const summary = buildScene();
  const {id, style, quality, weather} = summary;
  return {summary, request: {id, kind: 'image', expectedCost: 1, lat: 48.85, lon: 2.35, style, quality, weather}} as const;
}

/** Delays the next response of `route` until the returned function is called. The server handles the request at once. */
export function stallNextRequest(server: FakeServer, route: string) {
  const handleRequest = server.getHandler(route);
  let sendResponse = () => {};
  server.setHandler(route, request => {
    server.setHandler(route, handleRequest);
    const response = handleRequest(request);
    return new Promise(resolve => (sendResponse = () => resolve(response)));
  });
  return () => sendResponse();
}

export const listNotices = library => library.notices.getState().notices;
export const listSceneIds = library => library.records.getState().scenes.map(scene => scene.id);
export const listJobStatuses = library => library.jobs.getState().jobs.map(job => job.status);

export async function syncCompletely(library) {
  await library.syncScenes();
  await waitForBackgroundWork();
}

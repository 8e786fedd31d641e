import {loadRuntime} from '@veduta/app/runtime/runtime';
import {FakeSceneApi} from '@veduta/app/scenes/testing/FakeSceneApi';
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
  const subject = buildScene();
  const {id, style, quality, weather} = subject;
  return {subject, request: {id, kind: 'image', expectedCost: 1, lat: 48.85, lon: 2.35, style, quality, weather}} as const;
}

export const listSceneIds = library => library.records.getState().scenes.map(scene => scene.id);
export const listJobStatuses = library => library.jobs.getState().jobs.map(job => job.status);

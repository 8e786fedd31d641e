import type {SceneContext} from '@veduta/app/scenes/sceneContext';
import {savedSceneSchema, type SceneJob, sceneJobSchema} from '@veduta/app/scenes/schemas';
import type {Scene} from '@veduta/domain/scene';

function applySceneToJobs(jobs: SceneJob[], scene: Scene): SceneJob[] {
  if (scene.status === 'done' || scene.failureReason === 'cancelled') {
    return jobs.filter(job => job.id !== scene.id);
  }
  if (jobs.some(job => job.id === scene.id)) {
    return jobs.map(job => (job.id === scene.id ? sceneJobSchema.parse(scene) : job));
  }
  // A failure is shown only if this phone was following the job.
  return scene.status === 'failed' ? jobs : [sceneJobSchema.parse(scene), ...jobs];
}

/** Stores the server's state of `scenes`. A done scene gains its record before it loses its job, so that it is never absent from both. */
export async function applyScenes({stores, sceneFiles}: SceneContext, scenes: Scene[]): Promise<void> {
  const doneScenes = scenes.filter(scene => scene.status === 'done');
  doneScenes.forEach(sceneFiles.cacheLinks);
  // `scenes` is oldest first. Reversing it orders scenes that were made in the same second.
  await stores.records.updateRecords({added: doneScenes.map(scene => savedSceneSchema.parse(scene)).reverse()});
  await stores.jobs.updateState(({jobs}) => ({jobs: scenes.reduce(applySceneToJobs, jobs)}));
}

/** Removes the records, files and jobs of `sceneIds` from the phone. */
export async function removeLocalScenes({stores, sceneFiles}: SceneContext, sceneIds: string[]): Promise<void> {
  const removedIds = new Set(sceneIds);
  const removedScenes = (await stores.records.waitUntilLoaded()).filter(scene => removedIds.has(scene.id));
  await stores.records.updateRecords({removedIds: sceneIds});
  for (const scene of removedScenes) {
    await sceneFiles.deleteFiles(scene);
  }
  await stores.jobs.updateState(({jobs}) => ({jobs: jobs.filter(job => !removedIds.has(job.id))}));
}

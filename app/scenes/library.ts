import pLimit from 'p-limit';

import {removeLocalScenes} from '@veduta/app/scenes/applyChanges';
import {deleteScene, purgeScenes, sendPendingPurge} from '@veduta/app/scenes/deletion';
import {evictFiles, prefetchFiles} from '@veduta/app/scenes/fileMaintenance';
import {createSceneFiles, type SceneFiles} from '@veduta/app/scenes/files';
import {cancelJob, submitJob, type JobSubmission} from '@veduta/app/scenes/jobs';
import type {SceneRecords} from '@veduta/app/scenes/records';
import type {SceneContext, SceneLibraryDependencies} from '@veduta/app/scenes/sceneContext';
import {openSceneStores} from '@veduta/app/scenes/sceneStores';
import {isJobOpen, type SceneJob} from '@veduta/app/scenes/schemas';
import {syncScenes} from '@veduta/app/scenes/sync';
import type {ReadonlyStore} from '@veduta/app/storage/storage';

/** The user's scenes on this phone, kept in step with the server. */
export interface SceneLibrary extends Pick<SceneFiles, 'loadFileUri'> {
  records: Omit<SceneRecords, 'updateRecords'>;
  jobs: ReadonlyStore<{jobs: SceneJob[]}>;
  syncScenes(): Promise<void>;
  submitJob(submission: JobSubmission): Promise<void>;
  /** Resolves to false if the job had already ended. */
  cancelJob(jobId: string): Promise<boolean>;
  dismissFailedJob(jobId: string): void;
  /** Records the use that eviction orders files by. */
  markSceneOpened(sceneId: string): void;
  /** This and `purgeScenes` work offline: they resolve once the phone's copy is gone, and a sync tells the server. */
  deleteScene(sceneId: string): Promise<void>;
  purgeScenes(): Promise<void>;
  /** Rejects while the server has not confirmed a purge. */
  completePendingPurge(): Promise<void>;
}

export async function openSceneLibrary(core: SceneLibraryDependencies): Promise<SceneLibrary> {
  const stores = await openSceneStores(core);
  const context: SceneContext = {...core, stores, sceneFiles: createSceneFiles(core, stores.records)};
  // Server operations run one at a time, so that an older response never overwrites a newer state.
  const runExclusively = pLimit(1);
  const maintenanceQueue = pLimit(1);

  function logFailure(operationName: string, operation: Promise<void>): void {
    operation.catch((error: unknown) => core.logger.warn(`${operationName} failed`, error));
  }

  function scheduleFileMaintenance(): void {
    if (maintenanceQueue.pendingCount === 0) {
      const maintenance = maintenanceQueue(() => evictFiles(context).then(() => prefetchFiles(context)));
      logFailure('Scene file maintenance', maintenance);
    }
  }

  const library: SceneLibrary = {
    records: stores.records,
    jobs: stores.jobs,
    loadFileUri: context.sceneFiles.loadFileUri,
    async syncScenes() {
      await runExclusively(() => syncScenes(context));
      // While a job is being polled, maintenance waits for the sync that ends it.
      if (!stores.jobs.getState().jobs.some(isJobOpen)) {
        scheduleFileMaintenance();
      }
    },
    submitJob: submission => runExclusively(() => sendPendingPurge(context).then(() => submitJob(context, submission))),
    cancelJob: jobId => runExclusively(() => cancelJob(context, jobId)),
    dismissFailedJob: jobId => logFailure('Dismissing a job', removeLocalScenes(context, [jobId])),
    markSceneOpened(sceneId) {
      const update = stores.usage.updateState(({openedAtMs}) => ({openedAtMs: {...openedAtMs, [sceneId]: core.clock.now().getTime()}}));
      logFailure('Recording scene usage', update);
    },
    async deleteScene(sceneId) {
      await deleteScene(context, sceneId);
      logFailure('Sending a deletion', library.syncScenes());
    },
    async purgeScenes() {
      await runExclusively(() => purgeScenes(context));
      logFailure('Sending a purge', library.completePendingPurge());
    },
    completePendingPurge: () => runExclusively(() => sendPendingPurge(context)),
  };
  return library;
}

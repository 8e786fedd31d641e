import {deleteAllScenes, deleteScene, isDeletionPending, sendPendingDeletes, sendPendingDeletion, type DeletionScope} from '@veduta/app/scenes/deletion';
import {createFileMaintenance, type SceneFiles} from '@veduta/app/scenes/files';
import {cancelJob, sendPendingCancels, submitJob, type CancelOutcome, type JobSubmission} from '@veduta/app/scenes/jobs';
import type {SceneRecords} from '@veduta/app/scenes/records';
import {isJobOpen, type SceneJob} from '@veduta/app/scenes/schemas';
import {openSceneState, type PendingDeletion, type SceneNotice, type SceneState, type SceneStateDependencies} from '@veduta/app/scenes/state';
import {createSceneSync, startPolling} from '@veduta/app/scenes/sync';
import type {ReadonlyStore} from '@veduta/app/storage/storage';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import type {Clock} from '@veduta/domain/time';

/** The user's scenes on this phone, synchronized with the server. */
export interface SceneLibrary extends Pick<SceneFiles, 'findFileUri' | 'loadFileUri' | 'subscribeToFiles'> {
  records: Omit<SceneRecords, 'updateRecords' | 'deleteAllRecords'>;
  jobs: ReadonlyStore<{jobs: SceneJob[]}>;
  deletion: ReadonlyStore<PendingDeletion>;
  /** Oldest first. */
  notices: ReadonlyStore<{notices: SceneNotice[]}>;
  syncScenes(): Promise<void>;
  /** Keeps syncing while the app is in the foreground. Returns the function that stops it. */
  watchScenes(): () => void;
  submitJob(submission: JobSubmission): Promise<void>;
  cancelJob(jobId: string): Promise<CancelOutcome>;
  dismissFailedJob(jobId: string): void;
  dismissNotice(notice: SceneNotice): void;
  /** Records the use that eviction orders files by. */
  markSceneOpened(sceneId: string): void;
  /** This and `deleteAllScenes` work offline: they resolve once the phone's copy is gone, and a sync tells the server. */
  deleteScene(sceneId: string): Promise<void>;
  deleteAllScenes(scope: DeletionScope): Promise<void>;
  /** Rejects while the server has not confirmed `deleteAllScenes`. */
  completePendingDeletion(): Promise<void>;
}

export interface SceneLibraryDependencies extends SceneStateDependencies {
  clock: Clock;
  /** Called when a job or a change of wallet may have moved credits. */
  onCreditsChanged: () => void;
}

/** Credits may move when a job ends, and with every outcome that raises a notice. */
function watchCreditChanges({jobs, notices}: SceneState, onCreditsChanged: () => void): () => void {
  const unsubscribeFromJobs = jobs.subscribe((state, previousState) => {
    if (state.jobs.filter(isJobOpen).length < previousState.jobs.filter(isJobOpen).length) {
      onCreditsChanged();
    }
  });
  const unsubscribeFromNotices = notices.subscribe((state, previousState) => {
    if (state.notices.length > previousState.notices.length) {
      onCreditsChanged();
    }
  });
  return () => {
    unsubscribeFromJobs();
    unsubscribeFromNotices();
  };
}

export async function openSceneLibrary({api, clock, files, logger, storage, onCreditsChanged}: SceneLibraryDependencies): Promise<SceneLibrary> {
  const state = await openSceneState({api, files, logger, storage});
  const {records, sceneFiles, usage} = state;
  const dependencies = {api, clock, logger, state};
  const maintainFiles = createFileMaintenance({files, logger, records, sceneFiles, usage});
  const sendPendingCommands = createSerialTask(async () => {
    await sendPendingCancels(dependencies);
    await sendPendingDeletes(dependencies);
    await sendPendingDeletion(dependencies);
  });
  const syncRecords = createSceneSync({...dependencies, sendPendingCommands});

  function runInBackground(operationName: string, operation: Promise<void>): void {
    operation.catch((error: unknown) => logger.warn(`${operationName} failed`, error));
  }

  async function syncScenes(): Promise<void> {
    const previousCursor = state.sync.getState().cursor;
    await syncRecords();
    // A poll that finds no change is not worth listing every file.
    if (state.sync.getState().cursor !== previousCursor || !state.jobs.getState().jobs.some(isJobOpen)) {
      runInBackground('Scene file maintenance', maintainFiles());
    }
  }

  async function completePendingDeletion(): Promise<void> {
    if (isDeletionPending(state.deletion.getState())) {
      await sendPendingCommands();
    }
  }

  return {
    records,
    jobs: state.jobs,
    deletion: state.deletion,
    notices: state.notices,
    findFileUri: sceneFiles.findFileUri,
    loadFileUri: sceneFiles.loadFileUri,
    subscribeToFiles: sceneFiles.subscribeToFiles,
    syncScenes,
    watchScenes() {
      const stopCallbacks = [watchCreditChanges(state, onCreditsChanged), startPolling({logger, state, syncScenes})];
      return () => stopCallbacks.forEach(stopWatching => stopWatching());
    },
    async submitJob(submission) {
      await completePendingDeletion();
      await submitJob(dependencies, submission);
    },
    async cancelJob(jobId) {
      const outcome = await cancelJob(dependencies, jobId);
      runInBackground('The sync after a cancellation', syncScenes());
      return outcome;
    },
    dismissFailedJob: jobId => runInBackground('Dismissing a job', state.removeJobs([jobId])),
    dismissNotice(dismissedNotice) {
      const update = state.notices.updateState(({notices}) => ({notices: notices.filter(notice => notice !== dismissedNotice)}));
      runInBackground('Dismissing a notice', update);
    },
    markSceneOpened(sceneId) {
      const update = usage.updateState(({openedAtMs}) => ({openedAtMs: {...openedAtMs, [sceneId]: clock.now().getTime()}}));
      runInBackground('Recording scene usage', update);
    },
    async deleteScene(sceneId) {
      await deleteScene(dependencies, sceneId);
      runInBackground('Sending a deletion', syncScenes());
    },
    async deleteAllScenes(scope) {
      await deleteAllScenes(dependencies, scope);
      runInBackground('Sending the deletion of all data', syncScenes());
    },
    completePendingDeletion,
  };
}

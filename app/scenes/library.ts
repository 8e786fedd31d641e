import {deleteAllScenes, deleteScenes, type DeletionScope, isDeletionPending, sendPendingDeletes, sendPendingDeletion} from '@veduta/app/scenes/deletion';
import {sendPendingFavorites, setFavorites} from '@veduta/app/scenes/favorites';
import {createFileMaintenance} from '@veduta/app/scenes/fileMaintenance';
import type {SceneFiles} from '@veduta/app/scenes/files';
import {cancelJob, type CancelOutcome, type JobSubmission, sendPendingCancels, submitJob} from '@veduta/app/scenes/jobs';
import type {SceneRecords} from '@veduta/app/scenes/records';
import {isJobOpen, type SceneJob} from '@veduta/app/scenes/schemas';
import {openSceneState, type PendingDeletion, type SceneNotice, type SceneState, type SceneStateDependencies} from '@veduta/app/scenes/state';
import {createSceneSync, startPolling} from '@veduta/app/scenes/sync';
import {translateScenes} from '@veduta/app/scenes/translation';
import type {ReadonlyStore} from '@veduta/app/storage/storage';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import type {Language} from '@veduta/domain/language';
import type {Clock} from '@veduta/domain/time';

/** The user's scenes on this phone, synchronized with the server. */
export interface SceneLibrary extends Pick<SceneFiles, 'findFileUri' | 'loadFileUri' | 'subscribeToFiles'> {
  records: Omit<SceneRecords, 'updateRecords' | 'transformRecords' | 'deleteAllRecords'>;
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
  /** This and the two deletions work offline: they resolve once the phone has stored the change, and a sync tells the server. */
  setFavorites(sceneIds: string[], isFavorite: boolean): Promise<void>;
  deleteScenes(sceneIds: string[]): Promise<void>;
  deleteAllScenes(scope: DeletionScope): Promise<void>;
  /** Rejects while the server has not confirmed `deleteAllScenes`. */
  completePendingDeletion(): Promise<void>;
}

export interface SceneLibraryDependencies extends SceneStateDependencies {
  clock: Clock;
  preferences: ReadonlyStore<{language: Language}>;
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

export async function openSceneLibrary({api, clock, files, logger, preferences, storage, onCreditsChanged}: SceneLibraryDependencies): Promise<SceneLibrary> {
  const state = await openSceneState({api, files, logger, storage});
  const {records, sceneFiles, usage} = state;
  const dependencies = {api, clock, logger, state};
  const maintainFiles = createFileMaintenance({api, files, logger, records, sceneFiles, usage});
  const sendPendingCommands = createSerialTask(async () => {
    await sendPendingCancels(dependencies);
    await sendPendingDeletes(dependencies);
    await sendPendingDeletion(dependencies);
    await sendPendingFavorites(dependencies);
  });
  const syncRecords = createSceneSync({...dependencies, sendPendingCommands});
  const translateRecords = createSerialTask(async () => {
    const previousNames = state.names.getState();
    await translateScenes(dependencies, preferences.getState().language);
    // A change of the records stops the prefetch.
    if (state.names.getState() !== previousNames) {
      runInBackground('Scene file maintenance', maintainFiles());
    }
  });

  function runInBackground(operationName: string, operation: Promise<void>): void {
    operation.catch((error: unknown) => logger.warn(`${operationName} failed`, error));
  }

  async function syncScenes(): Promise<void> {
    const previousCursor = state.sync.getState().cursor;
    await syncRecords();
    // A poll that finds no change is not worth listing every file.
    if (state.sync.getState().cursor !== previousCursor || !state.jobs.getState().jobs.some(isJobOpen)) {
      runInBackground('Translating scene names', translateRecords());
      runInBackground('Scene file maintenance', maintainFiles());
    }
  }

  function watchLanguage(): () => void {
    return preferences.subscribe(({language}, previousPreferences) => {
      if (language !== previousPreferences.language) {
        runInBackground('Translating scene names', translateRecords());
      }
    });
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
      const stopCallbacks = [watchCreditChanges(state, onCreditsChanged), watchLanguage(), startPolling({logger, state, syncScenes})];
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
    async setFavorites(sceneIds, isFavorite) {
      await setFavorites(dependencies, sceneIds, isFavorite);
      runInBackground('Sending favorites', syncScenes());
    },
    async deleteScenes(sceneIds) {
      await deleteScenes(dependencies, sceneIds);
      runInBackground('Sending a deletion', syncScenes());
    },
    async deleteAllScenes(scope) {
      await deleteAllScenes(dependencies, scope);
      runInBackground('Sending the deletion of all data', syncScenes());
    },
    completePendingDeletion,
  };
}
